import type { CorrectiveAction } from '../schemas/correctiveAction';
import type { Inspection } from '../schemas/inspection';
import type { RecordBase } from '../schemas/recordBase';
import type { TableRecord } from '../schemas/records';
import type { Report } from '../schemas/report';
import type {
  ActionTransition,
  InspectionCancellation,
  InspectionCompletion,
  RecordTransition,
  ReportTransition,
} from '../schemas/transition';
import { addCompletionMedia } from './actionChanges';
import type { ChangeContext, HistoryContext } from './context';
import { appendStatusEvent, getNextUpdatedAt } from './history';
import { addMedia } from './media';
import { startReview } from './reportChanges';

// These functions validate nothing, so the phone can use them to show a queued transition.

function transitionReport(
  report: Report,
  request: ReportTransition,
  context: ChangeContext,
): Report {
  switch (request.transition) {
    case 'approve': {
      const nextStep = report.approval_step + 1;
      const status = nextStep < report.approval_chain.length ? 'in_review' : 'approved';
      return { ...report, status, approval_step: nextStep };
    }
    case 'reject':
      return { ...report, status: 'rejected', reject_reason: request.reason };
    case 'resubmit':
      return startReview(report, context.config);
    case 'close':
      return { ...report, status: 'closed' };
  }
}

function transitionAction(
  action: CorrectiveAction,
  request: ActionTransition,
  { actor, now }: ChangeContext,
): CorrectiveAction {
  switch (request.transition) {
    case 'complete':
      return {
        ...action,
        status: 'done_pending_verification',
        completion_note: request.completion_note,
        completed_by: actor.id,
        media: addCompletionMedia(action, request.media ?? [], actor),
      };
    case 'close':
      return { ...action, status: 'closed', closed_at: request.transitioned_at ?? now };
    case 'reopen':
      return { ...action, status: 'reopened' };
  }
}

function completeInspection(
  inspection: Inspection,
  request: InspectionCompletion,
  { actor, now }: ChangeContext,
): Inspection {
  return {
    ...inspection,
    status: 'completed',
    completed_at: request.transitioned_at ?? now,
    checklist_version: request.checklist_version,
    answers: request.answers.map(({ id, item_id, result, note }) => ({
      id,
      inspection_id: inspection.id,
      item_id,
      result,
      note: note || null,
    })),
    media: request.answers.flatMap(({ id, media = [] }) =>
      addMedia([], media, {
        parent_type: 'inspection_answer',
        parent_id: id,
        uploader_id: actor.id,
      }),
    ),
  };
}

/** What the user wrote. A completion note goes into the history too, so a second one replaces nothing. */
function getTransitionNote(request: RecordTransition): string | null {
  if ('completion_note' in request) return request.completion_note;
  return ('reason' in request && request.reason) || null;
}

/** Gives `after` its next `status_version`, and the status event of `request`. */
function appendTransition<Target extends RecordBase & { status: string }>(
  before: Target,
  after: Target,
  request: RecordTransition,
  context: HistoryContext,
): Target {
  const details = {
    record_type: request.table,
    transition: request.transition,
    from_status: before.status,
    reason: getTransitionNote(request),
    at: request.transitioned_at ?? context.now,
  };
  return {
    ...appendStatusEvent(after, details, context),
    status_version: before.status_version + 1,
    updated_at: getNextUpdatedAt(before.updated_at, context.now),
  };
}

/** The one transition that the server also makes on its own, when a schedule changes. */
export function applyInspectionCancellation(
  inspection: Inspection,
  request: InspectionCancellation,
  context: HistoryContext,
): Inspection {
  const cancelled_at = request.transitioned_at ?? context.now;
  const next: Inspection = { ...inspection, status: 'cancelled', cancelled_at };
  return appendTransition(inspection, next, request, context);
}

/** Returns the record after `request`, with its next `status_version` and a status event. */
export function applyTransition(
  current: TableRecord,
  request: RecordTransition,
  context: ChangeContext,
): TableRecord {
  const { table, record } = current;
  if (table === 'reports' && request.table === table) {
    const next = transitionReport(record, request, context);
    return { table, record: appendTransition(record, next, request, context) };
  }
  if (table === 'corrective_actions' && request.table === table) {
    const next = transitionAction(record, request, context);
    return { table, record: appendTransition(record, next, request, context) };
  }
  if (table === 'inspections' && request.table === table) {
    if (request.transition === 'cancel') {
      return { table, record: applyInspectionCancellation(record, request, context) };
    }
    const next = completeInspection(record, request, context);
    return { table, record: appendTransition(record, next, request, context) };
  }
  return current;
}
