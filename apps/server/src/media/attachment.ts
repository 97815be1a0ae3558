import { isFileForMedia, type Media } from '@toeboard/shared';
import type { Transaction } from '../db/database';
import { lockMedia } from '../db/locks';
import { selectFiles, type StoredFile } from './mediaRepository';

// A file and the record that lists it arrive in either order. The second to arrive attaches them.

export function markUploaded<Item extends Media>(item: Item, file: StoredFile): Item {
  const { remote_key, size_bytes } = file;
  return { ...item, remote_key, size_bytes, upload_state: 'uploaded' };
}

/** The record arrived second: returns `newItems` with the files that are already stored. */
export async function attachStoredFiles(
  transaction: Transaction,
  newItems: Media[],
): Promise<Media[]> {
  if (newItems.length === 0) return [];
  await lockMedia(transaction, newItems);
  const ids = newItems.map(({ id }) => id);
  const files = await selectFiles(transaction, ids);
  return newItems.map((item) => {
    const file = files.find((candidate) => isFileForMedia(candidate, item));
    return file ? markUploaded(item, file) : item;
  });
}
