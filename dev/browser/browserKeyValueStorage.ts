import { del, getMany, keys, set, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/types';

export function createBrowserKeyValueStorage(store: UseStore): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(store),
    async getItems(itemKeys) {
      const values = await getMany<string | undefined>([...itemKeys], store);
      return values.map((value) => value ?? null);
    },
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
