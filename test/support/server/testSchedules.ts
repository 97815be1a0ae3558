import type { Inspection } from '@toeboard/shared';
import { applyTenant, type TenantFile } from '../../../apps/server/src';
import { selectTenantSchedules } from '../../../apps/server/src/db/owner/scheduleRepository';
import { expandSchedule } from '../../../apps/server/src/schedules/scheduleService';
import type { RecordReference } from './testRecords';
import type { TestServer } from './testServer';
import { createTestTenant } from './testTenant';

/** A Monday. */
const START_TIME = '2026-03-02T09:00:00.000Z';

/** A daily schedule for the checklist and the site of `buildMinimalTenantFile`. */
export function buildSchedule({ email }: { email: string }) {
  return {
    key: 'ladders',
    checklist: 'ladder',
    site: 'depot',
    assignee: email,
    frequency: 'daily',
  } as const;
}

/** Creates a tenant whose worker has a schedule for Mondays, expanded to 2, 9 and 16 March 2026. */
export async function createScheduledTenant(server: TestServer, overrides?: Partial<TenantFile>) {
  const tenant = await createTestTenant(server, overrides);
  const { file, worker } = tenant;

  function applySchedule(scheduleChanges: object = {}, fileChanges: Partial<TenantFile> = {}) {
    const schedule = { ...buildSchedule(worker), frequency: 'weekly', weekdays: ['mon'] };
    const inspection_schedules = [{ ...schedule, ...scheduleChanges }];
    const content = { ...file, inspection_schedules, ...fileChanges };
    return applyTenant(server.database, content, START_TIME);
  }

  async function runExpansion(now = START_TIME) {
    const [schedule] = await selectTenantSchedules(server.database, worker.tenant_id);
    await expandSchedule(server.database, schedule!, now);
  }

  function listInspections(status = 'planned') {
    return server.query<Inspection & RecordReference>(
      `select *, 'inspections' as "table" from inspections
       where tenant_id = $1 and status = $2 order by scheduled_for`,
      [worker.tenant_id, status],
    );
  }

  async function listDates(status?: string) {
    return (await listInspections(status)).map(({ scheduled_for }) => scheduled_for);
  }

  await applySchedule();
  return { ...tenant, applySchedule, runExpansion, listInspections, listDates };
}
