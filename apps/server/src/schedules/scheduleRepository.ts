import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../db/database';
import type { Tables } from '../db/tables';

export type Occurrence = Tables['schedule_occurrences'];

/** A schedule with the configuration that it depends on. */
export interface Schedule extends Selectable<Tables['inspection_schedules']> {
  time_zone: string;
  checklist_version: number;
  /** False when the schedule, its site, its checklist or the inspections module is withdrawn. */
  is_enabled: boolean;
}

export function getSchedule(transaction: Transaction, id: string): Promise<Schedule> {
  return transaction
    .selectFrom('inspection_schedules as schedule')
    .innerJoin('tenants', 'tenants.id', 'schedule.tenant_id')
    .innerJoin('sites', 'sites.id', 'schedule.site_id')
    .innerJoin('checklists', 'checklists.id', 'schedule.checklist_id')
    .selectAll('schedule')
    .select([
      'tenants.time_zone',
      sql<number>`(
        select max(version) from checklist_versions where checklist_id = checklists.id
      )`.as('checklist_version'),
      sql<boolean>`(
        schedule.active and sites.active and checklists.active
        and 'inspections' = any(tenants.modules)
      )`.as('is_enabled'),
    ])
    .where('schedule.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function selectOccurrences(
  transaction: Transaction,
  scheduleId: string,
  startDate: string,
): Promise<Occurrence[]> {
  return transaction
    .selectFrom('schedule_occurrences')
    .selectAll()
    .where('schedule_id', '=', scheduleId)
    .where('date', '>=', startDate)
    .execute();
}

export async function insertOccurrence(
  transaction: Transaction,
  occurrence: Occurrence,
): Promise<void> {
  await transaction.insertInto('schedule_occurrences').values(occurrence).execute();
}

export async function deleteOccurrence(
  transaction: Transaction,
  { schedule_id, date }: Occurrence,
): Promise<void> {
  await transaction
    .deleteFrom('schedule_occurrences')
    .where((where) => where.and({ schedule_id, date }))
    .execute();
}
