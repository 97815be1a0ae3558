import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../database';
import type { Tables } from '../tables';

export type ScheduleRow = Selectable<Tables['inspection_schedules']>;

/** Includes deactivated schedules, whose future inspections may not be cancelled yet. */
export function selectAllSchedules(database: Database): Promise<ScheduleRow[]> {
  return database.selectFrom('inspection_schedules').selectAll().orderBy('key').execute();
}

export function selectTenantSchedules(
  database: Database,
  tenantId: string,
): Promise<ScheduleRow[]> {
  return database
    .selectFrom('inspection_schedules')
    .selectAll()
    .where('tenant_id', '=', tenantId)
    .orderBy('key')
    .execute();
}

export async function upsertSchedule(
  transaction: Transaction,
  schedule: Omit<ScheduleRow, 'id'>,
): Promise<void> {
  await transaction
    .insertInto('inspection_schedules')
    .values(schedule)
    .onConflict((conflict) => conflict.columns(['tenant_id', 'key']).doUpdateSet(schedule))
    .execute();
}
