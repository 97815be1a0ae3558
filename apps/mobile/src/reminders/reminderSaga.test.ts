import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { DAY_MS } from '../../../../test/support/durations';
import {
  flushPromises,
  startSignedInApp,
  type HeadlessApp,
} from '../../../../test/support/runtime';
import { raiseAction } from '../../../../test/support/runtime/actionFlows';
import {
  advanceToDueTime,
  DUE_DATE,
  listDeliveredTitles,
  listScheduledTitles,
  refreshReminders,
  startAppWithDueAction,
  waitForReconciliation,
} from '../../../../test/support/runtime/reminderFlows';
import { requestReminderPermission, updateReportDraft } from '../store';
import { drainActions } from '../store/slices/drainSlice';

const UNSENT_TITLE = 'Your work has not been sent';

async function queueReportOffline(app: HeadlessApp) {
  await app.setOnline(false);
  await app.submitReport();
  await waitForReconciliation(app);
}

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
