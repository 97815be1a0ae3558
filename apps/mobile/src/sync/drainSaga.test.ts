import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../test/support/durations';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { requestSync, retryRecordItems, selectQueuedRecordCount, selectReport } from '../store';

const SERVER_ERROR = { type: 'status', status: 500 } as const;

/** Lets an item that has failed once fail four more times. */
async function exhaustAttempts(app) {
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1)
    await app.advanceTime(10 * MINUTE_MS);
}

describe('delivery', () => {
  it('attempts nothing while offline', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport();
    await app.advanceTime(DAY_MS);
    expect(app.queueItems).toMatchObject([{ attempts: 0 }]);
  });

  it('counts a report with two photos as one record', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport({ media: ['photo', 'photo'] });
    expect(selectQueuedRecordCount(app.state)).toBe(1);
  });

  it('delivers a report and its photos after a restart and a reconnect', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const reportId = await app.submitReport({ media: ['photo', 'photo'] });
    await app.restartApp();
    await app.setOnline(true);
    expect(app.backend.listReports()).toMatchObject([
      { id: reportId, media: [{ upload_state: 'uploaded' }, { upload_state: 'uploaded' }] },
    ]);
  });

  it('replaces the submitted status with the server copy', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const reportId = await app.submitReport();
    const queuedStatus = selectReport(app.state, reportId)?.status;
    await app.setOnline(true);
    expect([queuedStatus, selectReport(app.state, reportId)?.status]).toEqual([
      'submitted',
      'in_review',
    ]);
  });

  it('keeps FIFO order when the device clock moves backwards', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport({ title: 'First' });
    app.clock.shiftDate(-HOUR_MS);
    await app.submitReport({ title: 'Second' });
    await app.setOnline(true);
    expect(app.listServerTitles()).toEqual(['First', 'Second']);
  });

  it('holds a report until its upload has finished', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('uploadMedia', { type: 'delay', until: createDeferred().promise });
    const reportId = await app.submitReport({ media: ['photo'] });
    expect([app.getSyncState(reportId), app.backend.listReports()]).toEqual(['syncing', []]);
  });

  it('delivers 20 reports that are enqueued in one tick, in order', async () => {
    const app = await startSignedInApp();
    const draftIds = [];
    for (let index = 0; index < 20; index += 1) draftIds.push(await app.createDraft());
    await Promise.all(draftIds.map((draftId) => app.submitDraft(draftId)));
    await flushPromises();
    expect(app.backend.listReports().map(({ id }) => id)).toEqual(draftIds);
  });

  it('delivers a report that is enqueued during a drain', async () => {
    const app = await startSignedInApp();
    const response = createDeferred();
    app.backend.injectFault('upsertRecord', { type: 'delay', until: response.promise });
    await app.submitReport({ title: 'First' });
    await app.submitReport({ title: 'Second' });
    response.resolve();
    await flushPromises();
    expect(app.listServerTitles()).toEqual(['First', 'Second']);
  });

  it('does not reapply an edit whose response was lost', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    const reportId = await app.submitReport();
    const officeApp = await app.startOtherApp(DEMO_USERS.office);
    app.backend.injectFault('upsertRecord', { type: 'drop_response' });
    await app.patchReport(reportId, { likelihood: 1, consequence: 1 });
    await officeApp.patchReport(reportId, { likelihood: 4, consequence: 3 });
    await app.advanceTime(5_000);
    expect([app.getSyncState(reportId), app.backend.listReports()[0].risk_score]).toEqual([
      'synced',
      12,
    ]);
  });

  it('removes an acknowledged item even if caching the server copy fails', async () => {
    const app = await startSignedInApp();
    app.phone.cacheStore.injectFailure('multiSet');
    const reportId = await app.submitReport();
    expect(app.getSyncState(reportId)).toBe('synced');
  });

  it('keeps an acknowledged item until the server copy is cached', async () => {
    const app = await startSignedInApp();
    app.phone.cacheStore.injectDelay('multiSet', createDeferred().promise);
    await app.submitReport();
    expect([app.backend.listReports().length, app.queueItems.length]).toEqual([1, 1]);
  });
});

describe('retryable failures', () => {
  it.each([
    { type: 'drop_request' },
    { type: 'drop_response' },
    { type: 'timeout' },
    { type: 'captive_portal' },
    { type: 'status', status: 408 },
    { type: 'status', status: 429 },
    { type: 'status', status: 500 },
    { type: 'status', status: 503 },
  ] as const)('retries 5 s after %j', async (fault) => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', fault);
    const reportId = await app.submitReport();
    await app.advanceTime(4_999);
    const stateBeforeRetry = app.getSyncState(reportId);
    await app.advanceTime(1);
    expect([stateBeforeRetry, app.getSyncState(reportId)]).toEqual(['queued', 'synced']);
  });

  it('backs off for 5 s, 30 s, 2 min, 10 min, then every 30 min', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', SERVER_ERROR, Infinity);
    await app.submitReport();
    const attemptCounts = [];
    for (const delaySeconds of [5, 30, 120, 600, 1800, 1800]) {
      await app.advanceTime(delaySeconds * 1000 - 1);
      attemptCounts.push(app.queueItems[0].attempts);
      await app.advanceTime(1);
      attemptCounts.push(app.queueItems[0].attempts);
    }
    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7]);
  });

  it('holds later records while an item waits for its retry', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', SERVER_ERROR);
    await app.submitReport();
    await app.submitReport();
    expect(app.backend.listReports()).toEqual([]);
  });

  it('marks an item failed after five failures and moves on', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', SERVER_ERROR, 5);
    const firstId = await app.submitReport({ title: 'First' });
    await app.submitReport({ title: 'Second' });
    await exhaustAttempts(app);
    expect([app.getSyncState(firstId), app.listServerTitles()]).toEqual(['failed', ['Second']]);
  });

  it('still retries an item that is marked failed', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', SERVER_ERROR, 5);
    const reportId = await app.submitReport();
    await exhaustAttempts(app);
    await app.advanceTime(30 * MINUTE_MS);
    expect(app.getSyncState(reportId)).toBe('synced');
  });

  it("sends a report ahead of its remaining uploads after an upload's fifth failure", async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('uploadMedia', { type: 'timeout' }, Infinity);
    await app.submitReport({ title: 'Injury', media: ['photo', 'photo'] });
    await exhaustAttempts(app);
    expect(app.listServerTitles()).toEqual(['Injury']);
  });

  it.each([
    ['a restart', (app) => app.restartApp()],
    ['a reconnect', (app) => app.setOnline(false).then(() => app.setOnline(true))],
    ['foreground', (app) => app.setForeground(true)],
    ['Sync now', (app) => app.store.dispatch(requestSync())],
    ['Retry', (app, reportId) => app.store.dispatch(retryRecordItems(reportId))],
  ])('skips the back-off on %s', async (_triggerName, triggerSync) => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', SERVER_ERROR);
    const reportId = await app.submitReport();
    await triggerSync(app, reportId);
    await flushPromises();
    expect(app.getSyncState(reportId)).toBe('synced');
  });

  it('skips one back-off when a request that began before a reconnect fails', async () => {
    const app = await startSignedInApp();
    const tokenRefresh = createDeferred();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 401 });
    app.backend.injectFault('refreshSession', { type: 'delay', until: tokenRefresh.promise });
    app.backend.injectFault('upsertRecord', { type: 'timeout' }, Infinity);
    await app.submitReport();
    await app.setOnline(false);
    await app.setOnline(true);
    tokenRefresh.resolve();
    await flushPromises();
    expect(app.queueItems).toMatchObject([{ attempts: 2 }]);
  });
});

describe('refusals', () => {
  it.each([400, 403, 404, 413, 415])('keeps an item failed after status %i', async (status) => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', { type: 'status', status, message: 'refused' });
    const reportId = await app.submitReport();
    await app.advanceTime(DAY_MS);
    await app.restartApp();
    expect(app.getSyncState(reportId)).toBe('failed');
    expect(app.queueItems).toMatchObject([{ attempts: 1, last_error: { message: 'refused' } }]);
  });

  it('sends a refused item again on Retry', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    const reportId = await app.submitReport();
    app.store.dispatch(retryRecordItems(reportId));
    await flushPromises();
    expect(app.getSyncState(reportId)).toBe('synced');
  });

  it('holds back the later items of the partition, and no others', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    const refusedId = await app.submitReport();
    await app.patchReport(refusedId, { likelihood: 2, consequence: 2 });
    await app.submitReport({ title: 'Other' });
    expect([app.queueItems.map((item) => item.attempts), app.listServerTitles()]).toEqual([
      [1, 0],
      ['Other'],
    ]);
  });

  it('delivers the report and the other photo when one photo gets 413', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('uploadMedia', { type: 'status', status: 413 });
    await app.submitReport({ media: ['photo', 'photo'] });
    expect(app.backend.listReports()[0].media.map((item) => item.upload_state)).toEqual([
      'pending',
      'uploaded',
    ]);
    expect(app.queueItems).toMatchObject([{ last_error: { code: 'payload_too_large' } }]);
  });

  it("delivers the report when a photo's file is gone", async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport({ media: ['photo'] });
    app.phone.files.documents.clear();
    await app.setOnline(true);
    expect(app.backend.listReports()).toHaveLength(1);
    expect(app.queueItems).toMatchObject([{ last_error: { code: 'file_missing' } }]);
  });
});
