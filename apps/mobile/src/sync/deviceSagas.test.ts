import { expect, it } from 'vitest';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { selectDraft } from '../store';

it('saves a draft at once when the app leaves the foreground', async () => {
  const app = await startSignedInApp();
  const draftId = await app.createDraft({ title: 'Half typed' });
  await app.setForeground(false);
  await app.restartApp();
  expect(selectDraft(app.state, draftId)?.values.title).toBe('Half typed');
});

it('holds the wake lock for the duration of a video upload', async () => {
  const app = await startSignedInApp();
  const upload = createDeferred();
  app.backend.injectFault('uploadMediaResumable', { type: 'delay', until: upload.promise });
  await app.submitReport({ media: ['video'] });
  const wasHeldDuringUpload = app.phone.isWakeLockHeld;
  upload.resolve();
  await flushPromises();
  expect([wasHeldDuringUpload, app.phone.isWakeLockHeld]).toEqual([true, false]);
});

it('holds no wake lock during a photo upload', async () => {
  const app = await startSignedInApp();
  app.backend.injectFault('uploadMedia', { type: 'delay', until: createDeferred().promise });
  await app.submitReport({ media: ['photo'] });
  expect(app.phone.isWakeLockHeld).toBe(false);
});
