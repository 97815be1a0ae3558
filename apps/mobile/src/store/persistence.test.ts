import { afterEach, describe, expect, it, vi } from 'vitest';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import {
  selectActiveSentBytes,
  selectDrafts,
  selectIsCacheIncomplete,
  selectRecords,
  selectUnreadableWorkCount,
  updateReportDraft,
} from '.';

afterEach(() => vi.useRealTimers());

async function startAppWithTwoQueuedReports() {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport({ title: 'First' });
  await app.submitReport({ title: 'Second' });
  return app;
}

describe('saving', () => {
  it('stores a draft change within a second', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const app = await startSignedInApp();
    await app.createDraft({ title: 'Half typed' });
    await vi.advanceTimersByTimeAsync(1_000);
    expect([...app.phone.durableStore.rows.values()].join()).toContain('Half typed');
  });

  it('writes nothing for upload progress', async () => {
    const app = await startSignedInApp();
    const { durableStore, cacheStore } = app.phone;
    const upload = vi.spyOn(app.backend, 'uploadMedia').mockReturnValue(createDeferred().promise);
    await app.submitReport({ media: ['photo'] });
    await app.setForeground(false);
    const initialLength = durableStore.writtenLength + cacheStore.writtenLength;

    const [, , { onProgress }] = upload.mock.lastCall;
    onProgress(512);
    await app.setForeground(false);

    const writtenLength = durableStore.writtenLength + cacheStore.writtenLength - initialLength;
    expect([selectActiveSentBytes(app.state), writtenLength]).toEqual([512, 0]);
  });

  it('stores a burst of keystrokes with one write of one row', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const app = await startSignedInApp();
    await app.createDraft();
    const draftId = await app.createDraft();
    await vi.advanceTimersByTimeAsync(1_000);
    const multiSet = vi.spyOn(app.phone.durableStore, 'multiSet');

    for (const title of ['L', 'Lo', 'Loo'])
      app.store.dispatch(updateReportDraft(draftId, { title }));
    await vi.advanceTimersByTimeAsync(1_000);

    expect(multiSet.mock.calls.map(([rows]) => rows.length)).toEqual([1]);
  });

  it('restores 5 MB of state from a store with a 2 MB row limit', async () => {
    const app = await startSignedInApp({ isOnline: false });
    for (let index = 0; index < 260; index += 1) {
      app.store.dispatch(
        updateReportDraft(await app.createDraft(), { description: 'x'.repeat(20_000) }),
      );
    }
    await app.setForeground(false);
    await app.restartApp();
    expect(
      selectDrafts(app.state)
        .map(({ values }) => values.description)
        .join(''),
    ).toHaveLength(5_200_000);
  });
});

describe('loading', () => {
  it('reports a storage error when the first read throws', async () => {
    const app = await startAppWithTwoQueuedReports();
    app.phone.durableStore.injectFailure('getAllKeys');
    await app.restartApp();
    expect(app.runtime.getSnapshot().status).toBe('storage_error');
  });

  it('has the whole queue on the start that follows a failed read', async () => {
    const app = await startAppWithTwoQueuedReports();
    app.phone.durableStore.injectFailure('getAllKeys');
    await app.restartApp();
    app.phone.durableStore.clearFailures();
    await app.runtime.start();
    expect(app.queueItems).toHaveLength(2);
  });

  it('waits for a read that takes 6 s', async () => {
    const app = await startAppWithTwoQueuedReports();
    const read = createDeferred();
    app.phone.durableStore.injectDelay('multiGet', read.promise);
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const restart = app.restartApp();
    await flushPromises();
    await vi.advanceTimersByTimeAsync(6_000);
    read.resolve();
    await restart;
    expect(app.queueItems).toHaveLength(2);
  });

  it('reports an unreadable cache until it has been fetched again', async () => {
    const app = await startSignedInApp({ isOnline: false });
    app.phone.cacheStore.injectFailure('getAllKeys');
    await app.restartApp();
    const wasIncomplete = selectIsCacheIncomplete(app.state);
    await app.setOnline(true);
    expect([wasIncomplete, selectIsCacheIncomplete(app.state)]).toEqual([true, false]);
  });

  it('shows queued reports after the operating system deleted the cache', async () => {
    const app = await startAppWithTwoQueuedReports();
    app.phone.cacheStore.rows.clear();
    await app.restartApp();
    expect(selectRecords(app.state)).toHaveLength(2);
  });
});

describe('a corrupt queue row', () => {
  async function restartWithCorruptRow() {
    const app = await startAppWithTwoQueuedReports();
    const [firstKey] = app.phone.durableStore.rows.keys();
    app.phone.durableStore.rows.set(firstKey, '{"format_ver');
    await app.restartApp();
    await app.setOnline(true);
    return app;
  }

  it('is reported', async () => {
    const app = await restartWithCorruptRow();
    expect(selectUnreadableWorkCount(app.state)).toBe(1);
  });

  it('does not stop the other items', async () => {
    const app = await restartWithCorruptRow();
    expect(app.listServerTitles()).toEqual(['Second']);
  });

  it('is never overwritten or deleted', async () => {
    const app = await restartWithCorruptRow();
    await app.submitReport();
    expect([...app.phone.durableStore.rows.values()]).toEqual(['{"format_ver']);
  });
});
