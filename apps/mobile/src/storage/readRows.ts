import type { KeyValueStore } from '../store/dependencies';

/** A key and its value. The value is null when the row could not be read. */
export type StoredRow = readonly [string, string | null];

export async function listKeys(store: KeyValueStore, keyPrefix: string): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

async function readRow(store: KeyValueStore, key: string): Promise<StoredRow> {
  const rows = await store.multiGet([key]).catch(() => []);
  return rows[0] ?? [key, null];
}

/** Reads every row under `keyPrefix`. Rejects only when the keys cannot be listed. */
export async function readRows(
  store: KeyValueStore,
  keyPrefix: string,
): Promise<readonly StoredRow[]> {
  const keys = await listKeys(store, keyPrefix);
  if (keys.length === 0) return [];
  try {
    return await store.multiGet(keys);
  } catch {
    // One unreadable row fails the whole batch, so the others are recovered one by one.
    return Promise.all(keys.map((key) => readRow(store, key)));
  }
}
