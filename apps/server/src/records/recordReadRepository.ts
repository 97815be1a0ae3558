import { tableRecordSchema, type RecordTable, type TableRecord } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import { PREPARED } from '../db/preparedStatements';
import type { Sql } from '../db/Sql';

/** The rows of `childTable` that meet `condition`, as a JSON array in insertion order. */
function buildChildArray(childTable: string, condition: Sql): Sql {
  return sql`array(
    select to_jsonb(child) from ${sql.table(childTable)} as child
    where ${condition} order by sequence_number
  )`;
}

function buildChildLists(table: RecordTable): Sql {
  const isLinked = sql`child.record_type = ${table} and child.record_id = record.id`;
  const commonLists = sql`jsonb_build_object(
    'media', ${buildChildArray('media', isLinked)},
    'status_events', ${buildChildArray('status_events', isLinked)},
    'field_changes', ${buildChildArray('field_changes', isLinked)}
  )`;
  if (table !== 'inspections') return commonLists;
  const answers = buildChildArray('inspection_answers', sql`child.inspection_id = record.id`);
  return sql`${commonLists} || jsonb_build_object('answers', ${answers})`;
}

/** Reads whole records in one statement, so each matches its `updated_at`. Checks no visibility. */
async function selectMatchingRecords<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  condition: Sql,
): Promise<TableRecord<Table>[]> {
  const { rows } = await sql<{ record: unknown }>`
    select (to_jsonb(record) - 'search_terms') || ${buildChildLists(table)} as record
    from ${sql.table(table)} as record
    where ${condition}
    order by id
  `.execute(transaction);
  // pg's result stays reachable until a major garbage collection. Emptying it lets the rows be
  // collected sooner, which lowers the peak memory of a long export.
  const detachedRows = rows.splice(0);
  // Parsing drops the columns that the API does not expose, and normalises timestamps.
  return detachedRows.map(
    ({ record }) => tableRecordSchema.parse({ table, record }) as TableRecord<Table>,
  );
}

export async function selectRecords<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  ids: string[],
): Promise<TableRecord<Table>[]> {
  if (ids.length === 0) return [];
  return selectMatchingRecords(transaction, table, sql`id = any(${ids})`);
}

export async function findRecord<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  id: string,
): Promise<TableRecord<Table> | undefined> {
  // PostgreSQL reuses its plan for `id = $1`, but plans `id = any($1)` for each execution.
  const condition = sql`id = ${id} ${PREPARED}`;
  const [tableRecord] = await selectMatchingRecords(transaction, table, condition);
  return tableRecord;
}
