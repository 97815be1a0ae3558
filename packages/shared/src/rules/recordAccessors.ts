import type { TableRecord } from '../schemas/records';
import { getDateInTimeZone } from './calendar';

/** A report's author, an action's owner or an inspection's assignee. */
export function getOwnerId({ table, record }: TableRecord): string {
  if (table === 'reports') return record.author_id;
  return table === 'inspections' ? record.assignee_id : record.owner_id;
}

/** The time that orders search results: a timestamp, or the date of a planned inspection. */
export function getRecordTime({ table, record }: TableRecord): string {
  if (table === 'reports') return record.occurred_at;
  if (table === 'corrective_actions') return record.created_at;
  return record.completed_at ?? record.cancelled_at ?? record.scheduled_for ?? record.created_at;
}

/** The date of `getRecordTime` in `timeZone`, which decides the period that a record is in. */
export function getRecordDate(tableRecord: TableRecord, timeZone: string): string {
  const time = getRecordTime(tableRecord);
  return time.includes('T') ? getDateInTimeZone(time, timeZone) : time;
}
