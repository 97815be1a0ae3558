import { getDateInTimeZone } from '@toeboard/shared';
import { buildScheduledInspection } from '../../apps/server/src/schedules/occurrenceChanges';
import { listUpcomingDates } from '../../apps/server/src/schedules/recurrence';
import type { FakeBackend } from '../fake-backend';
import { buildDemoRecords, getByKey } from './buildDemoRecords';
import { DEMO_HISTORIES } from './histories';
import type { DemoHistory, FixtureName } from './types';

/**
 * The ids are the same in every run, so a reloaded preview's queue still finds its records. They
 * differ in their first eight digits, which form a record's reference.
 */
function createScatteredIdGenerator(): () => string {
  let idCount = 0;
  return () => {
    // Multiplying by an odd number maps distinct 32-bit integers to distinct ones.
    const prefix = Math.imul(++idCount, 0x9e3779b1) >>> 0;
    return `${prefix.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  };
}

/** The fake has no schedule job, so this stores what the server's first run would. */
function seedScheduledInspections(
  backend: FakeBackend,
  history: DemoHistory,
  now: string,
  generateId: () => string,
): void {
  const { tenant, sites, checklists } = backend.getTenantConfig(history.tenant.slug);
  const context = { actor: { id: null, tenant_id: tenant.id }, now, generateId };
  for (const schedule of history.schedules) {
    const target = {
      checklist_id: getByKey(checklists, schedule.checklist).id,
      checklist_version: 1,
      site_id: getByKey(sites, schedule.site).id,
      assignee_id: backend.getUser(schedule.assignee).id,
    };
    for (const date of listUpcomingDates(schedule, getDateInTimeZone(now, tenant.time_zone))) {
      const record = buildScheduledInspection(target, date, context);
      backend.seedRecord({ table: 'inspections', record });
    }
  }
}

/** Adds the demo records and their files to a backend from `createDemoBackend`. */
export function seedFakeBackend(
  backend: FakeBackend,
  bytesByFixtureName: Record<FixtureName, Uint8Array>,
  now: string,
): void {
  const generateId = createScatteredIdGenerator();
  for (const history of DEMO_HISTORIES) {
    const config = backend.getTenantConfig(history.tenant.slug);
    const users = {
      worker: backend.getUser(history.users.worker.email),
      supervisor: backend.getUser(history.users.supervisor.email),
      office: backend.getUser(history.users.office.email),
    };
    const { records, files } = buildDemoRecords(history, { config, users, now, generateId });
    for (const { upload, uploader, fixtureName } of files) {
      backend.seedFile(upload, uploader, bytesByFixtureName[fixtureName]);
    }
    for (const tableRecord of records) backend.seedRecord(tableRecord);
    seedScheduledInspections(backend, history, now, generateId);
  }
}
