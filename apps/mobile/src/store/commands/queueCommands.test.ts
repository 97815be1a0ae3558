import { describe, expect, it } from 'vitest';
import {
  createDeferred,
  flushPromises,
  startSignedInApp,
} from '../../../../../test/support/runtime';
import { discardRecordItems, flushDrafts, selectRecords, sendRecordFirst } from '..';

async function startAppWithStalledVideo() {
  const app = await startSignedInApp();
  app.backend.injectFault(
    'uploadMediaResumable',
    { type: 'delay', until: createDeferred().promise },
    Infinity,
  );
  const videoReportId = await app.submitReport({ title: 'With video', media: ['video'] });
  const injuryReportId = await app.submitReport({ title: 'Injury' });
  return { app, videoReportId, injuryReportId };
}

describe('sendRecordFirst', () => {
  it('sends a report past the video in flight', async () => {
    const { app, injuryReportId } = await startAppWithStalledVideo();
    app.store.dispatch(sendRecordFirst(injuryReportId));
    await flushPromises();
    expect(app.listServerTitles()).toEqual(['Injury']);
  });

  it('sends a report ahead of its own video', async () => {
    const { app, videoReportId } = await startAppWithStalledVideo();
    app.store.dispatch(sendRecordFirst(videoReportId));
    await flushPromises();
    expect(app.listServerTitles()).toEqual(['With video']);
  });

  it('does not count the interruption as a failure', async () => {
    const { app, injuryReportId } = await startAppWithStalledVideo();
    app.store.dispatch(sendRecordFirst(injuryReportId));
    await flushPromises();
    expect(app.queueItems.map((item) => item.attempts)).toEqual([0, 0]);
  });

  it('sends a report past an item that is in back-off', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('uploadMedia', { type: 'timeout' });
    await app.submitReport({ media: ['photo'] });
    app.store.dispatch(sendRecordFirst(await app.submitReport({ title: 'Injury' })));
    await flushPromises();
    expect(app.listServerTitles()).toEqual(['Injury']);
  });
});

describe('discardRecordItems', () => {
  it('removes a new report and its files permanently', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.store.dispatch(discardRecordItems(await app.submitReport({ media: ['photo'] })));
    await app.restartApp();
    expect([selectRecords(app.state), app.phone.files.documents.size]).toEqual([[], 0]);
  });

  it('aborts the upload in flight, so that the queue moves on', async () => {
    const { app, videoReportId } = await startAppWithStalledVideo();
    await app.store.dispatch(discardRecordItems(videoReportId));
    await flushPromises();
    expect(app.listServerTitles()).toEqual(['Injury']);
  });

  it('keeps the report and its file when its rows cannot be deleted', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const reportId = await app.submitReport({ media: ['photo'] });
    app.phone.durableStore.injectFailure('multiRemove');
    await expect(app.store.dispatch(discardRecordItems(reportId))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await flushPromises();
    expect([app.getSyncState(reportId), app.phone.files.documents.size]).toEqual(['queued', 1]);
  });

  it('does not let a later write delete the items that it reported as kept', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const reportId = await app.submitReport({ media: ['photo'] });
    app.phone.durableStore.injectFailure('multiRemove', 2);
    await expect(app.store.dispatch(discardRecordItems(reportId))).rejects.toThrow();
    await flushPromises();
    await app.restartApp();
    expect(app.getSyncState(reportId)).toBe('queued');
  });

  it('sends a report whose turn came during a discard that then failed', async () => {
    const app = await startSignedInApp();
    const [slowRefresh, slowRemoval, slowCacheWrite] = Array.from({ length: 3 }, createDeferred);
    app.phone.cacheStore.injectFailure('multiSet');
    await app.submitReport({ title: 'Not cached' });
    app.backend.injectFault('getManifest', { type: 'delay', until: slowRefresh.promise });
    await app.syncNow();
    const reportId = await app.submitReport({ title: 'Kept' });
    app.phone.cacheStore.injectDelay('multiSet', slowCacheWrite.promise);
    app.phone.durableStore.injectDelay('multiRemove', slowRemoval.promise);
    app.phone.durableStore.injectFailure('multiRemove', 1);

    const discard = app.store.dispatch(discardRecordItems(reportId));
    slowRefresh.resolve();
    await flushPromises();
    slowRemoval.resolve();
    await expect(discard).rejects.toThrow();
    slowCacheWrite.resolve();
    await flushPromises();

    expect(app.listServerTitles()).toEqual(['Not cached', 'Kept']);
  });
});

describe('enqueueItems', () => {
  it('does not let a concurrent write store the items that it reported as not queued', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const draftId = await app.createDraft();
    const slowWrite = createDeferred();
    await app.store.dispatch(flushDrafts());
    app.phone.durableStore.injectDelay('multiSet', slowWrite.promise);
    app.phone.durableStore.injectFailure('multiSet', 2);
    const submission = app.submitDraft(draftId);
    await flushPromises();
    await app.setForeground(false);
    slowWrite.resolve();
    await expect(submission).rejects.toMatchObject({ code: 'storage_failed' });
    await flushPromises();
    await app.restartApp();
    expect(app.queueItems).toEqual([]);
  });
});
