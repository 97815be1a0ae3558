import {
  flushDrafts,
  selectConfig,
  startReportDraft,
  submitReportDraft,
  updateReportDraft,
} from '../../../apps/mobile/src/store';
import { buildReportInput } from '../builders/records';
import type { RenderedApp } from './renderApp';

/** Stores a near-miss draft without opening the form, and returns its id. */
export async function createDraft(app: RenderedApp, title: string) {
  const draftId = await app.dispatch(startReportDraft('near_miss'));
  await app.dispatch(updateReportDraft(draftId, { title }));
  await app.dispatch(flushDrafts());
  return draftId;
}

/** Submits a near miss without opening the form, and returns its id. */
export async function enqueueReport(app: RenderedApp, title: string) {
  const draftId = await createDraft(app, title);
  const config = selectConfig(app.getStore().getState())!;
  await app.dispatch(submitReportDraft(draftId, buildReportInput(config, { title })));
  await app.waitForSync();
  return draftId;
}
