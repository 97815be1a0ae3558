import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { subscribeToEvents } from '../../../../test/support/server/eventClient';
import {
  readRecord,
  transitionRecord,
  updateRecord,
  type RecordReference,
} from '../../../../test/support/server/testRecords';
import { createScheduledTenant } from '../../../../test/support/server/testSchedules';
import type { TestUser } from '../../../../test/support/server/testTenant';
import { waitUntil } from '../../../../test/support/server/waitUntil';

const TODAY = '2026-03-02';
const FUTURE_MONDAYS = ['2026-03-09', '2026-03-16'];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

let tenant: Awaited<ReturnType<typeof createScheduledTenant>>;
beforeEach(async () => {
  const items = [{ id: 'rungs', text: 'Rungs sound' }];
  tenant = await createScheduledTenant(server, {
    sites: ['depot', 'quay'].map((key) => ({ key, name: key, lat: 0, lng: 0 })),
    checklists: ['ladder', 'steps'].map((key) => ({ key, name: key, items })),
  });
});

describe('expanding a schedule', () => {
  it('plans its dates from today to 14 days ahead', async () => {
    expect(await tenant.listDates()).toEqual([TODAY, ...FUTURE_MONDAYS]);
  });

  it('gives the assignee an inspection whose history names no user', async () => {
    const [inspection] = await tenant.listInspections();

    expect(await readRecord(tenant.worker, inspection!)).toMatchObject({
      kind: 'scheduled',
      status_events: [{ transition: 'schedule', to_status: 'planned', actor_id: null }],
    });
  });

  it.each([
    ['2026-03-29T22:59:00.000Z', '2026-04-06'],
    ['2026-03-29T23:00:00.000Z', '2026-04-13'],
    ['2026-10-25T23:59:00.000Z', '2026-11-02'],
    ['2026-10-26T00:00:00.000Z', '2026-11-09'],
  ])("follows the tenant's midnight: at %s it plans up to %s", async (now, expectedDate) => {
    await tenant.runExpansion(now);

    expect((await tenant.listDates()).at(-1)).toBe(expectedDate);
  });

  it('creates nothing for dates that passed while no server ran', async () => {
    await tenant.runExpansion('2026-03-24T09:00:00.000Z');

    expect(await tenant.listDates()).not.toContain('2026-03-23');
  });

  it('creates each date once when five runs race', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => tenant.runExpansion('2026-03-09T09:00:00.000Z')),
    );

    expect(await tenant.listDates()).toEqual([TODAY, ...FUTURE_MONDAYS, '2026-03-23']);
  });

  it('cancels nothing when a process with a slower clock runs next', async () => {
    await tenant.runExpansion('2026-03-09T00:00:00.000Z');

    await tenant.runExpansion('2026-03-08T23:59:00.000Z');

    expect(await tenant.listDates('cancelled')).toEqual([]);
  });

  it("plans new dates on the checklist's latest version", async () => {
    await tenant.applySchedule(
      {},
      { checklists: [{ ...tenant.file.checklists![0]!, name: 'New' }] },
    );

    await tenant.runExpansion('2026-03-09T09:00:00.000Z');

    expect((await tenant.listInspections()).at(-1)).toMatchObject({ checklist_version: 2 });
  });

  it('continues to plan for an assignee who was disabled', async () => {
    await server.setUserActive(tenant.worker.email, false);

    await tenant.runExpansion('2026-03-09T09:00:00.000Z');

    expect(await tenant.listDates()).toContain('2026-03-23');
  });

  it.each(['sites', 'checklists'])('stops when its row in %s is deactivated', async (table) => {
    const { tenant_id } = tenant.worker;
    await server.query(`update ${table} set active = false where tenant_id = $1`, [tenant_id]);

    await tenant.runExpansion();

    expect(await tenant.listDates()).toEqual([TODAY]);
  });
});

describe('changing a schedule', () => {
  it("replaces the future dates and keeps today's", async () => {
    await tenant.applySchedule({ weekdays: ['fri'] });

    expect(await tenant.listDates()).toEqual([TODAY, '2026-03-06', '2026-03-13']);
  });

  it('reassigns a future inspection, and records the change', async () => {
    const [, inspection] = await tenant.listInspections();
    const nextWorker = await tenant.addUser('worker');

    await tenant.applySchedule({ assignee: nextWorker.email });

    expect((await readRecord(nextWorker, inspection!)).field_changes).toMatchObject([
      { field: 'assignee_id', new_value: nextWorker.id, actor_id: null },
    ]);
  });

  it.each([
    ['site', 'quay', 'sites', 'site_id'],
    ['checklist', 'steps', 'checklists', 'checklist_id'],
  ] as const)('plans the future dates for a new %s', async (property, key, section, column) => {
    const [previous, next] = tenant.worker.config[section];

    await tenant.applySchedule({ [property]: key });

    const ids = (await tenant.listInspections()).map((inspection) => inspection[column]);
    expect(ids).toEqual([previous!.id, next!.id, next!.id]);
  });

  it('sends an event for each inspection that it creates or cancels', async () => {
    const { socket, getChangedIds } = await subscribeToEvents(await tenant.addUser('supervisor'));
    onTestFinished(() => socket.close());

    await tenant.applySchedule({ weekdays: ['fri'] });

    const [, ...created] = await tenant.listInspections();
    const expectedIds = [...(await tenant.listInspections('cancelled')), ...created].map(
      ({ id }) => id,
    );
    await waitUntil(() => getChangedIds().length >= expectedIds.length);
    expect(getChangedIds().sort()).toEqual(expectedIds.sort());
  });
});

describe.each([
  ['its weekdays change', { weekdays: ['fri'] }, {}],
  ['it is removed', {}, { inspection_schedules: [] }],
  ['the inspections module is removed', {}, { modules: [] }],
])('when %s, a schedule', (_change, scheduleChanges, fileChanges) => {
  beforeEach(async () => {
    await tenant.applySchedule(scheduleChanges, fileChanges);
  });

  it('cancels its future inspections', async () => {
    expect(await tenant.listDates('cancelled')).toEqual(FUTURE_MONDAYS);
  });

  it('plans its dates again when the change is reverted', async () => {
    await tenant.applySchedule();

    expect(await tenant.listDates()).toEqual([TODAY, ...FUTURE_MONDAYS]);
  });
});

describe.each<[string, (user: TestUser, inspection: RecordReference) => Promise<RecordReference>]>([
  ['cancelled', (user, inspection) => transitionRecord(user, inspection, 'cancel')],
  ['moved', (user, inspection) => updateRecord(user, inspection, { scheduled_for: '2026-03-11' })],
  ['reassigned', (user, inspection) => updateRecord(user, inspection, { assignee_id: user.id })],
  [
    'completed early',
    (_user, inspection) => transitionRecord(tenant.worker, inspection, 'complete'),
  ],
])('a future inspection that a user %s', (_change, changeInspection) => {
  let supervisor: TestUser;
  let inspection: RecordReference;
  beforeEach(async () => {
    supervisor = await tenant.addUser('supervisor');
    inspection = await changeInspection(supervisor, (await tenant.listInspections())[1]!);
  });

  it('is not created again', async () => {
    const expectedInspections = await tenant.listInspections();

    await tenant.runExpansion();

    expect(await tenant.listInspections()).toEqual(expectedInspections);
  });

  it("is not overwritten by the schedule's new assignee", async () => {
    await tenant.applySchedule({ assignee: (await tenant.addUser('worker')).email });

    expect(await readRecord(supervisor, inspection)).toEqual(inspection);
  });

  it('is not cancelled with the schedule', async () => {
    await tenant.applySchedule({}, { inspection_schedules: [] });

    expect(await readRecord(supervisor, inspection)).toEqual(inspection);
  });
});
