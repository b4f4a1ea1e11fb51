import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async getItems(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    // multiGet yields undefined, despite its type, for a key that the native module left out.
    return entries.map(([, value]) => value ?? null);
  },

  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
