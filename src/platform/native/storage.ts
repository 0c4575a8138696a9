import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

// The default AsyncStorage instance excludes its files from iOS backups.
function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    async clear() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
    },
  };
}

export const appStorage = createPrefixedStorage('app:');
export const installationStorage = createPrefixedStorage('installation:');
