import type { Period, RecordTable } from '@toeboard/shared';
import { sql, type RawBuilder } from 'kysely';

export type Sql = RawBuilder<unknown>;

/** `getRecordTime` of each table, in the form that the search indexes use. */
export const RECORD_TIME: Record<RecordTable, Sql> = {
  reports: sql`occurred_at`,
  inspections: sql`get_inspection_time(completed_at, cancelled_at, scheduled_for, created_at)`,
  corrective_actions: sql`created_at`,
};

/** `getRecordDate` of an inspection. `scheduled_for` is a date, which no time zone may shift. */
export function buildInspectionDate(timeZone: string): Sql {
  return sql`coalesce(
    (coalesce(completed_at, cancelled_at) at time zone ${timeZone})::date,
    scheduled_for,
    (created_at at time zone ${timeZone})::date
  )`;
}

/** Matches the records whose `getRecordDate` lies in the period. */
export function buildPeriodCondition(table: RecordTable, period: Period, timeZone: string): Sql {
  if (!period.start_date && !period.end_date) return sql`true`;
  const startDate = sql`${period.start_date ?? '-infinity'}::date`;
  const endDate = sql`${period.end_date ?? 'infinity'}::date`;
  const time = RECORD_TIME[table];
  if (table !== 'inspections') {
    return sql`${time} >= ${startDate}::timestamp at time zone ${timeZone}
      and ${time} < (${endDate} + 1)::timestamp at time zone ${timeZone}`;
  }
  // The UTC range, widened by a day to cover every time zone, lets an index apply.
  return sql`${time} >= (${startDate} - 1)::timestamp at time zone 'UTC'
    and ${time} < (${endDate} + 2)::timestamp at time zone 'UTC'
    and ${buildInspectionDate(timeZone)} between ${startDate} and ${endDate}`;
}
