import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import {
  BYTE_ORDER_MARK,
  createExportLayout,
  getExportSource,
  type ExportLayout,
  type ExportTable,
  type RecordTable,
  type SearchFilter,
} from '@toeboard/shared';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Session } from '../auth/session';
import type { Database } from '../db/database';
import type { SortKey } from '../db/owner/searchRepository';
import type { Dependencies } from '../dependencies';
import type { Search } from './searchConditions';
import { createSearch, loadRecordPage } from './searchService';

interface ExportRequest {
  table: ExportTable;
  filter: SearchFilter;
  /** The origin of the media addresses. */
  baseUrl: string;
}

/** An inspection holds up to 500 answers. */
const BATCH_SIZE: Record<RecordTable, number> = {
  reports: 100,
  inspections: 20,
  corrective_actions: 100,
};

/** The quote is never closed, so a CSV parser refuses the file. */
const FAILURE_LINE = '"EXPORT FAILED: this file is incomplete\r\n';

/** Every cell is quoted, because some spreadsheets also split unquoted text at semicolons. */
function formatLines(rows: string[][]): string {
  return stringify(rows, { quoted: true, record_delimiter: 'windows' });
}

/**
 * Each batch uses a connection only while it loads. Batches follow `received_at`, which never
 * changes, so a record that is edited during the export is neither skipped nor repeated.
 */
async function* generateCsv(
  database: Database,
  search: Search,
  layout: ExportLayout,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatLines([layout.headers]);
  let after: SortKey | undefined;
  do {
    const range = { sortTime: sql`received_at`, after, limit: BATCH_SIZE[search.table] };
    const { tableRecords, nextKey } = await loadRecordPage(database, search, range);
    yield formatLines(tableRecords.flatMap(layout.buildRows));
    after = nextKey;
  } while (after);
}

/** An error aborts the response. The line marks the file for a client that keeps it anyway. */
async function* markFailure(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  try {
    yield* chunks;
  } catch (error) {
    yield FAILURE_LINE;
    // The response flushes its writes at the end of this event loop turn.
    await setImmediate();
    throw error;
  }
}

/** Loads the next batch only when the reader is ready for it. */
export function createExportStream(
  { database }: Pick<Dependencies, 'database'>,
  session: Session,
  { table, filter, baseUrl }: ExportRequest,
): Readable {
  const search = createSearch(session, getExportSource(table), filter);
  const layout = createExportLayout(table, { config: search.config, today: search.today, baseUrl });
  return Readable.from(markFailure(generateCsv(database, search, layout)), { highWaterMark: 1 });
}
