import { recordTableSchema, type RecordTable } from '@toeboard/shared';
import type { Database } from '../db/database';
import { selectUnindexedIds, setMissingSearchTerms } from '../db/owner/searchRepository';
import type { JobContext } from '../jobs/JobRunner';
import { selectRecords } from '../records/recordReadRepository';
import { formatSearchVector } from './textSearch';

const BATCH_SIZE = 100;

/** Returns false when `table` had no record left to index. */
async function indexNextBatch(database: Database, table: RecordTable): Promise<boolean> {
  const ids = await selectUnindexedIds(database, table, BATCH_SIZE);
  if (ids.length === 0) return false;
  const tableRecords = await database
    .transaction()
    .execute((transaction) => selectRecords(transaction, table, ids));
  for (const tableRecord of tableRecords) {
    const searchVector = formatSearchVector(tableRecord);
    await setMissingSearchTerms(database, table, tableRecord.record.id, searchVector);
  }
  return true;
}

/** Indexes the records that a migration left without search terms. */
export async function indexRecords({ database, signal }: JobContext): Promise<void> {
  for (const table of recordTableSchema.options) {
    let hasMore = true;
    while (hasMore && !signal.aborted) hasMore = await indexNextBatch(database, table);
  }
}
