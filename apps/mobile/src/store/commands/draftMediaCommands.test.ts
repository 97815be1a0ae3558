import { MEBIBYTE } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import { attachDraftMedia, removeDraftMedia, replaceDraftMedia, selectDraft } from '..';

function createSource(app, { kind = 'photo', sizeBytes = 16, durationMs = null } = {}) {
  return {
    kind,
    durationMs,
    uri: app.phone.files.createTemporaryFile(new Uint8Array(16), { sizeBytes }),
  };
}

it('uploads a photo after the operating system emptied the cache directory', async () => {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport({ media: ['photo'] });
  app.phone.files.temporaryFiles.clear();
  await app.setOnline(true);
  expect(app.backend.listMedia()).toHaveLength(1);
});

it('stores no absolute file URI', async () => {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport({ media: ['photo'] });
  expect([...app.phone.durableStore.rows.values()].join()).not.toContain('file://');
});

it("uploads queued media after the document directory's path changed", async () => {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport({ media: ['photo'] });
  app.phone.files.documentDirectoryUri = 'file:///moved/';
  await app.restartApp();
  await app.setOnline(true);
  expect(app.backend.listMedia()).toHaveLength(1);
});

describe('a photo that is removed from a draft', () => {
  async function submitWithoutSecondPhoto() {
    const app = await startSignedInApp();
    const draftId = await app.createDraft({ media: ['photo', 'photo', 'photo'] });
    const [first, second, third] = selectDraft(app.state, draftId).media;
    app.store.dispatch(removeDraftMedia(draftId, second.id));
    await app.submitDraft(draftId);
    await flushPromises();
    return { app, first, third };
  }

  it('is not delivered', async () => {
    const { app, first, third } = await submitWithoutSecondPhoto();
    expect(app.backend.listMedia().map(({ id }) => id)).toEqual([first.id, third.id]);
  });

  it('has its file deleted', async () => {
    const { app, first, third } = await submitWithoutSecondPhoto();
    const storedPaths = [...app.phone.files.documents.keys()];
    expect(storedPaths).toEqual([first.relative_path, third.relative_path]);
  });
});

it.each([
  { source: { kind: 'video', durationMs: 90_000 }, expectedCode: 'video_too_long' },
  { source: { kind: 'video', sizeBytes: 140 * MEBIBYTE }, expectedCode: 'file_too_large' },
])('refuses $source and keeps no file', async ({ source, expectedCode }) => {
  const app = await startSignedInApp();
  const attachment = app.store.dispatch(
    attachDraftMedia(await app.createDraft(), createSource(app, source)),
  );
  await expect(attachment).rejects.toMatchObject({ code: expectedCode });
  await flushPromises();
  expect(app.phone.files.documents.size).toBe(0);
});

it('accepts a recording that overshoots 60 s by a few frames', async () => {
  const app = await startSignedInApp();
  const source = createSource(app, { kind: 'video', durationMs: 60_200 });
  const item = await app.store.dispatch(attachDraftMedia(await app.createDraft(), source));
  expect(item.duration_ms).toBe(60_200);
});

it('stops at ten items when eleven are attached concurrently', async () => {
  const app = await startSignedInApp();
  const draftId = await app.createDraft();
  const sources = Array.from({ length: 11 }, () => createSource(app));
  await Promise.allSettled(
    sources.map((source) => app.store.dispatch(attachDraftMedia(draftId, source))),
  );
  expect(selectDraft(app.state, draftId).media).toHaveLength(10);
});

it('keeps the original when its replacement cannot be stored', async () => {
  const app = await startSignedInApp();
  const draftId = await app.createDraft({ media: ['photo'] });
  const { media } = selectDraft(app.state, draftId);
  app.phone.files.availableBytes = 0;
  const replacement = app.store.dispatch(
    replaceDraftMedia(draftId, media[0].id, createSource(app)),
  );
  await expect(replacement).rejects.toMatchObject({ code: 'storage_failed' });
  expect(selectDraft(app.state, draftId).media).toEqual(media);
});

it('refuses to submit a draft with an unprocessed photo', async () => {
  const app = await startSignedInApp();
  const draftId = await app.createDraft();
  await app.store.dispatch(
    attachDraftMedia(draftId, { ...createSource(app), isUnprocessed: true }),
  );
  await expect(app.submitDraft(draftId)).rejects.toMatchObject({ code: 'media_processing' });
});
