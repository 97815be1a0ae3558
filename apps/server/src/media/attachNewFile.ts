import { getNextUpdatedAt, isFileForMedia, markUploaded, type TableRecord } from '@toeboard/shared';
import type { Transaction } from '../db/database';
import { lockRecord } from '../db/locks';
import { findRecord } from '../records/recordReadRepository';
import { saveRecord } from '../records/saveRecord';
import { selectListings, updateUploadState, type StoredFile } from './mediaRepository';

/** The file arrived second: updates the record that lists it. The caller holds the file's locks. */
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
  const record = { ...tableRecord.record, updated_at: updatedAt };
  await updateUploadState(transaction, markUploaded(listing, file));
  await saveRecord(transaction, tableRecord, { table: record_type, record } as TableRecord);
}
