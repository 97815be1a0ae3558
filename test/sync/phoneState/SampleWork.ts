import { setImmediate } from 'node:timers/promises';
import type { MediaKind, RecordTransition, Role } from '@toeboard/shared';
import * as app from '../../../apps/mobile/src/store';
import type { FakePhone } from '../../../dev/fakes/runtime';
import { buildMediaBytes, buildReportInput, generateId } from '../../support/builders';

const MEDIA_SIZE_BYTES = 48;
const DUE_DATE = '2027-03-15';

/** A supervisor's steps on one phone, each through the store's own commands. */
export class SampleWork {
  readonly dispatch: app.AppDispatch;

  constructor(
    private readonly store: app.AppStore,
    private readonly phone: FakePhone,
  ) {
    this.dispatch = store.dispatch;
  }

  get state(): app.RootState {
    return this.store.getState();
  }

  get runTarget(): { checklist_id: string; site_id: string } {
    const { checklists, sites } = app.selectConfig(this.state)!;
    return { checklist_id: checklists[0]!.id, site_id: sites[0]!.id };
  }

  getUserId(role: Role): string {
    return app.selectConfig(this.state)!.users.find((user) => user.role === role)!.id;
  }

  async attachMedia(draftId: string, kind: MediaKind = 'photo'): Promise<string> {
    const bytes = buildMediaBytes(kind, MEDIA_SIZE_BYTES, generateId());
    const uri = this.phone.files.createTemporaryFile(bytes);
    const durationMs = kind === 'video' ? 2_000 : null;
    await this.dispatch(app.attachDraftMedia(draftId, { uri, kind, durationMs }));
    return draftId;
  }

  async submitReport(title: string, mediaKinds: MediaKind[] = []): Promise<string> {
    const reportId = this.dispatch(app.startReportDraft('near_miss'));
    for (const kind of mediaKinds) await this.attachMedia(reportId, kind);
    const details = { title, lat: 53.48, lng: -2.24, answers: { height_m: 1.5 } };
    const fields = buildReportInput(app.selectConfig(this.state)!, details);
    await this.dispatch(app.submitReportDraft(reportId, fields));
    await setImmediate();
    return reportId;
  }

  async sendTransition(recordId: string, transition: string, reason?: string): Promise<void> {
    const { table, record } = app.selectRecord(this.state, recordId)!;
    const request = { table, transition, reason, status_version: record.status_version };
    await this.dispatch(app.enqueueTransition(recordId, request as RecordTransition));
    await setImmediate();
  }

  async startReportEdit(reportId: string): Promise<string> {
    await this.sendTransition(reportId, 'reject', 'Name the level');
    const draftId = this.dispatch(
      app.startReportEditDraft(app.selectReport(this.state, reportId)!),
    );
    this.dispatch(app.updateDraftValues(draftId, 'report_edit', { description: 'On level 3' }));
    return this.attachMedia(draftId);
  }

  startAction(ownerRole: Role, source?: app.ActionDraftSource): string {
    const draftId = this.dispatch(app.startActionDraft(source));
    const values = {
      title: 'Fit toe board',
      owner_id: this.getUserId(ownerRole),
      due_date: DUE_DATE,
    };
    this.dispatch(app.updateDraftValues(draftId, 'new_action', values));
    return draftId;
  }

  async raiseAction(ownerRole: Role, source?: app.ActionDraftSource): Promise<string> {
    const actionId = this.startAction(ownerRole, source);
    await this.dispatch(app.submitActionDraft(actionId));
    return actionId;
  }

  startCompletion(actionId: string): Promise<string> {
    const draftId = this.dispatch(
      app.startActionCompletion(app.selectAction(this.state, actionId)!),
    );
    this.dispatch(
      app.updateDraftValues(draftId, 'action_completion', { completion_note: 'Fitted' }),
    );
    return this.attachMedia(draftId);
  }

  scheduleInspection(): Promise<string> {
    const schedule = { assignee_id: this.getUserId('supervisor'), scheduled_for: DUE_DATE };
    return this.dispatch(app.scheduleInspection({ ...this.runTarget, ...schedule }));
  }

  async startScheduledRun(): Promise<string> {
    const inspectionId = await this.scheduleInspection();
    return this.dispatch(app.startInspectionRun(app.selectInspection(this.state, inspectionId)!));
  }

  /** Fails the checklist's only item, with a note and a photo. Returns the answer's id. */
  async answerRun(runId: string): Promise<string> {
    const itemId = app.selectRunChecklist(this.state, runId)!.items[0]!.id;
    await this.dispatch(app.answerChecklistItem(runId, itemId, 'fail'));
    const answerId = app.selectRunAnswers(this.state, runId).get(itemId)!.id;
    this.dispatch(app.updateAnswerNote(answerId, 'Missing on the east side'));
    return this.attachMedia(answerId);
  }
}
