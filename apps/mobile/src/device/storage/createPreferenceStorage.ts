import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { PreferenceStorage } from '../../preferences/createPreferenceStore';

/** A database of its own, because a call that overlaps a queue write would find that one locked. */
const DATABASE_NAME = 'toeboard-preferences';

export function createPreferenceStorage(): PreferenceStorage {
  const storage = new SQLiteStorage(DATABASE_NAME);
  return {
    getItem: (key) => storage.getItemSync(key),
    setItem: (key, value) => storage.setItemSync(key, value),
  };
}
