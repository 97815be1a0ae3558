import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../../../test/support/durations';
import {
  createDeferred,
  flushPromises,
  startSignedInApp,
} from '../../../../../test/support/runtime';
import {
  discardRecordItems,
  editReportAsDraft,
  retryRecordItems,
  selectCanEditReportAsDraft,
  selectReport,
} from '..';

function delayNextCall(app, methodName) {
  const request = createDeferred();
  app.backend.injectFault(methodName, { type: 'delay', until: request.promise });
  return request;
}

describe('Discard during a write', () => {
  async function discardReportInFlight() {
    const app = await startSignedInApp();
    const request = delayNextCall(app, 'upsertRecord');
    const reportId = await app.submitReport({ title: 'Discarded' });
    await app.store.dispatch(discardRecordItems(reportId));
    return { app, reportId, request };
  }

  it('shows the report if the server accepts it', async () => {
    const { app, reportId, request } = await discardReportInFlight();
    request.resolve();
    await flushPromises();
    expect(selectReport(app.state, reportId)?.status).toBe('in_review');
  });

  it('neither retries it nor holds the queue if it fails', async () => {
    const { app, request } = await discardReportInFlight();
    app.backend.setReachable(false);
    request.resolve();
    await flushPromises();
    app.backend.setReachable(true);
    await app.submitReport({ title: 'Next' });
    const titlesBeforeBackOff = app.listServerTitles();
    await app.advanceTime(HOUR_MS);
    expect([titlesBeforeBackOff, app.listServerTitles()]).toEqual([['Next'], ['Next']]);
  });
});

describe('Edit as draft', () => {
  it('is not offered while a retry of the report is in flight', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    const reportId = await app.submitReport();
    delayNextCall(app, 'upsertRecord');
    app.store.dispatch(retryRecordItems(reportId));
    await flushPromises();
    expect(selectCanEditReportAsDraft(app.state, reportId)).toBe(false);
  });

  it('keeps a photo whose upload it interrupts', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('uploadMedia', { type: 'status', status: 400 });
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    const reportId = await app.submitReport({ media: ['photo'] });
    delayNextCall(app, 'uploadMedia');
    app.phone.durableStore.injectDelay('multiSet', flushPromises());

    const edit = app.store.dispatch(editReportAsDraft(reportId));
    app.store.dispatch(retryRecordItems(reportId));
    await edit;
    await app.submitDraft(reportId, 'Corrected');
    await flushPromises();

    expect(app.backend.listReports()).toMatchObject([
      { title: 'Corrected', media: [{ upload_state: 'uploaded' }] },
    ]);
  });
});
