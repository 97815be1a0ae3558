import { recordTableSchema, type RecordTable } from '@toeboard/shared';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { selectUnindexedIds, setMissingSearchTerms } from '../db/owner/searchRepository';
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

/** When `app` starts listening, indexes the records that a migration left without search terms. */
export function registerSearchIndexJob(app: FastifyInstance, database: Database): void {
  let isClosing = false;

  async function indexRecords(): Promise<void> {
    for (const table of recordTableSchema.options) {
      let hasMore = true;
      while (hasMore && !isClosing) hasMore = await indexNextBatch(database, table);
    }
  }

  app.addHook('onListen', async () => {
    indexRecords().catch((error: unknown) => app.log.error({ err: error }, 'indexing failed'));
  });
  app.addHook('preClose', async () => {
    isClosing = true;
  });
}
