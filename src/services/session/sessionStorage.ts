import type {
  LocalNotification,
  Platform,
  SecureStoreKey,
} from '../../platform';
import { parseJson } from '../../utils/json';

/** Stores JSON values. A write has reached the disk when its promise resolves. */
interface JsonStorage<Key extends string = string> {
  getItem<Value>(key: Key): Promise<Value | null>;
  setItem(key: Key, value: unknown): Promise<void>;
  removeItem(key: Key): Promise<void>;
}

/** Everything that a session can leave on the device. */
export interface SessionStorage {
  /** Unencrypted. Never holds tokens, passwords, PINs or PIN codes. */
  storage: JsonStorage;
  secureStore: JsonStorage<Exclude<SecureStoreKey, 'session'>>;
  showNotification(notification: LocalNotification): Promise<void>;
}

export interface TextStorage<Key extends string = string> {
  getItem(key: Key): Promise<string | null>;
  setItem(key: Key, value: string): Promise<void>;
  removeItem(key: Key): Promise<void>;
}

interface ClosableSessionStorage extends SessionStorage {
  textStorage: TextStorage;
  closeStorage(): Promise<void>;
}

function createJsonStorage<Key extends string>(
  target: TextStorage<Key>,
): JsonStorage<Key> {
  return {
    async getItem<Value>(key: Key) {
      return parseJson(await target.getItem(key)) as Value | null;
    },
    setItem: (key, value) => target.setItem(key, JSON.stringify(value)),
    removeItem: key => target.removeItem(key),
  };
}

/**
 * Runs operations in call order. `closeStorage` waits for the running one and
 * skips all later ones, so nothing can be written back after a sign-out.
 */
export function createSessionStorage(
  platform: Pick<Platform, 'storage' | 'secureStore' | 'notifier'>,
  sessionId: string,
): ClosableSessionStorage {
  let queueTail: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    const result = queueTail.then(() => (isClosed ? null : operation()));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function createQueuedStorage<Key extends string>(
    target: TextStorage<Key>,
    getTargetKey: (key: Key) => Key,
  ): TextStorage<Key> {
    return {
      getItem: key => enqueueOperation(() => target.getItem(getTargetKey(key))),
      async setItem(key, text) {
        await enqueueOperation(() => target.setItem(getTargetKey(key), text));
      },
      async removeItem(key) {
        await enqueueOperation(() => target.removeItem(getTargetKey(key)));
      },
    };
  }

  const textStorage = createQueuedStorage<string>(
    platform.storage,
    key => `${sessionId}:${key}`,
  );

  return {
    textStorage,
    storage: createJsonStorage(textStorage),
    secureStore: createJsonStorage(
      createQueuedStorage(platform.secureStore, key => key),
    ),
    async showNotification(notification) {
      await enqueueOperation(() =>
        platform.notifier.showNotification(notification),
      );
    },
    async closeStorage() {
      isClosed = true;
      await queueTail;
    },
  };
}
