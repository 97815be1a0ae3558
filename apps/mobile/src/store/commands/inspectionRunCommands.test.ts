import { getLocalDate, LIMITS } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../../../test/support/durations';
import {
  answerItems,
  applyChecklist,
  FAIL_NOTE,
  listServerInspections,
  startAnsweredRun,
} from '../../../../../test/support/inspectionFixtures';
import { createDeferred, flushPromises } from '../../../../../test/support/runtime';
import { attachPhoto } from '../../../../../test/support/runtime/actionFlows';
import {
  getFirstAnswerId,
  startAppWithInspection,
} from '../../../../../test/support/runtime/inspectionFlows';
import {
  answerChecklistItem,
  deleteDraft,
  finishInspectionRun,
  getInspectionStatus,
  selectDrafts,
  selectInspection,
  selectRunAnswers,
  selectRunChecklist,
  selectRunProgress,
  startAdHocRun,
  startInspectionRun,
  trackMediaProcessing,
  updateAnswerNote,
} from '..';
import { removeEmptyDrafts } from './draftCommands';

describe('startInspectionRun', () => {
  it('starts on the latest checklist version, not the scheduled one', async () => {
    const { app, inspection } = await startAppWithInspection();
    applyChecklist(app.backend, 4);
    await app.syncNow();

    const runId = app.store.dispatch(startInspectionRun(inspection));

    expect(selectRunChecklist(app.state, runId)?.version).toBe(2);
  });

  it('resumes an unfinished run', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection, ['pass']));

    expect(app.store.dispatch(startInspectionRun(inspection))).toBe(runId);
  });

  it('lists no draft until an item is answered', async () => {
    const { app, inspection } = await startAppWithInspection();

    app.store.dispatch(startInspectionRun(inspection));

    expect(selectDrafts(app.state)).toEqual([]);
  });
});

describe('starting again after the row of a run became unreadable', () => {
  async function corruptRunRow() {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection, ['pass', 'pass', 'na']));
    const { rows } = app.phone.durableStore;
    rows.set(
      [...rows.keys()].find((key) => key.endsWith(runId))!,
      '{',
    );
    await app.restartApp();
    return { app, inspection };
  }

  it('keeps the earlier answers when empty drafts are removed', async () => {
    const { app, inspection } = await corruptRunRow();
    const runId = app.store.dispatch(startInspectionRun(inspection));

    app.store.dispatch(removeEmptyDrafts());

    expect(selectRunProgress(app.state, runId).answeredCount).toBe(3);
  });

  it('counts no answer to an item that the checklist has since dropped', async () => {
    const { app, inspection } = await corruptRunRow();
    applyChecklist(app.backend, 2);
    await app.syncNow();

    const runId = app.store.dispatch(startInspectionRun(inspection));

    expect(selectRunProgress(app.state, runId)).toMatchObject({
      answeredCount: 2,
      isComplete: true,
    });
  });
});

describe('answerChecklistItem', () => {
  it('keeps each answer when the app is killed immediately afterwards', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection, ['pass', 'na']));

    await app.restartApp();

    expect(selectRunProgress(app.state, runId).resultCounts).toEqual({ pass: 1, fail: 0, na: 1 });
  });

  it('writes no more for the last answer of 500 than for the second', async () => {
    const { app, inspection } = await startAppWithInspection();
    applyChecklist(app.backend, 500);
    await app.syncNow();
    const runId = await app.store.dispatch(startAnsweredRun(inspection, ['pass']));
    async function measureWrite(itemId: string) {
      app.phone.durableStore.writtenLength = 0;
      await app.store.dispatch(answerChecklistItem(runId, itemId, 'pass'));
      return app.phone.durableStore.writtenLength;
    }

    const expectedLength = await measureWrite('item-499');
    await app.store.dispatch(answerItems(runId, Array(498).fill('pass')));

    expect(await measureWrite('item-500')).toBe(expectedLength);
  });

  it('keeps the id and the note of an answer whose result changes', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection, ['fail']));
    const answerId = getFirstAnswerId(app, runId);

    await app.store.dispatch(answerChecklistItem(runId, 'item-1', 'pass'));

    expect([...selectRunAnswers(app.state, runId).values()]).toMatchObject([
      { id: answerId, values: { result: 'pass', note: FAIL_NOTE } },
    ]);
  });

  it('stores an answer whose write failed together with the next one', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = app.store.dispatch(startInspectionRun(inspection));
    app.phone.durableStore.injectFailure('multiSet');
    await expect(
      app.store.dispatch(answerChecklistItem(runId, 'item-1', 'pass')),
    ).rejects.toMatchObject({ code: 'storage_failed' });
    app.phone.durableStore.clearFailures();

    await app.store.dispatch(answerChecklistItem(runId, 'item-2', 'pass'));
    await app.restartApp();

    expect(selectRunProgress(app.state, runId).answeredCount).toBe(2);
  });
});

describe('finishInspectionRun', () => {
  it('delivers the answers under the version that the run started on', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    applyChecklist(app.backend, 4);
    await app.syncNow();

    await app.store.dispatch(finishInspectionRun(runId));
    await flushPromises();

    expect(listServerInspections(app.backend, 'scheduled')).toMatchObject([
      {
        status: 'completed',
        checklist_version: 1,
        answers: [{ result: 'fail', note: FAIL_NOTE }, { result: 'pass' }, { result: 'na' }],
      },
    ]);
  });

  it('queues an ad hoc run as its uploads, its upsert, then its completion', async () => {
    const { app, inspection } = await startAppWithInspection();
    await app.setOnline(false);
    const runId = app.store.dispatch(startAdHocRun(inspection));
    await app.store.dispatch(answerItems(runId, ['pass', 'pass', 'pass']));
    await attachPhoto(app, getFirstAnswerId(app, runId));

    await app.store.dispatch(finishInspectionRun(runId));

    expect(app.queueItems).toMatchObject([
      { op: 'upload_media', record_id: runId },
      { op: 'upsert', record_id: runId, payload: { kind: 'ad_hoc' } },
      { op: 'transition', record_id: runId },
    ]);
  });

  it('queues one completion when it is called twice', async () => {
    const { app, inspection } = await startAppWithInspection();
    await app.setOnline(false);
    const runId = await app.store.dispatch(startAnsweredRun(inspection));

    await Promise.all([1, 2].map(() => app.store.dispatch(finishInspectionRun(runId))));

    expect(app.queueItems).toHaveLength(1);
  });

  it('refuses a run with an unanswered item', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection, ['pass', 'pass']));

    await expect(app.store.dispatch(finishInspectionRun(runId))).rejects.toThrow('2 of 3 items');
  });

  it.each([
    ['blank', ' \n'],
    ['only unstorable characters', '\u0000'],
    ['over the limit', 'x'.repeat(LIMITS.textLength + 1)],
  ])('refuses a failed item whose note is %s', async (_description, note) => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));

    app.store.dispatch(updateAnswerNote(getFirstAnswerId(app, runId), note));

    await expect(app.store.dispatch(finishInspectionRun(runId))).rejects.toThrow('1 notes');
  });

  it("refuses a run while an answer's photo is being processed", async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));

    void app.store.dispatch(
      trackMediaProcessing(getFirstAnswerId(app, runId), () => createDeferred().promise),
    );

    await expect(app.store.dispatch(finishInspectionRun(runId))).rejects.toMatchObject({
      code: 'media_processing',
    });
  });

  it('does not resend a delivered run whose drafts could not be deleted', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    const draftRows = [...app.phone.durableStore.rows];
    await app.store.dispatch(finishInspectionRun(runId));
    await flushPromises();
    await app.phone.durableStore.multiSet(draftRows);
    app.phone.cacheStore.rows.clear();
    await app.restartApp();

    const outcome = await app.store.dispatch(finishInspectionRun(runId));

    expect([outcome, app.queueItems, selectDrafts(app.state)]).toEqual(['duplicate', [], []]);
  });

  it('counts a run that was finished on time and synced late as on time', async () => {
    const { app, inspection } = await startAppWithInspection();
    await app.setOnline(false);
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    const finishedAt = new Date(app.clock.getTimeMs()).toISOString();
    await app.store.dispatch(finishInspectionRun(runId));

    await app.advanceTime(5 * DAY_MS);
    const queuedInspection = selectInspection(app.state, inspection.id)!;
    await app.setOnline(true);

    const today = getLocalDate(app.clock.getTimeMs());
    expect(getInspectionStatus(queuedInspection, today, false)).toBe('completed');
    expect(listServerInspections(app.backend, 'scheduled')).toMatchObject([
      { status: 'completed', completed_at: finishedAt },
    ]);
  });
});

it("deletes an abandoned run's answers and photos", async () => {
  const { app, inspection } = await startAppWithInspection();
  const runId = await app.store.dispatch(startAnsweredRun(inspection));
  await attachPhoto(app, getFirstAnswerId(app, runId));

  await app.store.dispatch(deleteDraft(runId));
  await app.restartApp();

  expect([app.state.drafts.entities, app.state.localMedia.filesByMediaId]).toEqual([{}, {}]);
});
