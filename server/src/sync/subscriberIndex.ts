import type { Subscriber } from './subscriber';

export interface SubscriberIndex {
  add(subscriber: Subscriber): void;
  remove(subscriber: Subscriber): void;
  /** Oldest first. */
  listSubscribers(key: string): Subscriber[];
  listKeys(): string[];
}

/** Indexes subscribers by `getKey`, leaving out those whose key is null. */
export function createSubscriberIndex(
  getKey: (subscriber: Subscriber) => string | null,
): SubscriberIndex {
  const groups = new Map<string, Subscriber[]>();
  const listSubscribers = (key: string) => groups.get(key) ?? [];

  return {
    add(subscriber) {
      const key = getKey(subscriber);
      if (key !== null) {
        groups.set(key, [...listSubscribers(key), subscriber]);
      }
    },
    remove(subscriber) {
      const key = getKey(subscriber);
      if (key === null) {
        return;
      }
      const remaining = listSubscribers(key).filter(
        other => other !== subscriber,
      );
      if (remaining.length > 0) {
        groups.set(key, remaining);
      } else {
        groups.delete(key);
      }
    },
    listSubscribers,
    listKeys: () => [...groups.keys()],
  };
}
