import {
  createRecordNotFoundError,
  getFinishedAt,
  type FieldChange,
  type InspectionAnswer,
  type RecordTable,
  type StatusEvent,
  type TableRecord,
} from '@toeboard/shared';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import { PREPARED } from '../db/preparedStatements';
import type { RecordLink, Tables } from '../db/tables';
import { formatSearchVector } from '../reporting/textSearch';

function toRow(tableRecord: TableRecord): Tables[RecordTable] {
  const finished_at = getFinishedAt(tableRecord);
  const search_terms = formatSearchVector(tableRecord);
  if (tableRecord.table === 'inspections') {
    const { media, status_events, field_changes, answers, ...columns } = tableRecord.record;
    return { ...columns, finished_at, search_terms };
  }
  const { media, status_events, field_changes, ...columns } = tableRecord.record;
  return { ...columns, finished_at, search_terms };
}

/**
 * Throws `not_found` when the id is in use in any record table, because phones cache by id alone, or
 * by a row that row-level security hides. The caller holds `lockRecord`, which spans the tables.
 */
export async function insertRecordRow(
  transaction: Transaction,
  tableRecord: TableRecord,
): Promise<void> {
  const { table, record } = tableRecord;
  // A subquery does not see the row that its own statement inserts.
  const isIdUnused = sql<boolean>`not exists (
    select from reports where id = ${record.id}
    union all select from inspections where id = ${record.id}
    union all select from corrective_actions where id = ${record.id}
  )`;
  const insertedRow = await transaction
    .insertInto(table)
    .values(toRow(tableRecord))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(isIdUnused.as('is_id_unused'))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!insertedRow?.is_id_unused) throw createRecordNotFoundError(table, record.id);
}

export async function updateRecordRow(
  transaction: Transaction,
  tableRecord: TableRecord,
): Promise<void> {
  const { id, ...columns } = toRow(tableRecord);
  await transaction.updateTable(tableRecord.table).set(columns).where('id', '=', id).execute();
}

export async function setUpdatedAt(
  transaction: Transaction,
  table: RecordTable,
  id: string,
  updatedAt: string,
): Promise<void> {
  await transaction
    .updateTable(table)
    .set({ updated_at: updatedAt })
    .where('id', '=', id)
    .execute();
}

/** Returns false when another inspection already has an answer with one of the ids. */
export async function insertInspectionAnswers(
  transaction: Transaction,
  tenantId: string,
  answers: InspectionAnswer[],
): Promise<boolean> {
  if (answers.length === 0) return true;
  const result = await transaction
    .insertInto('inspection_answers')
    .values(answers.map((answer) => ({ ...answer, tenant_id: tenantId })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === BigInt(answers.length);
}

export async function insertStatusEvents(
  transaction: Transaction,
  link: RecordLink,
  events: StatusEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map((event) => ({ ...event, ...link }));
  await transaction.insertInto('status_events').values(rows).modifyEnd(PREPARED).execute();
}

export async function insertFieldChanges(
  transaction: Transaction,
  link: RecordLink,
  changes: FieldChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => ({
    ...change,
    ...link,
    old_value: JSON.stringify(change.old_value),
    new_value: JSON.stringify(change.new_value),
  }));
  await transaction.insertInto('field_changes').values(rows).execute();
}
