import { expect, it } from 'vitest';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';

it('drains the queue in a background launch', async () => {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport({ media: ['photo'] });
  app.phone.killApp();
  await app.setForeground(false);
  await app.setOnline(true);
  await app.phone.launchApp().syncInBackground();
  expect([app.backend.listReports().length, app.phone.durableStore.rows.size]).toEqual([1, 0]);
});

it('does not resend the item that the foreground has in flight', async () => {
  const app = await startSignedInApp();
  app.backend.injectFault('uploadMedia', { type: 'delay', until: createDeferred().promise });
  await app.submitReport({ media: ['photo'] });
  void app.runtime.syncInBackground();
  await flushPromises();
  expect(app.backend.listMedia()).toEqual([]);
});

it('returns with the queue intact while offline', async () => {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport();
  await app.runtime.syncInBackground();
  expect(app.queueItems).toMatchObject([{ attempts: 0 }]);
});

it('returns during an upload when its signal aborts', async () => {
  const app = await startSignedInApp();
  app.backend.injectFault('uploadMedia', { type: 'delay', until: createDeferred().promise });
  const reportId = await app.submitReport({ media: ['photo'] });
  await app.runtime.syncInBackground(AbortSignal.timeout(1));
  expect(app.getSyncState(reportId)).toBe('syncing');
});
