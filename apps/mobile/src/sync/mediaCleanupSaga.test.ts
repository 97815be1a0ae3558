import { expect, it } from 'vitest';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import {
  deleteDraft,
  discardRecordItems,
  selectIsStorageNearlyFull,
  selectLocalMediaFile,
  selectReport,
} from '../store';
import { LOW_STORAGE_BYTES } from './mediaCleanupSaga';
import { MEDIA_CACHE_BYTES } from './mediaRetention';

function hasLocalMedia(app, reportId) {
  return (
    selectLocalMediaFile(app.state, selectReport(app.state, reportId).media[0].id) !== undefined
  );
}

it('evicts the oldest synced media beyond the cache size', async () => {
  const app = await startSignedInApp();
  const reportIds = [];
  for (let index = 0; index < 3; index += 1) {
    reportIds.push(await app.submitReport({ media: ['video'] }));
    await app.advanceTime(1_000);
  }
  for (const file of app.phone.files.documents.values()) file.sizeBytes = MEDIA_CACHE_BYTES / 2;
  await app.restartApp();
  expect(reportIds.map((reportId) => hasLocalMedia(app, reportId))).toEqual([false, true, true]);
});

it('reports that storage is nearly full', async () => {
  const app = await startSignedInApp();
  app.phone.files.availableBytes = LOW_STORAGE_BYTES - 1;
  await app.setForeground(true);
  expect(selectIsStorageNearlyFull(app.state)).toBe(true);
});

it('frees only synced media when storage is nearly full', async () => {
  const app = await startSignedInApp();
  const syncedId = await app.submitReport({ media: ['photo'] });
  await app.setOnline(false);
  const queuedId = await app.submitReport({ media: ['photo'] });
  app.phone.files.availableBytes = 0;
  await app.setForeground(true);
  expect([hasLocalMedia(app, syncedId), hasLocalMedia(app, queuedId)]).toEqual([false, true]);
});

it('keeps an uploaded file while its record has a queue item', async () => {
  const app = await startSignedInApp();
  app.backend.injectFault('uploadMedia', { type: 'status', status: 413 });
  await app.submitReport({ media: ['photo', 'photo'] });
  app.phone.files.availableBytes = 0;
  await app.restartApp();
  expect(app.phone.files.documents.size).toBe(2);
});

it('deletes the files of a deleted draft', async () => {
  const app = await startSignedInApp();
  await app.store.dispatch(deleteDraft(await app.createDraft({ media: ['photo'] })));
  await flushPromises();
  expect(app.phone.files.documents.size).toBe(0);
});

it('keeps the files of a deleted draft while its row remains', async () => {
  const app = await startSignedInApp();
  app.phone.durableStore.injectFailure('multiRemove');
  await app.store.dispatch(deleteDraft(await app.createDraft({ media: ['photo'] })));
  await flushPromises();
  expect(app.phone.files.documents.size).toBe(1);
});

it('keeps unreferenced files while a stored row is unreadable', async () => {
  const app = await startSignedInApp();
  await app.createDraft({ media: ['photo'] });
  const [draftKey] = app.phone.durableStore.rows.keys();
  app.phone.durableStore.rows.set(draftKey, '{');
  await app.restartApp();
  expect(app.phone.files.documents.size).toBe(1);
});

it('keeps the file of a report when two discards fail during one cleanup', async () => {
  const app = await startSignedInApp({ isOnline: false });
  const reportId = await app.submitReport({ media: ['photo'] });
  const { durableStore } = app.phone;
  const slowDraftWrite = createDeferred();
  durableStore.injectDelay('multiSet', slowDraftWrite.promise);
  await app.createDraft();
  durableStore.injectFailure('multiRemove');
  const discardSlowly = () => {
    durableStore.injectDelay('multiRemove', flushPromises());
    return expect(app.store.dispatch(discardRecordItems(reportId))).rejects.toThrow();
  };

  await discardSlowly();
  await flushPromises();
  const secondDiscard = discardSlowly();
  slowDraftWrite.resolve();
  await secondDiscard;

  expect(app.phone.files.documents.size).toBe(1);
});
