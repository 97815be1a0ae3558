import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import {
  FAIL_NOTE,
  listServerInspections,
  seedConflict,
  startAnsweredRun,
} from '../../../../../test/support/inspectionFixtures';
import { flushPromises, type HeadlessApp } from '../../../../../test/support/runtime';
import { attachPhoto, raiseAction } from '../../../../../test/support/runtime/actionFlows';
import {
  getFirstAnswerId,
  startAppWithInspection,
} from '../../../../../test/support/runtime/inspectionFlows';
import {
  enqueueUpdate,
  finishInspectionRun,
  finishRunAsAdHoc,
  retryRecordItems,
  selectAnswerSource,
  selectCanSendAsAdHoc,
  selectDrafts,
  selectLinkedActions,
  selectRefusedRun,
  selectRun,
  selectRunConflict,
  sendAsAdHoc,
  type RunConflict,
} from '..';

/** A conversion and the delivery that follows it take about 100 microtasks. */
const MICROTASK_COUNTS = Array.from({ length: 25 }, (_, index) => index * 5);

/** An offline phone with a fully answered run and one photo, whose inspection has `conflict`. */
async function startConflictingRun(conflict: RunConflict = 'cancelled', user = DEMO_USERS.worker) {
  const { app, inspection } = await startAppWithInspection(user);
  await app.setOnline(false);
  const runId = await app.store.dispatch(startAnsweredRun(inspection));
  const answerId = getFirstAnswerId(app, runId);
  await attachPhoto(app, answerId);
  seedConflict(app.backend, inspection, conflict);
  const expectedInspection = {
    id: runId,
    status: 'completed',
    site_id: inspection.site_id,
    answers: [{ id: answerId, note: FAIL_NOTE }, { result: 'pass' }, { result: 'na' }],
    media: [{ parent_id: answerId, upload_state: 'uploaded' }],
  };
  return { app, inspection, runId, answerId, expectedInspection };
}

async function finishAndReconnect(app: HeadlessApp, runId: string) {
  await app.store.dispatch(finishInspectionRun(runId));
  await app.setOnline(true);
}

async function restartAfterMicrotasks(app: HeadlessApp, microtaskCount: number) {
  for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  await app.restartApp();
}

async function expectDeliveredOnce(app: HeadlessApp, expectedInspection: object) {
  await flushPromises();
  expect(listServerInspections(app.backend, 'ad_hoc')).toMatchObject([expectedInspection]);
  expect([app.queueItems, selectDrafts(app.state)]).toEqual([[], []]);
}

/** The ad hoc inspection arrives, and is cancelled before its completion does. */
async function sendAsAdHocAndCancel(app: HeadlessApp, inspectionId: string) {
  app.backend.injectFault('transitionRecord', { type: 'status', status: 503 });
  const adHocId = await app.store.dispatch(sendAsAdHoc(inspectionId));
  await flushPromises();
  const inspection = listServerInspections(app.backend, 'ad_hoc').find(({ id }) => id === adHocId)!;
  seedConflict(app.backend, inspection, 'cancelled');
  await app.syncNow();
  return inspection.id;
}

describe('finishRunAsAdHoc', () => {
  it.each(['reassigned', 'cancelled', 'completed'] as const)(
    'delivers a run whose inspection is known to be %s',
    async (conflict) => {
      const { app, runId, expectedInspection } = await startConflictingRun(conflict);
      await app.setOnline(true);
      expect(selectRunConflict(app.state, runId)).toBe(conflict);

      await app.store.dispatch(finishRunAsAdHoc(runId));

      await expectDeliveredOnce(app, expectedInspection);
    },
  );

  it('keeps the run when the write fails', async () => {
    const { app, runId, expectedInspection } = await startConflictingRun();
    await app.setOnline(true);
    app.phone.durableStore.injectFailure('multiSet');
    await expect(app.store.dispatch(finishRunAsAdHoc(runId))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await app.restartApp();
    app.phone.durableStore.clearFailures();

    await app.store.dispatch(finishRunAsAdHoc(runId));

    await expectDeliveredOnce(app, expectedInspection);
  });

  it.each(MICROTASK_COUNTS)('delivers once after a kill at microtask %i', async (count) => {
    const { app, runId, expectedInspection } = await startConflictingRun();
    await app.setOnline(true);

    app.store.dispatch(finishRunAsAdHoc(runId)).catch(() => undefined);
    await restartAfterMicrotasks(app, count);
    if (selectRun(app.state, runId)) await app.store.dispatch(finishRunAsAdHoc(runId));

    await expectDeliveredOnce(app, expectedInspection);
  });
});

describe('sendAsAdHoc', () => {
  it.each([
    ['reassigned', 'not_found', DEMO_USERS.worker],
    ['reassigned', 'forbidden', DEMO_USERS.supervisor],
    ['cancelled', 'record_conflict', DEMO_USERS.worker],
    ['completed', 'record_conflict', DEMO_USERS.worker],
  ] as const)('delivers a run that was %s and refused with %s', async (conflict, code, user) => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun(
      conflict,
      user,
    );
    await finishAndReconnect(app, runId);
    expect(selectRefusedRun(app.state, inspection.id)).toMatchObject({
      conflict,
      completionItem: { last_error: { code } },
    });

    await app.store.dispatch(sendAsAdHoc(inspection.id));

    await expectDeliveredOnce(app, expectedInspection);
  });

  it('keeps an action linked to its answer', async () => {
    const { app, inspection, runId, answerId } = await startConflictingRun();
    const actionId = await raiseAction(
      app,
      {},
      { sourceType: 'inspection_answer', sourceId: answerId, siteId: inspection.site_id },
    );
    await finishAndReconnect(app, runId);

    const adHocId = await app.store.dispatch(sendAsAdHoc(inspection.id));
    await app.syncNow();

    expect(selectLinkedActions(app.state, answerId)).toMatchObject([{ id: actionId }]);
    expect(selectAnswerSource(app.state, answerId)?.inspectionId).toBe(adHocId);
  });

  it('moves an upload that is still queued', async () => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun();
    app.backend.injectFault('uploadMedia', { type: 'status', status: 413 });
    await finishAndReconnect(app, runId);

    await app.store.dispatch(sendAsAdHoc(inspection.id));
    await flushPromises();
    expect(app.queueItems).toMatchObject([{ op: 'upload_media', record_id: runId }]);
    app.store.dispatch(retryRecordItems(runId));

    await expectDeliveredOnce(app, expectedInspection);
  });

  it('delivers a run whose inspection is no longer cached', async () => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun('reassigned');
    await finishAndReconnect(app, runId);
    app.phone.cacheStore.rows.clear();
    await app.restartApp();

    await app.store.dispatch(sendAsAdHoc(inspection.id));

    await expectDeliveredOnce(app, expectedInspection);
  });

  it('delivers a run that waits behind a refused edit of its inspection', async () => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun(
      'cancelled',
      DEMO_USERS.supervisor,
    );
    const fields = { scheduled_for: '2099-03-15' };
    await app.store.dispatch(enqueueUpdate({ table: 'inspections', id: inspection.id, fields }));
    await finishAndReconnect(app, runId);

    await app.store.dispatch(sendAsAdHoc(inspection.id));
    await flushPromises();

    expect(listServerInspections(app.backend, 'ad_hoc')).toMatchObject([expectedInspection]);
  });

  it('delivers a run after two of its ad hoc inspections were cancelled', async () => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun();
    await finishAndReconnect(app, runId);
    const firstId = await sendAsAdHocAndCancel(app, inspection.id);
    const secondId = await sendAsAdHocAndCancel(app, firstId);

    const thirdId = await app.store.dispatch(sendAsAdHoc(secondId));
    await flushPromises();

    const inspections = listServerInspections(app.backend, 'ad_hoc');
    expect(inspections.filter(({ status }) => status !== 'cancelled')).toMatchObject([
      { ...expectedInspection, id: thirdId },
    ]);
  });

  it('delivers once when it is called twice', async () => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun();
    await finishAndReconnect(app, runId);

    await Promise.all([1, 2].map(() => app.store.dispatch(sendAsAdHoc(inspection.id))));

    await expectDeliveredOnce(app, expectedInspection);
  });

  it('changes and sends nothing when the write fails', async () => {
    const { app, inspection, runId } = await startConflictingRun();
    await finishAndReconnect(app, runId);
    const expectedItems = app.queueItems;
    app.phone.durableStore.injectFailure('multiSet');

    await expect(app.store.dispatch(sendAsAdHoc(inspection.id))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await flushPromises();

    expect(app.queueItems).toEqual(expectedItems);
    expect(listServerInspections(app.backend, 'ad_hoc')).toEqual([]);
  });

  it.each(MICROTASK_COUNTS)('delivers once after a kill at microtask %i', async (count) => {
    const { app, inspection, runId, expectedInspection } = await startConflictingRun();
    await finishAndReconnect(app, runId);

    app.store.dispatch(sendAsAdHoc(inspection.id)).catch(() => undefined);
    await restartAfterMicrotasks(app, count);
    await app.store.dispatch(sendAsAdHoc(inspection.id));

    await expectDeliveredOnce(app, expectedInspection);
  });

  it('is not offered while the server may have accepted the run', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    app.backend.injectFault('transitionRecord', { type: 'drop_response' });

    await app.store.dispatch(finishInspectionRun(runId));
    await flushPromises();

    expect(app.queueItems).toMatchObject([{ attempts: 1 }]);
    expect(selectCanSendAsAdHoc(app.state, inspection.id)).toBe(false);
  });
});
