import {
  canViewRecord,
  createRecordNotFoundError,
  hasModule,
  MODULE_BY_TABLE,
  recordTableSchema,
  WORKING_SET_PAGE_SIZE,
  type Manifest,
  type ManifestEntry,
  type RecordByTable,
  type RecordTable,
  type TableRecord,
  type WorkingSetPage,
} from '@toeboard/shared';
import type { Session } from '../auth/session';
import type { Transaction } from '../db/database';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { encodeCursor } from '../http/cursor';
import { selectRecords } from './recordReadRepository';
import { selectWorkingSetEntries } from './workingSetRepository';

function listEnabledTables({ user, config }: Session): RecordTable[] {
  return recordTableSchema.options.filter((table) =>
    hasModule(config.tenant, user.role, MODULE_BY_TABLE[table]),
  );
}

/** Omits the records that do not exist or that the session's user may not see. */
export async function loadVisibleRecords<Table extends RecordTable>(
  transaction: Transaction,
  { user, config }: Session,
  table: Table,
  ids: string[],
): Promise<RecordByTable[Table][]> {
  const tableRecords = await selectRecords(transaction, table, ids);
  return tableRecords
    .filter((tableRecord) => canViewRecord(user, config.tenant, tableRecord as TableRecord))
    .map(({ record }) => record);
}

async function loadRecordsByTable(
  transaction: Transaction,
  session: Session,
  getIds: (table: RecordTable) => string[],
): Promise<Omit<WorkingSetPage, 'next_cursor'>> {
  const loadTable = <Table extends RecordTable>(table: Table): Promise<RecordByTable[Table][]> =>
    loadVisibleRecords(transaction, session, table, getIds(table));
  return {
    reports: await loadTable('reports'),
    inspections: await loadTable('inspections'),
    corrective_actions: await loadTable('corrective_actions'),
  };
}

export function getRecord(
  { database }: Dependencies,
  session: Session,
  table: RecordTable,
  id: string,
): Promise<RecordByTable[RecordTable]> {
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => {
    const [record] = await loadVisibleRecords(transaction, session, table, [id]);
    if (!record) throw createRecordNotFoundError(table, id);
    return record;
  });
}

/** Returns each visible record among `ids`, whether or not it is in the working set. */
export function getRecordsByIds(
  { database }: Dependencies,
  session: Session,
  ids: string[],
): Promise<WorkingSetPage> {
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => ({
    ...(await loadRecordsByTable(transaction, session, () => ids)),
    next_cursor: null,
  }));
}

export function getWorkingSetPage(
  { database }: Dependencies,
  session: Session,
  after: ManifestEntry | undefined,
): Promise<WorkingSetPage> {
  const tables = listEnabledTables(session);
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => {
    // One extra entry shows whether another page follows.
    const range = { after, limit: WORKING_SET_PAGE_SIZE + 1 };
    const entries = await selectWorkingSetEntries(transaction, session.user, tables, range);
    const pageEntries = entries.slice(0, WORKING_SET_PAGE_SIZE);
    const lastEntry = pageEntries.at(-1);
    const hasNextPage = lastEntry && entries.length > pageEntries.length;
    const records = await loadRecordsByTable(transaction, session, (table) =>
      pageEntries.filter((entry) => entry.table === table).map(({ id }) => id),
    );
    return { ...records, next_cursor: hasNextPage ? encodeCursor(lastEntry) : null };
  });
}

export function getManifest({ database }: Dependencies, session: Session): Promise<Manifest> {
  const tables = listEnabledTables(session);
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => ({
    entries: await selectWorkingSetEntries(transaction, session.user, tables),
  }));
}
