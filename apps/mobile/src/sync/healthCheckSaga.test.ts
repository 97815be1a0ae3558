import { expect, it } from 'vitest';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { discardRecordItems, requestSync, selectIsOffline } from '../store';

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

it('stays online when the health check times out while an upload progresses', async () => {
  const app = await startSignedInApp();
  const [upload, healthTimeout] = Array.from({ length: 2 }, createDeferred);
  app.backend.injectFault('uploadMedia', { type: 'delay', until: upload.promise });
  app.backend.checkHealth = () => healthTimeout.promise.then(() => false);
  await app.submitReport({ media: ['photo'] });
  await app.setForeground(true);
  upload.resolve();
  await flushPromises();
  healthTimeout.resolve();
  await flushPromises();
  expect(selectIsOffline(app.state)).toBe(false);
});

it('continues an upload when another record is discarded after a failed health check', async () => {
  const app = await startSignedInApp();
  const upload = createDeferred();
  app.backend.injectFault('uploadMedia', { type: 'delay', until: upload.promise });
  await app.submitReport({ media: ['photo'] });
  app.backend.injectFault('checkHealth', { type: 'timeout' });
  await app.setForeground(true);
  await app.store.dispatch(discardRecordItems(await app.submitReport()));
  upload.resolve();
  await flushPromises();
  expect(app.backend.listMedia()).toHaveLength(1);
});
