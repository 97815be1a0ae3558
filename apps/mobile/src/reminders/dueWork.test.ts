import { addDays, getNextUpdatedAt, type CorrectiveAction } from '@toeboard/shared';
import dayjs from 'dayjs';
import { afterEach, expect, it, vi } from 'vitest';
import { CONSTRUCTION_TENANT } from '../../../../dev/demo';
import { MINUTE_MS } from '../../../../test/support/durations';
import { seedConflict } from '../../../../test/support/inspectionFixtures';
import { startSignedInApp, type HeadlessApp } from '../../../../test/support/runtime';
import { raiseAction } from '../../../../test/support/runtime/actionFlows';
import {
  advanceToDueTime,
  DUE_DATE,
  DUE_TIME_MS,
  listDeliveredTitles,
  listScheduledTitles,
  refreshReminders,
  startAppWithDueAction,
  waitForReconciliation,
} from '../../../../test/support/runtime/reminderFlows';
import { getUserId, seedScaffoldInspection } from '../../../../test/support/workFixtures';

afterEach(() => vi.unstubAllEnvs());

async function receiveChange(
  app: HeadlessApp,
  action: CorrectiveAction,
  changes: Partial<CorrectiveAction>,
) {
  const updated_at = getNextUpdatedAt(action.updated_at, action.updated_at);
  const record = { ...action, ...changes, updated_at };
  app.backend.seedRecord({ table: 'corrective_actions', record });
  await refreshReminders(app);
}

it('delivers a reminder without the text of the record on the due morning', async () => {
  const { app } = await startAppWithDueAction();

  await advanceToDueTime(app);

  expect(app.phone.notifications.listDelivered()).toMatchObject([
    { title: '1 action due today', body: 'Open it to see what is needed.' },
  ]);
});

it('schedules a reminder for an action that is still queued', async () => {
  const app = await startSignedInApp({ isOnline: false });

  await raiseAction(app, { due_date: DUE_DATE });
  await waitForReconciliation(app);

  expect(listScheduledTitles(app)).toContain('1 action due today');
});

it.each(['done_pending_verification', 'closed'] as const)(
  'cancels the reminders of an action whose status becomes %s',
  async (status) => {
    const { app, action } = await startAppWithDueAction();

    await receiveChange(app, action, { status });

    expect(listScheduledTitles(app)).toEqual([]);
  },
);

it('cancels the reminders of a reassigned action', async () => {
  const { app, action } = await startAppWithDueAction();

  await receiveChange(app, action, { owner_id: getUserId(app.backend, 'office') });

  expect(listScheduledTitles(app)).toEqual([]);
});

it('moves the reminder of a rescheduled action', async () => {
  const { app, action } = await startAppWithDueAction();

  await receiveChange(app, action, { due_date: addDays(DUE_DATE, 3) });

  expect(app.phone.notifications.listScheduled()[0]).toMatchObject({
    title: '1 action due today',
    timeMs: dayjs(DUE_TIME_MS).add(3, 'day').valueOf(),
  });
});

it('cancels the reminders of a cancelled inspection', async () => {
  const app = await startSignedInApp();
  const inspection = seedScaffoldInspection(app.backend, { scheduled_for: DUE_DATE });
  seedScaffoldInspection(app.backend, { scheduled_for: DUE_DATE });
  await refreshReminders(app);

  seedConflict(app.backend, inspection, 'cancelled');
  await refreshReminders(app);

  expect(listScheduledTitles(app)[0]).toBe('1 inspection due today');
});

it('cancels the reminders of a module that the tenant removed', async () => {
  const { app } = await startAppWithDueAction();

  app.backend.applyTenant({ ...CONSTRUCTION_TENANT, modules: ['reports'] });
  await refreshReminders(app);

  expect(listScheduledTitles(app)).toEqual([]);
});

it('keeps a delivered reminder while its action is open', async () => {
  const { app } = await startAppWithDueAction();
  await advanceToDueTime(app);

  await refreshReminders(app);

  expect(listDeliveredTitles(app)).toEqual(['1 action due today']);
});

it('removes a delivered reminder once its action is closed', async () => {
  const { app, action } = await startAppWithDueAction();
  await advanceToDueTime(app);

  await receiveChange(app, action, { status: 'closed' });

  expect(listDeliveredTitles(app)).toEqual([]);
});

it('does not cancel a reminder that the system delivers late', async () => {
  const { app } = await startAppWithDueAction();
  app.phone.notifications.deliveryDelayMs = 30 * MINUTE_MS;
  await advanceToDueTime(app);

  await refreshReminders(app);
  await app.advanceTime(30 * MINUTE_MS);

  expect(listDeliveredTitles(app)).toEqual(['1 action due today']);
});

it("uses the tenant's new terminology", async () => {
  const { app } = await startAppWithDueAction();

  app.backend.applyTenant({ ...CONSTRUCTION_TENANT, terminology: { action: 'CAPA' } });
  await refreshReminders(app);

  expect(listScheduledTitles(app)[0]).toBe('1 CAPA due today');
});

it('translates scheduled reminders when the language changes', async () => {
  const { app } = await startAppWithDueAction();

  app.phone.preferences.setPreferences({ language: 'es' });
  await waitForReconciliation(app);

  expect(listScheduledTitles(app)[0]).toBe('1 acción para hoy');
});

it('moves reminders to the morning of a new time zone', async () => {
  vi.stubEnv('TZ', 'UTC');
  const { app } = await startAppWithDueAction();

  vi.stubEnv('TZ', 'America/Bogota');
  await app.runtime.syncInBackground();

  expect(app.phone.notifications.listScheduled()[0]?.timeMs).toBe(
    Date.parse(`${DUE_DATE}T07:00:00-05:00`),
  );
});

it('does not repeat a delivered reminder after travel to the west', async () => {
  vi.stubEnv('TZ', 'UTC');
  const { app } = await startAppWithDueAction();
  await app.advanceTime(Date.parse(`${DUE_DATE}T08:00:00Z`) - app.clock.getTimeMs());

  vi.stubEnv('TZ', 'America/Bogota');
  await app.restartApp();

  expect(listScheduledTitles(app)[0]).toBe('1 action overdue');
});
