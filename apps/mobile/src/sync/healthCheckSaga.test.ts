import { expect, it } from 'vitest';
import { flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { requestSync, selectIsOffline } from '../store';

it.each([
  ['foreground', (app) => app.setForeground(true)],
  ['Sync now', (app) => app.store.dispatch(requestSync())],
  ['start', (app) => app.restartApp()],
])('syncs on %s while NetInfo wrongly reports offline', async (_triggerName, triggerSync) => {
  const app = await startSignedInApp({ isOnline: false });
  const reportId = await app.submitReport();
  app.backend.setReachable(true);
  await triggerSync(app);
  await flushPromises();
  expect(app.getSyncState(reportId)).toBe('synced');
});

it('goes offline when the health check fails while NetInfo reports online', async () => {
  const app = await startSignedInApp();
  app.backend.setReachable(false);
  await app.setForeground(true);
  expect(selectIsOffline(app.state)).toBe(true);
});

it('syncs without a NetInfo event when the server answers again', async () => {
  const app = await startSignedInApp();
  app.backend.setReachable(false);
  await app.setForeground(true);
  const reportId = await app.submitReport();
  app.backend.setReachable(true);
  await app.advanceTime(15_000);
  expect(app.getSyncState(reportId)).toBe('synced');
});
