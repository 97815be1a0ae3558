import { getNextUpdatedAt, isFileForMedia, type Media } from '@toeboard/shared';
import type { Transaction } from '../db/database';
import { lockMedia, lockRecord } from '../db/locks';
import { notifyRecordChanged } from '../events/notifications';
import { findRecord } from '../records/recordReadRepository';
import { setUpdatedAt } from '../records/recordWriteRepository';
import { selectFiles, selectListings, updateUploadState, type StoredFile } from './mediaRepository';

// A file and the record that lists it arrive in either order. The second to arrive attaches them.

function markUploaded<Item extends Media>(item: Item, file: StoredFile): Item {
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

/** The file arrived second: updates the record that lists it. The caller holds `lockMediaFile`. */
export async function attachNewFile(transaction: Transaction, file: StoredFile): Promise<void> {
  const listings = await selectListings(transaction, file.id);
  const listing = listings.find((candidate) => isFileForMedia(file, candidate));
  if (!listing) return;

  const { record_type, record_id } = listing;
  await lockRecord(transaction, record_id);
  const tableRecord = await findRecord(transaction, record_type, record_id);
  // A write that held the record's lock may have removed the item.
  if (!tableRecord?.record.media.some((item) => isFileForMedia(file, item))) return;

  const updatedAt = getNextUpdatedAt(tableRecord.record.updated_at, new Date().toISOString());
  await updateUploadState(transaction, markUploaded(listing, file));
  await setUpdatedAt(transaction, record_type, record_id, updatedAt);
  await notifyRecordChanged(transaction, tableRecord, tableRecord);
}
