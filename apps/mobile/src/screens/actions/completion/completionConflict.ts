import { ACTION_TRANSITIONS, type Actor, type CorrectiveAction } from '@toeboard/shared';
import {
  selectAction,
  selectDraftOfKind,
  selectHasModule,
  selectIsDraftSubmitted,
  selectUser,
  type RootState,
} from '../../../store';

type CompletionConflict = 'missing' | 'closed' | 'completed' | 'reassigned' | 'changed';

/** Why a completion that was started at `statusVersion` cannot be sent, or null if it can. */
export function findCompletionConflict(
  actor: Actor,
  action: CorrectiveAction | undefined,
  statusVersion: number,
): CompletionConflict | null {
  const rule = ACTION_TRANSITIONS.complete;
  if (!action) return 'missing';
  if (action.status === 'closed') return 'closed';
  if (!rule.isPermitted(actor, action)) return 'reassigned';
  if (!rule.fromStatuses.includes(action.status)) return 'completed';
  return action.status_version === statusVersion ? null : 'changed';
}

/** Null for a submitted draft, whose own queued transition is not a conflict. */
export function selectCompletionConflict(
  state: RootState,
  draftId: string,
): CompletionConflict | null {
  const draft = selectDraftOfKind(state, draftId, 'action_completion');
  if (!draft || selectIsDraftSubmitted(state, draftId)) return null;
  if (!selectHasModule(state, 'actions')) return 'missing';
  const action = selectAction(state, draft.record_id);
  return findCompletionConflict(selectUser(state), action, draft.status_version);
}
