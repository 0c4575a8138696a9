import type { KeyValueStorage, SecureStore } from '../types';

const INITIALIZED_KEY = 'secureStoreInitialized';

/**
 * Limits `keychain` to this installation. iOS keeps keychain items after an
 * uninstall, so a reinstalled app would otherwise resume the previous session.
 */
export function createSecureStore(
  keychain: SecureStore,
  installationStorage: KeyValueStorage,
): SecureStore {
  let initialization: Promise<void> | null = null;

  async function clearPreviousInstallation(): Promise<void> {
    if ((await installationStorage.getItem(INITIALIZED_KEY)) === null) {
      await keychain.clear();
      await installationStorage.setItem(INITIALIZED_KEY, 'true');
    }
  }

  function ensureInitialized(): Promise<void> {
    initialization ??= clearPreviousInstallation().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {
    async getItem(key) {
      await ensureInitialized();
      return keychain.getItem(key);
    },
    async setItem(key, value) {
      await ensureInitialized();
      await keychain.setItem(key, value);
    },
    removeItem: key => keychain.removeItem(key),
    clear: () => keychain.clear(),
  };
}
