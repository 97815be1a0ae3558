import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import { attachPhoto, raiseAction } from '../../../../../test/support/runtime/actionFlows';
import {
  discardRecordItems,
  enqueueTransition,
  selectRecord,
  selectReport,
  sendRecordFirst,
  startReportMediaDraft,
  submitReportMediaDraft,
} from '..';

/** A worker's near miss that waits for a supervisor, cached on that supervisor's phone. */
async function startSupervisorAppWithReport() {
  const workerApp = await startSignedInApp();
  const reportId = await workerApp.submitReport();
  return { app: await workerApp.startOtherApp(DEMO_USERS.supervisor), workerApp, reportId };
}

async function sendTransition(app, recordId, transition, fields = {}) {
  const { table, record } = selectRecord(app.state, recordId);
  const request = { table, transition, status_version: record.status_version, ...fields };
  const outcome = await app.store.dispatch(enqueueTransition(recordId, request));
  await flushPromises();
  return outcome;
}

function raiseActionFromReport(app, reportId) {
  const siteId = selectReport(app.state, reportId).site_id;
  return raiseAction(app, {}, { sourceType: 'report', sourceId: reportId, siteId });
}

function findServerRecord(app, recordId) {
  return app.backend.listRecords().find(({ record }) => record.id === recordId)?.record;
}

describe('enqueueTransition', () => {
  it('shows a queued transition at once', async () => {
    const { app, reportId } = await startSupervisorAppWithReport();
    await app.setOnline(false);
    await sendTransition(app, reportId, 'approve');
    expect(selectReport(app.state, reportId)).toMatchObject({
      status: 'approved',
      status_version: 1,
    });
  });

  it('queues one transition for two concurrent calls', async () => {
    const { app, reportId } = await startSupervisorAppWithReport();
    const outcomes = await Promise.all([1, 2].map(() => sendTransition(app, reportId, 'approve')));
    expect(outcomes).toEqual(['queued', 'duplicate']);
  });

  it('approves once, with no conflict, when the response is lost', async () => {
    const { app, reportId } = await startSupervisorAppWithReport();
    app.backend.injectFault('transitionRecord', { type: 'drop_response' });
    await sendTransition(app, reportId, 'approve');
    await app.advanceTime(5_000);
    expect([app.getSyncState(reportId), findServerRecord(app, reportId).status_version]).toEqual([
      'synced',
      1,
    ]);
  });

  it('syncs an approval, an action, its closure and the closure of the report made offline', async () => {
    const { app, reportId } = await startSupervisorAppWithReport();
    await app.setOnline(false);
    await sendTransition(app, reportId, 'approve');
    await sendTransition(app, await raiseActionFromReport(app, reportId), 'close', {
      reason: 'Not needed',
    });
    await sendTransition(app, reportId, 'close');
    await app.restartApp();
    await app.setOnline(true);
    expect([app.queueItems, findServerRecord(app, reportId).status]).toEqual([[], 'closed']);
  });

  it("holds a report's closure behind its action's refused closure", async () => {
    const { app, reportId } = await startSupervisorAppWithReport();
    await sendTransition(app, reportId, 'approve');
    const actionId = await raiseActionFromReport(app, reportId);
    app.backend.injectFault('transitionRecord', { type: 'status', status: 403 });
    await sendTransition(app, actionId, 'close', { reason: 'Not needed' });
    await sendTransition(app, reportId, 'close');
    expect(app.queueItems.map((item) => item.attempts)).toEqual([1, 0]);
  });
});

describe('a conflict', () => {
  /** Queues a rejection and then an action, while another phone approves the report. */
  async function startAppWithConflict() {
    const { app, reportId } = await startSupervisorAppWithReport();
    app.phone.setNetworkOnline(false);
    await sendTransition(app, reportId, 'reject', { reason: 'Name the level' });
    const actionId = await raiseActionFromReport(app, reportId);
    await sendTransition(await app.startOtherApp(DEMO_USERS.supervisor), reportId, 'approve');
    app.backend.injectFault('getManifest', { type: 'timeout' }, Infinity);
    await app.setOnline(true);
    return { app, reportId, actionId };
  }

  it('shows the server copy from the response', async () => {
    const { app, reportId } = await startAppWithConflict();
    expect(selectReport(app.state, reportId).status).toBe('approved');
  });

  it('keeps what the user wrote in a failed item', async () => {
    const { app } = await startAppWithConflict();
    expect(app.queueItems).toMatchObject([
      {
        payload: { reason: 'Name the level' },
        last_error: { code: 'record_conflict', is_retryable: false },
      },
    ]);
  });

  it('does not hold back an action of the same partition', async () => {
    const { app, actionId } = await startAppWithConflict();
    expect(findServerRecord(app, actionId).status).toBe('open');
  });

  it('delivers an action that was queued behind a conflicting approval', async () => {
    const { app, reportId } = await startSupervisorAppWithReport();
    app.phone.setNetworkOnline(false);
    await sendTransition(app, reportId, 'approve');
    const actionId = await raiseActionFromReport(app, reportId);
    await sendTransition(await app.startOtherApp(DEMO_USERS.supervisor), reportId, 'approve');
    await app.setOnline(true);
    expect(app.queueItems).toMatchObject([{ last_error: { code: 'record_conflict' } }]);
    expect(findServerRecord(app, actionId).source_id).toBe(reportId);
  });

  it('does not hold back the photo of an accepted write after Send first', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    const reportId = await app.submitReport();
    app.phone.setNetworkOnline(false);
    const draftId = app.store.dispatch(startReportMediaDraft(reportId));
    await attachPhoto(app, draftId);
    await app.store.dispatch(submitReportMediaDraft(draftId));
    await sendTransition(app, reportId, 'approve');
    app.store.dispatch(sendRecordFirst(reportId));
    await sendTransition(await app.startOtherApp(DEMO_USERS.supervisor), reportId, 'approve');
    await app.setOnline(true);
    expect(findServerRecord(app, reportId).media).toMatchObject([{ upload_state: 'uploaded' }]);
  });
});

it('delivers an action without its link after its new report is discarded', async () => {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor, isOnline: false });
  const reportId = await app.submitReport();
  const actionId = await raiseActionFromReport(app, reportId);
  await app.store.dispatch(discardRecordItems(reportId));
  await app.setOnline(true);
  expect(findServerRecord(app, actionId)).toMatchObject({ source_type: 'none', source_id: null });
});
