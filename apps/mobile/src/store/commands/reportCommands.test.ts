import { describe, expect, it } from 'vitest';
import {
  createDeferred,
  flushPromises,
  startSignedInApp,
} from '../../../../../test/support/runtime';
import { editReportAsDraft, selectDraft, selectDrafts, trackMediaProcessing } from '..';

describe('submitReportDraft', () => {
  it('queues one report for three concurrent calls', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const draftId = await app.createDraft();
    const outcomes = await Promise.all([1, 2, 3].map(() => app.submitDraft(draftId)));
    expect([outcomes, app.queueItems.length]).toEqual([['queued', 'duplicate', 'duplicate'], 1]);
  });

  it('neither shows nor sends the report before its write has finished', async () => {
    const app = await startSignedInApp();
    const draftId = await app.createDraft();
    app.phone.durableStore.injectDelay('multiSet', createDeferred().promise);
    void app.submitDraft(draftId);
    await flushPromises();
    expect([app.queueItems, app.backend.listReports()]).toEqual([[], []]);
  });

  it('keeps the draft and queues nothing when the write fails', async () => {
    const app = await startSignedInApp();
    const draftId = await app.createDraft({ media: ['photo'] });
    const draft = selectDraft(app.state, draftId);
    app.phone.durableStore.injectFailure('multiSet');
    await expect(app.submitDraft(draftId)).rejects.toMatchObject({ code: 'storage_failed' });
    await flushPromises();
    expect([selectDrafts(app.state), app.queueItems, app.backend.listMedia()]).toEqual([
      [draft],
      [],
      [],
    ]);
  });

  it('deletes on start a draft whose report is already queued', async () => {
    const app = await startSignedInApp({ isOnline: false });
    app.phone.durableStore.injectFailure('multiRemove');
    await app.submitReport({ media: ['photo'] });
    await app.restartApp();
    expect(selectDrafts(app.state)).toEqual([]);
  });

  it('refuses while media is being processed', async () => {
    const app = await startSignedInApp();
    const draftId = await app.createDraft();
    void app.store.dispatch(trackMediaProcessing(draftId, () => createDeferred().promise));
    await expect(app.submitDraft(draftId)).rejects.toMatchObject({ code: 'media_processing' });
  });
});

describe('editReportAsDraft', () => {
  async function startAppWithRefusedReport() {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    return { app, reportId: await app.submitReport({ title: 'Refused', media: ['photo'] }) };
  }

  it('keeps the id, text and media across a restart', async () => {
    const { app, reportId } = await startAppWithRefusedReport();
    await app.store.dispatch(editReportAsDraft(reportId));
    await app.restartApp();
    expect(selectDrafts(app.state)).toMatchObject([
      { id: reportId, values: { title: 'Refused' }, media: [{ kind: 'photo' }] },
    ]);
  });

  it('delivers the corrected report with its photo', async () => {
    const { app, reportId } = await startAppWithRefusedReport();
    await app.store.dispatch(editReportAsDraft(reportId));
    await app.submitDraft(reportId, 'Corrected');
    await flushPromises();
    expect(app.backend.listReports()).toMatchObject([
      { id: reportId, title: 'Corrected', media: [{ upload_state: 'uploaded' }] },
    ]);
  });

  it.each(['multiSet', 'multiRemove'] as const)(
    'leaves the report queued when %s fails',
    async (operation) => {
      const { app, reportId } = await startAppWithRefusedReport();
      app.phone.durableStore.injectFailure(operation);
      await expect(app.store.dispatch(editReportAsDraft(reportId))).rejects.toMatchObject({
        code: 'storage_failed',
      });
      expect([app.getSyncState(reportId), selectDrafts(app.state)]).toEqual(['failed', []]);
    },
  );
});
