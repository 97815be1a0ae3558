import { expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { findServerAction, raiseAction } from '../../../../test/support/runtime/actionFlows';
import {
  discardRecordItems,
  retryRecordItems,
  selectCanEditReportAsDraft,
  selectReport,
} from '../store';

async function startAppWithRefusedReport() {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
  app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
  return { app, reportId: await app.submitReport() };
}

it('offers Edit as draft after a kill during Retry only if the server lacks the report', async () => {
  const { app, reportId } = await startAppWithRefusedReport();
  for (const store of [app.phone.durableStore, app.phone.cacheStore]) {
    store.injectDelay('multiSet', createDeferred().promise);
  }
  app.store.dispatch(retryRecordItems(reportId));
  await flushPromises();
  await app.setOnline(false);
  await app.restartApp();
  expect([selectCanEditReportAsDraft(app.state, reportId), app.listServerTitles()]).toEqual([
    true,
    [],
  ]);
});

it("keeps an action's link when the discard of its report fails", async () => {
  const { app, reportId } = await startAppWithRefusedReport();
  const siteId = selectReport(app.state, reportId).site_id;
  const actionId = await raiseAction(app, {}, { sourceType: 'report', sourceId: reportId, siteId });
  app.phone.durableStore.injectDelay('multiRemove', flushPromises());
  app.phone.durableStore.injectFailure('multiRemove', 1);
  await expect(app.store.dispatch(discardRecordItems(reportId))).rejects.toThrow();
  app.store.dispatch(retryRecordItems(reportId));
  await flushPromises();
  expect(findServerAction(app, actionId).source_id).toBe(reportId);
});
