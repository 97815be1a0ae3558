import dayjs from 'dayjs';
import { RECONCILE_DELAY_MS } from '../../../apps/mobile/src/reminders/reminderSaga';
import { getDateFromToday, seedAction } from '../workFixtures';
import { startSignedInApp, type HeadlessApp } from './HeadlessApp';
import { flushPromises } from './promises';

export const DUE_DATE = getDateFromToday(2);
export const DUE_TIME_MS = dayjs(DUE_DATE).hour(7).valueOf();

export function waitForReconciliation(app: HeadlessApp) {
  return app.advanceTime(RECONCILE_DELAY_MS);
}

export async function refreshReminders(app: HeadlessApp) {
  await app.syncNow();
  await waitForReconciliation(app);
}

/** Kills the app, then launches it for the background task alone. */
export async function runBackgroundLaunch(app: HeadlessApp) {
  app.runtime = app.phone.launchApp();
  await app.runtime.syncInBackground();
  await flushPromises();
}

export function listScheduledTitles({ phone }: HeadlessApp) {
  return phone.notifications.listScheduled().map(({ title }) => title);
}

export function listDeliveredTitles({ phone }: HeadlessApp) {
  return phone.notifications.listDelivered().map(({ title }) => title);
}

/** Signs the demo worker in, with reminders scheduled for an action that is due on `DUE_DATE`. */
export async function startAppWithDueAction() {
  const app = await startSignedInApp();
  const action = seedAction(app.backend, { due_date: DUE_DATE });
  await refreshReminders(app);
  return { app, action };
}

export function advanceToDueTime(app: HeadlessApp) {
  return app.advanceTime(DUE_TIME_MS - app.clock.getTimeMs());
}
