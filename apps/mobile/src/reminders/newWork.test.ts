import {
  applyTransition,
  buildPlannedInspection,
  updateAction,
  type CorrectiveAction,
} from '@toeboard/shared';
import { expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { createDemoBackend } from '../../../../dev/fake-backend';
import { FakeClock } from '../../../../dev/fakes/runtime';
import { buildInspection, generateId } from '../../../../test/support/builders';
import { MINUTE_MS } from '../../../../test/support/durations';
import {
  applyChecklist,
  deleteCachedRecord,
  seedInspection,
} from '../../../../test/support/inspectionFixtures';
import { HeadlessApp, startSignedInApp } from '../../../../test/support/runtime';
import {
  listDeliveredTitles,
  runBackgroundLaunch,
} from '../../../../test/support/runtime/reminderFlows';
import {
  buildUserContext,
  getUserId,
  seedAction,
  seedReport,
} from '../../../../test/support/workFixtures';
import { listNewWorkReminders } from './newWork';

const table = 'corrective_actions';
const ASSIGNED_TITLE = '1 action assigned to you';

async function startAppInBackground(user = DEMO_USERS.worker) {
  const app = await startSignedInApp({ user });
  await app.setForeground(false);
  return app;
}

/** The demo worker sees an action in the foreground, then leaves the app. */
async function startAppWithSeenAction(overrides: Partial<CorrectiveAction> = {}) {
  const app = await startSignedInApp();
  const record = seedAction(app.backend, overrides);
  await app.syncNow();
  await app.setForeground(false);
  return { app, record };
}

it('announces a new action before the background task ends', async () => {
  const app = await startAppInBackground();
  const { id } = seedAction(app.backend);

  await app.runtime.syncInBackground();

  expect(app.phone.notifications.listDelivered()).toMatchObject([
    { title: ASSIGNED_TITLE, data: { subject: { record: { table, id } } } },
  ]);
});

it('announces a new inspection', async () => {
  const app = await startAppInBackground();
  applyChecklist(app.backend);
  seedInspection(app.backend);

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual(['1 inspection assigned to you']);
});

it('announces reports to review and actions to verify in one reminder', async () => {
  const app = await startAppInBackground(DEMO_USERS.supervisor);
  seedReport(app.backend);
  seedAction(app.backend, { status: 'open' });
  app.backend.seedRecord(
    applyTransition(
      { table, record: seedAction(app.backend) },
      { table, transition: 'complete', status_version: 0, completion_note: 'Fitted' },
      buildUserContext(app.backend),
    ),
  );

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual(['2 new approvals waiting']);
});

it('announces an action that was completed and reopened between two refreshes', async () => {
  const { app, record } = await startAppWithSeenAction();
  app.backend.seedRecord(
    applyTransition(
      { table, record: { ...record, status: 'done_pending_verification', status_version: 1 } },
      { table, transition: 'reopen', status_version: 1, reason: 'Still loose' },
      buildUserContext(app.backend, DEMO_USERS.supervisor),
    ),
  );

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([ASSIGNED_TITLE]);
});

it('announces an action that the user raised and a colleague reassigned to them', async () => {
  const app = await startAppInBackground(DEMO_USERS.supervisor);
  const record = updateAction(
    seedAction(app.backend),
    { owner_id: getUserId(app.backend, 'supervisor') },
    buildUserContext(app.backend, DEMO_USERS.office),
  );
  app.backend.seedRecord({ table, record });

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([ASSIGNED_TITLE]);
});

it('announces work only once', async () => {
  const app = await startAppInBackground();
  seedAction(app.backend, { due_date: '2099-03-15' });
  await runBackgroundLaunch(app);

  await app.advanceTime(15 * MINUTE_MS);
  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([ASSIGNED_TITLE]);
});

it('does not announce what the first sync loads, even in the background', async () => {
  const app = new HeadlessApp(createDemoBackend(), new FakeClock());
  seedAction(app.backend);
  await app.setForeground(false);

  await app.signIn(DEMO_USERS.worker);
  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});

it('does not announce work that arrived just before the app left the foreground', async () => {
  const app = await startAppInBackground();
  seedAction(app.backend);
  await app.setForeground(true);
  await app.setForeground(false);

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});

it('does not announce an edit to known work', async () => {
  const { app, record } = await startAppWithSeenAction();
  const context = buildUserContext(app.backend, DEMO_USERS.supervisor);
  app.backend.seedRecord({ table, record: updateAction(record, { title: 'Fit rail' }, context) });

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});

it('does not announce known work that the cache lost and loaded again', async () => {
  const { app, record } = await startAppWithSeenAction();
  deleteCachedRecord(app.phone, record.id);

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});

it('does not announce an action that the user assigned to themselves elsewhere', async () => {
  const app = await startAppInBackground(DEMO_USERS.supervisor);
  seedAction(app.backend, { owner_id: getUserId(app.backend, 'supervisor') });

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});

it('does not announce an inspection that a recurring schedule added', async () => {
  const app = await startAppInBackground();
  const context = buildUserContext(app.backend);
  const record = buildPlannedInspection(generateId(), buildInspection(context), {
    ...context,
    actor: { id: null, tenant_id: context.actor.tenant_id },
  });
  app.backend.seedRecord({ table: 'inspections', record });

  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});

it("does not announce a record that has one of the user's queue items", () => {
  const record = seedReport(createDemoBackend());
  const approvals = [{ table: 'reports', record } as const];
  const queueItems = [{ record_id: record.id, created_at: 0 }];

  expect(listNewWorkReminders({ assignments: [], approvals, queueItems }, [], 'user', 0)).toEqual(
    [],
  );
});

it('does not announce work that was found while notifications were off', async () => {
  const app = await startAppInBackground();
  app.phone.notifications.setPermission('denied');
  seedAction(app.backend);
  await runBackgroundLaunch(app);

  app.phone.notifications.setPermission('granted');
  await runBackgroundLaunch(app);

  expect(listDeliveredTitles(app)).toEqual([]);
});
