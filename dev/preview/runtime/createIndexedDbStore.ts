import * as idb from 'idb-keyval';
import type { KeyValueStore } from '../../../apps/mobile/src/store/dependencies';

/** Each call is one IndexedDB transaction, so `multiSet` is atomic. */
export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const store = idb.createStore(databaseName, 'entries');
  return {
    getAllKeys: () => idb.keys<string>(store),
    multiGet: async (keys) => {
      const values = await idb.getMany<string>(keys, store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => idb.setMany(entries, store),
    multiRemove: (keys) => idb.delMany(keys, store),
  };
}
