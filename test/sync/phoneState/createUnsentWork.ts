import * as app from '../../../apps/mobile/src/store';
import type { SampleWork } from './SampleWork';

export async function createEveryDraftKind(work: SampleWork): Promise<void> {
  const { dispatch } = work;
  const reportDraftId = await work.attachMedia(dispatch(app.startReportDraft('near_miss')));
  dispatch(
    app.updateReportDraft(reportDraftId, {
      title: 'Half typed',
      answers: { height_m: '1,' },
      location: { lat: 53.48, lng: -2.24, accuracy_m: 12 },
      severity: { likelihood: 2, consequence: 3 },
    }),
  );
  await work.startReportEdit(await work.submitReport('Being corrected'));
  const reportId = await work.submitReport('Getting a photo');
  await work.attachMedia(dispatch(app.startReportMediaDraft(reportId)));
  await work.startCompletion(await work.raiseAction('supervisor'));
  work.startAction('worker');
  await work.answerRun(await work.startScheduledRun());
}

/** `reportId` is a synced report of the user's own. */
export async function queueReportWork(work: SampleWork, reportId: string): Promise<void> {
  const { dispatch } = work;
  await work.submitReport('Coupler fell', ['photo', 'video']);
  const editDraftId = await work.startReportEdit(reportId);
  await dispatch(app.resubmitReportDraft(editDraftId, app.selectReport(work.state, reportId)!));
  const mediaDraftId = await work.attachMedia(dispatch(app.startReportMediaDraft(reportId)));
  await dispatch(app.submitReportMediaDraft(mediaDraftId));
  const fields = { likelihood: 3, consequence: 2 };
  await dispatch(app.enqueueUpdate({ table: 'reports', id: reportId, fields }));
  await work.sendTransition(reportId, 'approve');
  const source = {
    sourceType: 'report',
    sourceId: reportId,
    siteId: work.runTarget.site_id,
  } as const;
  await work.sendTransition(await work.raiseAction('worker', source), 'close', 'Raised twice');
  await work.sendTransition(reportId, 'close');
}

export async function queueActionWork(work: SampleWork): Promise<void> {
  const id = await work.raiseAction('supervisor');
  await work.dispatch(app.submitActionCompletion(await work.startCompletion(id)));
  await work.sendTransition(id, 'reopen', 'Still loose');
  const fields = { due_date: '2027-04-01' };
  await work.dispatch(app.enqueueUpdate({ table: 'corrective_actions', id, fields }));
}

export async function queueInspectionWork(work: SampleWork): Promise<void> {
  const { dispatch, runTarget } = work;
  const scheduledRunId = await work.startScheduledRun();
  const sourceId = await work.answerRun(scheduledRunId);
  await work.raiseAction('worker', {
    sourceType: 'inspection_answer',
    sourceId,
    siteId: runTarget.site_id,
  });
  await dispatch(app.finishInspectionRun(scheduledRunId));

  const adHocRunId = dispatch(app.startAdHocRun(runTarget));
  await work.answerRun(adHocRunId);
  await dispatch(app.finishInspectionRun(adHocRunId));

  const id = await work.scheduleInspection();
  const fields = { assignee_id: work.getUserId('worker') };
  await dispatch(app.enqueueUpdate({ table: 'inspections', id, fields }));
  await work.sendTransition(id, 'cancel', 'Scaffold removed');
}
