import type { CorrectiveAction } from '../schemas/correctiveAction';
import type { Inspection } from '../schemas/inspection';
import type { Report } from '../schemas/report';
import type {
  ActionTransition,
  InspectionTransition,
  ReportTransition,
} from '../schemas/transition';
import type { Actor } from './context';
import { isAwaitingApprovalBy } from './reportPermissions';
import { isReviewer } from './visibility';

export interface TransitionRule<Target extends { status: string }> {
  from: Target['status'][];
  by: (actor: Actor, record: Target) => boolean;
}

function hasReviewerRole(actor: Actor): boolean {
  return isReviewer(actor.role);
}

export function isRaiserOrReviewer(actor: Actor, action: CorrectiveAction): boolean {
  return actor.id === action.raised_by || isReviewer(actor.role);
}

/** Nobody verifies their own work, whatever their role. */
function isIndependentVerifier(actor: Actor, action: CorrectiveAction): boolean {
  if (actor.id === action.owner_id || actor.id === action.completed_by) return false;
  return isRaiserOrReviewer(actor, action);
}

export const REPORT_TRANSITIONS: Record<ReportTransition['transition'], TransitionRule<Report>> = {
  approve: { from: ['in_review'], by: isAwaitingApprovalBy },
  reject: { from: ['in_review'], by: isAwaitingApprovalBy },
  resubmit: { from: ['rejected'], by: (actor, report) => actor.id === report.author_id },
  // Also needs every linked action to be closed: see `countOpenActions`.
  close: { from: ['approved'], by: hasReviewerRole },
};

export const ACTION_TRANSITIONS: Record<
  ActionTransition['transition'],
  TransitionRule<CorrectiveAction>
> = {
  complete: { from: ['open', 'reopened'], by: (actor, action) => actor.id === action.owner_id },
  close: { from: ['open', 'reopened', 'done_pending_verification'], by: isIndependentVerifier },
  reopen: { from: ['done_pending_verification'], by: isRaiserOrReviewer },
};

export const INSPECTION_TRANSITIONS: Record<
  InspectionTransition['transition'],
  TransitionRule<Inspection>
> = {
  complete: { from: ['planned'], by: (actor, inspection) => actor.id === inspection.assignee_id },
  cancel: { from: ['planned'], by: hasReviewerRole },
};

/** For example, `canTransition(actor, report, REPORT_TRANSITIONS.approve)`. */
export function canTransition<Target extends { status: string }>(
  actor: Actor,
  record: Target,
  rule: TransitionRule<Target>,
): boolean {
  return rule.from.includes(record.status) && rule.by(actor, record);
}

/** A report can be closed only when this is zero for the actions raised from it. */
export function countOpenActions(linkedActions: Pick<CorrectiveAction, 'status'>[]): number {
  return linkedActions.filter((action) => action.status !== 'closed').length;
}

export function isCloseReasonRequired(action: CorrectiveAction): boolean {
  return action.status !== 'done_pending_verification';
}
