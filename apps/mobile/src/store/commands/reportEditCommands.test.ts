import type { MediaKind } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { startSignedInApp, type HeadlessApp } from '../../../../../test/support/runtime';
import { attachPhoto } from '../../../../../test/support/runtime/actionFlows';
import {
  enqueueTransition,
  flushDrafts,
  removeReportMedia,
  resubmitReportDraft,
  selectDrafts,
  selectReport,
  startReportEditDraft,
  startReportMediaDraft,
  submitReportMediaDraft,
  updateDraftValues,
} from '..';

const TEN_PHOTOS = Array<MediaKind>(10).fill('photo');

/** The author is offline, with an edit draft of a rejected report. */
async function startEdit(media: MediaKind[] = []) {
  const app = await startSignedInApp();
  const reportId = await app.submitReport({ media });
  const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
  await supervisorApp.patchReport(reportId, { answers: { work_stopped: true } });
  await supervisorApp.store.dispatch(
    enqueueTransition(reportId, {
      table: 'reports',
      transition: 'reject',
      reason: 'Say where.',
      status_version: 0,
    }),
  );
  await app.advanceTime(1000);
  await app.setOnline(false);
  const report = selectReport(app.state, reportId)!;
  const draftId = app.store.dispatch(startReportEditDraft(report));
  const resubmitDraft = (answers = report.answers) =>
    app.store.dispatch(
      resubmitReportDraft(draftId, { answers, status_version: report.status_version }),
    );
  return { app, report, draftId, resubmitDraft };
}

async function addPhoto(app: HeadlessApp, reportId: string) {
  const draftId = app.store.dispatch(startReportMediaDraft(reportId));
  await attachPhoto(app, draftId);
  await app.store.dispatch(submitReportMediaDraft(draftId));
}

describe('a report edit draft', () => {
  it('is not listed while it changes nothing', async () => {
    const { app, report, draftId } = await startEdit();

    app.store.dispatch(
      updateDraftValues(draftId, 'report_edit', { answers: { ...report.answers, cause: '' } }),
    );

    expect(selectDrafts(app.state)).toEqual([]);
  });

  it('is resumed after a restart', async () => {
    const { app, report, draftId } = await startEdit();
    app.store.dispatch(updateDraftValues(draftId, 'report_edit', { title: 'Loose board' }));
    await app.store.dispatch(flushDrafts());

    await app.restartApp();

    expect(app.store.dispatch(startReportEditDraft(report))).toBe(draftId);
  });

  it("counts the report's media towards the limit", async () => {
    const { app, draftId } = await startEdit(TEN_PHOTOS);

    await expect(attachPhoto(app, draftId)).rejects.toMatchObject({ code: 'media_limit_reached' });
  });
});

describe('resubmitReportDraft', () => {
  it('sends only the changed fields', async () => {
    const { app, draftId, resubmitDraft } = await startEdit(['photo']);
    app.store.dispatch(updateDraftValues(draftId, 'report_edit', { title: 'Loose board' }));

    await resubmitDraft();

    expect(app.queueItems.map(({ payload }) => payload)).toEqual([
      { title: 'Loose board' },
      expect.objectContaining({ transition: 'resubmit', status_version: 1 }),
    ]);
  });

  it('sends null for a cleared answer', async () => {
    const { app, resubmitDraft } = await startEdit();

    await resubmitDraft({});

    expect(app.queueItems[0]?.payload).toEqual({ answers: { work_stopped: null } });
  });

  it('sends no update when nothing changed', async () => {
    const { app, resubmitDraft } = await startEdit();

    await resubmitDraft();

    expect(app.queueItems).toMatchObject([{ op: 'transition' }]);
  });

  it('replaces one photo of a full report', async () => {
    const { app, report, draftId, resubmitDraft } = await startEdit(TEN_PHOTOS);
    const [removedPhoto, ...keptPhotos] = report.media;
    app.store.dispatch(removeReportMedia(draftId, removedPhoto!.id));
    await attachPhoto(app, draftId);

    await resubmitDraft();
    await app.setOnline(true);

    expect(app.backend.listReports()).toMatchObject([
      { status: 'in_review', media: [...keptPhotos, { upload_state: 'uploaded' }] },
    ]);
  });
});

describe('submitReportMediaDraft', () => {
  it('keeps the photos that two offline phones of the author added', async () => {
    const app = await startSignedInApp();
    const reportId = await app.submitReport({ media: ['photo'] });
    const otherApp = await app.startOtherApp(DEMO_USERS.worker);
    await app.setOnline(false);
    await otherApp.setOnline(false);

    await addPhoto(app, reportId);
    await addPhoto(otherApp, reportId);
    await app.setOnline(true);
    await otherApp.setOnline(true);

    expect(app.backend.listReports()[0]?.media).toMatchObject(
      Array(3).fill({ upload_state: 'uploaded' }),
    );
  });

  it('adds a photo to a report that is still queued', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const reportId = await app.submitReport();

    await addPhoto(app, reportId);
    await app.setOnline(true);

    expect(app.backend.listReports()[0]?.media).toMatchObject([{ upload_state: 'uploaded' }]);
  });
});
