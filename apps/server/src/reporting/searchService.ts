import {
  assertModule,
  canViewRecord,
  getDateInTimeZone,
  MODULE_BY_TABLE,
  SEARCH_PAGE_SIZE,
  type RecordTable,
  type SearchFilter,
  type TableRecord,
} from '@toeboard/shared';
import type { Session } from '../auth/session';
import type { Database } from '../db/database';
import { selectSortKeys, type PageRange, type SortKey } from '../db/owner/searchRepository';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { encodeCursor } from '../http/cursor';
import { selectRecords } from '../records/recordReadRepository';
import { RECORD_TIME } from './periodConditions';
import type { Search } from './searchConditions';

interface RecordPage {
  tableRecords: TableRecord[];
  /** The `after` of the next page, or undefined on the last page. */
  nextKey: SortKey | undefined;
}

/** Throws unless the session's role has the module of `table`. */
export function createSearch(
  { user, config }: Session,
  table: RecordTable,
  filter: SearchFilter,
): Search {
  assertModule(config.tenant, user.role, MODULE_BY_TABLE[table]);
  const today = getDateInTimeZone(new Date().toISOString(), config.tenant.time_zone);
  return { table, filter, actor: user, config, today };
}

/** Finds ids as the owner, then loads the records under row-level security and the shared rule. */
export async function loadRecordPage(
  database: Database,
  search: Search,
  range: PageRange,
): Promise<RecordPage> {
  const { table, actor, config } = search;
  // One extra key shows whether another page follows.
  const keys = await selectSortKeys(database, search, { ...range, limit: range.limit + 1 });
  const ids = keys.slice(0, range.limit).map(({ id }) => id);
  const tableRecords = await withTenantTransaction(database, actor.tenant_id, (transaction) =>
    selectRecords(transaction, table, ids),
  );
  const recordById = new Map(
    tableRecords.map((tableRecord) => [tableRecord.record.id, tableRecord]),
  );
  return {
    tableRecords: ids
      .flatMap((id) => recordById.get(id) ?? [])
      .filter((tableRecord) => canViewRecord(actor, config.tenant, tableRecord)),
    nextKey: keys.length > range.limit ? keys[range.limit - 1] : undefined,
  };
}

export async function searchRecords(
  { database }: Dependencies,
  session: Session,
  table: RecordTable,
  { cursor, ...filter }: SearchFilter & { cursor?: SortKey },
): Promise<{ records: TableRecord['record'][]; next_cursor: string | null }> {
  const search = createSearch(session, table, filter);
  const range = { sortTime: RECORD_TIME[table], after: cursor, limit: SEARCH_PAGE_SIZE };
  const { tableRecords, nextKey } = await loadRecordPage(database, search, range);
  return {
    records: tableRecords.map(({ record }) => record),
    next_cursor: nextKey ? encodeCursor(nextKey) : null,
  };
}
