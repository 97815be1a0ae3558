import type { MediaKind, ReportInput } from '@toeboard/shared';
import {
  attachDraftMedia,
  flushDrafts,
  selectConfig,
  startReportDraft,
  submitReportDraft,
  updateReportDraft,
} from '../../../apps/mobile/src/store';
import { buildMediaBytes, buildReportInput } from '../builders';
import type { RenderedApp } from './renderApp';

/** Stores a near-miss draft without opening the form, and returns its id. */
export async function createDraft(app: RenderedApp, title: string) {
  const draftId = await app.dispatch(startReportDraft('near_miss'));
  await app.dispatch(updateReportDraft(draftId, { title }));
  await app.dispatch(flushDrafts());
  return draftId;
}

interface ReportOptions extends Partial<ReportInput> {
  mediaKinds?: MediaKind[];
  mediaSizeBytes?: number;
}

/** Submits a report without opening the form, and returns its id. */
export async function enqueueReportWithoutWaiting(
  app: RenderedApp,
  { mediaKinds = [], mediaSizeBytes = 1024, ...overrides }: ReportOptions,
) {
  const input = buildReportInput(selectConfig(app.getStore().getState())!, overrides);
  const draftId = await app.dispatch(startReportDraft(input.type));
  for (const kind of mediaKinds) {
    const uri = app.phone.files.createTemporaryFile(buildMediaBytes(kind, mediaSizeBytes));
    await app.dispatch(attachDraftMedia(draftId, { uri, kind }));
  }
  await app.dispatch(submitReportDraft(draftId, input));
  return draftId;
}

/** Also waits until nothing more can be sent. */
export async function enqueueReport(app: RenderedApp, title: string) {
  const reportId = await enqueueReportWithoutWaiting(app, { title });
  await app.waitForSync();
  return reportId;
}
