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
  fromStatuses: Target['status'][];
  isPermitted: (actor: Actor, record: Target) => boolean;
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
  approve: { fromStatuses: ['in_review'], isPermitted: isAwaitingApprovalBy },
  reject: { fromStatuses: ['in_review'], isPermitted: isAwaitingApprovalBy },
  resubmit: {
    fromStatuses: ['rejected'],
    isPermitted: (actor, report) => actor.id === report.author_id,
  },
  // Also needs every linked action to be closed: see `countOpenActions`.
  close: { fromStatuses: ['approved'], isPermitted: hasReviewerRole },
};

export const ACTION_TRANSITIONS: Record<
  ActionTransition['transition'],
  TransitionRule<CorrectiveAction>
> = {
  complete: {
    fromStatuses: ['open', 'reopened'],
    isPermitted: (actor, action) => actor.id === action.owner_id,
  },
  close: {
    fromStatuses: ['open', 'reopened', 'done_pending_verification'],
    isPermitted: isIndependentVerifier,
  },
  reopen: { fromStatuses: ['done_pending_verification'], isPermitted: isRaiserOrReviewer },
};

export const INSPECTION_TRANSITIONS: Record<
  InspectionTransition['transition'],
  TransitionRule<Inspection>
> = {
  complete: {
    fromStatuses: ['planned'],
    isPermitted: (actor, inspection) => actor.id === inspection.assignee_id,
  },
  cancel: { fromStatuses: ['planned'], isPermitted: hasReviewerRole },
};

/** For example, `canTransition(actor, report, REPORT_TRANSITIONS.approve)`. */
export function canTransition<Target extends { status: string }>(
  actor: Actor,
  record: Target,
  rule: TransitionRule<Target>,
): boolean {
  return rule.fromStatuses.includes(record.status) && rule.isPermitted(actor, record);
}

/** A report can be closed only when this is zero for the actions raised from it. */
export function countOpenActions(linkedActions: Pick<CorrectiveAction, 'status'>[]): number {
  return linkedActions.filter((action) => action.status !== 'closed').length;
}

export function isCloseReasonRequired(action: CorrectiveAction): boolean {
  return action.status !== 'done_pending_verification';
}
