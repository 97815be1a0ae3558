import { SQLiteStorage } from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../../store/dependencies';

/** Changing this name would orphan the unsent work on every phone. */
const DATABASE_NAME = 'toeboard-durable';

/** Each write is one transaction, which SQLite's default settings sync to disk before it resolves. */
export function createDurableStore(): KeyValueStore {
  const storage = new SQLiteStorage(DATABASE_NAME);
  // Each write opens its own connection with no busy timeout, so a call that overlaps one fails
  // with "database is locked".
  const runExclusive = pLimit(1);

  return {
    getAllKeys: () => runExclusive(() => storage.getAllKeys()),
    multiGet: (keys) => runExclusive(() => storage.multiGet(keys)),
    multiSet: (entries) => runExclusive(() => storage.multiSet(entries)),
    multiRemove: (keys) => runExclusive(() => storage.multiRemove(keys)),
  };
}
