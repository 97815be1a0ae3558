import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoredRow } from '../../storage/readRows';
import type { KeyValueStore } from '../../store/dependencies';

/** AsyncStorage compares every key of a read with every other, on the JavaScript thread. */
const READ_BATCH_SIZE = 200;

async function readInBatches(keys: string[]): Promise<StoredRow[]> {
  const rows: StoredRow[] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE);
    // AsyncStorage would merge concurrent reads into one.
    rows.push(...(await AsyncStorage.multiGet(batchKeys)));
  }
  return rows;
}

export const cacheStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: readInBatches,
  multiSet: async (entries) => {
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
