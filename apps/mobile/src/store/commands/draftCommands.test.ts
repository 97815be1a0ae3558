import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../../../test/support/durations';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import { selectDrafts, updateReportDraft } from '..';

describe('a draft whose report is on the server', () => {
  /** The phone lost both the deletion of the draft and the cached copy of its report. */
  async function restartWithDeliveredDraft() {
    const app = await startSignedInApp();
    const draftId = await app.createDraft({ media: ['photo'] });
    const draftRows = [...app.phone.durableStore.rows];
    app.phone.cacheStore.injectFailure('multiSet');
    await app.submitDraft(draftId);
    await app.advanceTime(MINUTE_MS);
    await app.setOnline(false);
    await app.phone.durableStore.multiSet(draftRows);
    await app.restartApp();
    app.phone.cacheStore.clearFailures();
    return { app, draftId };
  }

  async function refreshAndRestart(app) {
    await app.setOnline(true);
    await app.setForeground(false);
    await app.restartApp();
  }

  it('is deleted on start if it is unchanged', async () => {
    const { app } = await restartWithDeliveredDraft();
    await refreshAndRestart(app);
    expect(selectDrafts(app.state)).toEqual([]);
  });

  it('is kept on start if the user has changed it since', async () => {
    const { app, draftId } = await restartWithDeliveredDraft();
    app.store.dispatch(updateReportDraft(draftId, { title: 'Corrected' }));
    await refreshAndRestart(app);
    expect(selectDrafts(app.state)).toMatchObject([{ values: { title: 'Corrected' } }]);
  });

  it('keeps its changes in a visible queue item after Submit', async () => {
    const { app, draftId } = await restartWithDeliveredDraft();
    app.store.dispatch(updateReportDraft(draftId, { title: 'Corrected' }));
    await app.setOnline(true);
    await app.submitDraft(draftId, 'Corrected');
    await flushPromises();
    expect(app.queueItems).toMatchObject([
      { payload: { title: 'Corrected' }, last_error: { code: 'forbidden' } },
    ]);
  });
});
