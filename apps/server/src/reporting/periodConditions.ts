import type { Period, RecordTable } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Sql } from '../db/Sql';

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
  const buildUtcRange = (marginDays: number): Sql => sql`
    ${time} >= (${startDate} - ${marginDays}::int)::timestamp at time zone 'UTC'
    and ${time} < (${endDate} + 1 + ${marginDays}::int)::timestamp at time zone 'UTC'
  `;
  // The time zone matters only within a day of either end. The outer range lets an index apply.
  // The inner one gives the planner a row estimate, without which it sorts the whole period.
  const isDateInPeriod = sql`${buildInspectionDate(timeZone)} between ${startDate} and ${endDate}`;
  return sql`${buildUtcRange(1)} and (${buildUtcRange(-1)} or ${isDateInPeriod})`;
}
