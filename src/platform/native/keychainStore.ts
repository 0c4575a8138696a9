import * as Keychain from 'react-native-keychain';
import { SECURE_STORE_KEYS, type SecureStore } from '../types';

async function removeItem(service: string): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}

/** The iOS keychain or the Android keystore, with one service per key. */
export const keychainStore: SecureStore = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    // Both options let a background task read the item on a locked phone.
    await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  removeItem,
  async clear() {
    await Promise.all(SECURE_STORE_KEYS.map(removeItem));
  },
};
