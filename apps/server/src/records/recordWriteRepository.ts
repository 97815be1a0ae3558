import {
  getFinishedAt,
  type FieldChange,
  type InspectionAnswer,
  type RecordTable,
  type StatusEvent,
  type TableRecord,
} from '@toeboard/shared';
import { sql } from 'kysely';
import { buildInsert, buildUpdate, type BatchStatement } from '../db/batches';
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

/** Returns no row when the id is in use in the table, even by a row that the tenant cannot see. */
export function buildRecordInsert(tableRecord: TableRecord): BatchStatement {
  return buildInsert(tableRecord.table, [toRow(tableRecord)], { skipConflicts: true });
}

export function buildRecordUpdate(tableRecord: TableRecord): BatchStatement {
  const { id, ...columns } = toRow(tableRecord);
  return buildUpdate(tableRecord.table, id, columns);
}

/**
 * Phones cache by id alone, so a new record's id must be unused in all three tables. The caller holds
 * the record's lock, which spans them.
 */
export function buildSameIdQuery(id: string): BatchStatement {
  return sql`
    select from reports where id = ${id}
    union all select from inspections where id = ${id}
    union all select from corrective_actions where id = ${id}
  `;
}

/** Returns no row for an answer whose id another inspection has used. */
export function buildAnswerInsert(
  { tenant_id }: RecordLink,
  answers: InspectionAnswer[],
): BatchStatement {
  const rows = answers.map((answer) => ({ tenant_id, ...answer }));
  return buildInsert('inspection_answers', rows, { skipConflicts: true });
}

export function buildStatusEventInsert(
  { tenant_id }: RecordLink,
  events: StatusEvent[],
): BatchStatement {
  const rows = events.map((event) => ({ tenant_id, ...event }));
  return buildInsert('status_events', rows);
}

export function buildFieldChangeInsert(link: RecordLink, changes: FieldChange[]): BatchStatement {
  const rows = changes.map((change) => ({ ...change, ...link }));
  return buildInsert('field_changes', rows);
}
