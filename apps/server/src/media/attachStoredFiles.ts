import { attachFiles, type Media } from '@toeboard/shared';
import type { Transaction } from '../db/database';
import { lockMedia } from '../db/locks';
import { selectFiles } from './mediaRepository';

// A file and the record that lists it arrive in either order. The second to arrive attaches them.

/** The record arrived second: returns `newItems` with the files that are already stored. */
export async function attachStoredFiles(
  transaction: Transaction,
  newItems: Media[],
): Promise<Media[]> {
  if (newItems.length === 0) return [];
  await lockMedia(transaction, newItems);
  const ids = newItems.map(({ id }) => id);
  return attachFiles(newItems, await selectFiles(transaction, ids));
}
