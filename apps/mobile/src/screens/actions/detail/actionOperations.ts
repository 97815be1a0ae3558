import {
  ACTION_TRANSITIONS,
  canEditAction,
  canTransition,
  isCloseReasonRequired,
  type Actor,
  type CorrectiveAction,
} from '@toeboard/shared';

/** `verify` and `close` are the same transition, for work that is and is not marked done. */
export type ActionOperation = 'close' | 'edit' | 'reopen' | 'verify' | 'complete';

/** What `actor` may do to `action`, with the main operation last. */
export function listActionOperations(actor: Actor, action: CorrectiveAction): ActionOperation[] {
  const canClose = canTransition(actor, action, ACTION_TRANSITIONS.close);
  const operations: (ActionOperation | false)[] = [
    canClose && isCloseReasonRequired(action) && 'close',
    canEditAction(actor, action) && 'edit',
    canTransition(actor, action, ACTION_TRANSITIONS.reopen) && 'reopen',
    canClose && !isCloseReasonRequired(action) && 'verify',
    canTransition(actor, action, ACTION_TRANSITIONS.complete) && 'complete',
  ];
  return operations.filter((operation) => operation !== false);
}
