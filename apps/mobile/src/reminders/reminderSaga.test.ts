import { addDays, getNextUpdatedAt, type CorrectiveAction } from '@toeboard/shared';
import dayjs from 'dayjs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../dev/demo';
import { seedConflict } from '../../../../test/support/inspectionFixtures';
import {
  DAY_MS,
  flushPromises,
  MINUTE_MS,
  startSignedInApp,
  type HeadlessApp,
} from '../../../../test/support/runtime';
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
import { getUserId, seedInspection } from '../../../../test/support/workFixtures';
import { requestReminderPermission, updateReportDraft } from '../store';
import { drainActions } from '../store/slices/drainSlice';

const UNSENT_TITLE = 'Your work has not been sent';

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

async function queueReportOffline(app: HeadlessApp) {
  await app.setOnline(false);
  await app.submitReport();
  await waitForReconciliation(app);
}

describe('due work', () => {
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
    const inspection = seedInspection(app.backend, { scheduled_for: DUE_DATE });
    seedInspection(app.backend, { scheduled_for: DUE_DATE });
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
});

describe('unsent work', () => {
  it('delivers a reminder after a day', async () => {
    const app = await startSignedInApp();
    await queueReportOffline(app);

    await app.advanceTime(DAY_MS);

    expect(listDeliveredTitles(app)).toEqual([UNSENT_TITLE]);
  });

  it('schedules the reminder at once when the app leaves the foreground', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport();

    await app.setForeground(false);

    expect(listScheduledTitles(app)).toEqual([UNSENT_TITLE]);
  });

  it('cancels the reminder at once when the queue drains in the background', async () => {
    const app = await startSignedInApp();
    await queueReportOffline(app);
    await app.setForeground(false);

    await app.setOnline(true);

    expect(listScheduledTitles(app)).toEqual([]);
  });

  it('removes the delivered reminder when the work is sent', async () => {
    const app = await startSignedInApp();
    await queueReportOffline(app);
    await app.advanceTime(DAY_MS);

    await app.setOnline(true);
    await waitForReconciliation(app);

    expect(listDeliveredTitles(app)).toEqual([]);
  });
});

describe('sessions', () => {
  async function startAppWithDisabledAccount() {
    const { app } = await startAppWithDueAction();
    await queueReportOffline(app);
    app.backend.setUserActive(DEMO_USERS.worker.email, false);
    await app.setOnline(true);
    return app;
  }

  it('removes scheduled and delivered reminders at sign-out', async () => {
    const { app } = await startAppWithDueAction();
    await advanceToDueTime(app);
    await queueReportOffline(app);

    await app.runtime.signOut();

    expect(app.phone.notifications.getState().notifications).toEqual([]);
  });

  it('leaves no reminder from a reconciliation that overlaps the sign-out', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await raiseAction(app, { due_date: DUE_DATE });

    app.phone.setForeground(false);
    await app.runtime.signOut();
    await flushPromises();

    expect(listScheduledTitles(app)).toEqual([]);
  });

  it('keeps only the reminder for unsent work once the account is disabled', async () => {
    const app = await startAppWithDisabledAccount();

    await waitForReconciliation(app);

    expect(app.phone.notifications.listScheduled()).toMatchObject([
      { title: UNSENT_TITLE, body: 'It is safe on this phone. Contact your administrator.' },
    ]);
  });

  it('keeps only the reminder for unsent work after the user leaves an ended session', async () => {
    const app = await startAppWithDisabledAccount();

    await app.runtime.leaveEndedSession();

    expect(listScheduledTitles(app)).toEqual([UNSENT_TITLE]);
  });

  it('keeps only the reminder for unsent work when the session has expired at launch', async () => {
    const { app } = await startAppWithDueAction();
    await queueReportOffline(app);
    await app.advanceTime(91 * DAY_MS);

    await app.restartApp();

    expect(listDeliveredTitles(app)).toEqual([UNSENT_TITLE]);
  });

  it("removes the earlier user's reminders when another user signs in", async () => {
    const app = await startAppWithDisabledAccount();
    await app.runtime.leaveEndedSession();

    await app.signIn(DEMO_USERS.supervisor);

    expect(listScheduledTitles(app)).toEqual([]);
  });
});

describe('permission', () => {
  async function startAppWithoutPermission() {
    const app = await startSignedInApp();
    app.phone.notifications.setPermission('undetermined');
    await queueReportOffline(app);
    return app;
  }

  it('neither prompts nor schedules until the user asks', async () => {
    const app = await startAppWithoutPermission();

    expect(app.phone.notifications.getState()).toEqual({
      permission: 'undetermined',
      notifications: [],
    });
  });

  it('schedules reminders for existing work once the user allows them', async () => {
    const app = await startAppWithoutPermission();

    await app.store.dispatch(requestReminderPermission());
    await waitForReconciliation(app);

    expect(listScheduledTitles(app)).toEqual([UNSENT_TITLE]);
  });
});

describe('cost and failure', () => {
  it('calls no notification function for a keystroke', async () => {
    const { app } = await startAppWithDueAction();
    const { callCount } = app.phone.notifications;

    app.store.dispatch(updateReportDraft(await app.createDraft(), { title: 'Loose' }));
    await waitForReconciliation(app);

    expect(app.phone.notifications.callCount).toBe(callCount);
  });

  it('calls no notification function for upload progress', async () => {
    const { app } = await startAppWithDueAction();
    const { callCount } = app.phone.notifications;

    app.store.dispatch(drainActions.attemptStarted('item'));
    app.store.dispatch(drainActions.uploadProgressed({ itemId: 'item', sentBytes: 1024 }));
    await waitForReconciliation(app);

    expect(app.phone.notifications.callCount).toBe(callCount);
  });

  it('leaves unchanged reminders as they are', async () => {
    const { app } = await startAppWithDueAction();
    const previousState = app.phone.notifications.getState();

    await refreshReminders(app);

    expect(app.phone.notifications.getState()).toBe(previousState);
  });

  it('sends the queue while every notification call fails', async () => {
    const app = await startSignedInApp();
    app.phone.notifications.failure = new Error('notification service is unavailable');
    await queueReportOffline(app);

    app.backend.setReachable(true);
    await app.runtime.syncInBackground();

    expect(app.listServerTitles()).toEqual(['Loose coupler']);
  });

  it('signs out while every notification call fails', async () => {
    const app = await startSignedInApp();
    app.phone.notifications.failure = new Error('notification service is unavailable');

    await app.runtime.signOut();

    expect(app.runtime.getSnapshot().status).toBe('signed_out');
  });

  it('schedules a reminder at the next reconciliation after a failure', async () => {
    const app = await startSignedInApp();
    app.phone.notifications.failure = new Error('notification service is unavailable');
    await queueReportOffline(app);

    app.phone.notifications.failure = null;
    await app.setForeground(false);

    expect(listScheduledTitles(app)).toEqual([UNSENT_TITLE]);
  });
});
