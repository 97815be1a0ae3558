import { assertNoFieldErrors, createApiError, parseInput, type FieldErrors } from '../errors';
import type { TenantConfig } from '../schemas/config';
import {
  actionInputSchema,
  type ActionInput,
  type ActionPatch,
  type CorrectiveAction,
} from '../schemas/correctiveAction';
import type { TableRecord } from '../schemas/records';
import { applyActionPatch, buildRaisedAction, diffActions } from './actionChanges';
import type { Actor, RuleContext } from './context';
import { validateFixedFields, validateSite, validateUser } from './fieldValidation';
import { appendFieldChanges } from './history';
import { validateMediaCount } from './media';
import { assertModule } from './modules';
import { isRaiserOrReviewer } from './transitionPermissions';
import { isReviewer } from './visibility';

/** The report that `source_id` names, or the inspection that holds the answer that it names. */
export type ActionSource = TableRecord<'reports' | 'inspections'>;

export interface UpsertContext extends RuleContext {
  /** Read only when an action is being raised. Undefined when the source is not stored. */
  actionSource?: ActionSource;
}

const FIXED_FIELDS = ['source_type', 'source_id'] as const;

export const MODULE_BY_SOURCE_TYPE = {
  report: 'reports',
  inspection_answer: 'inspections',
} as const;

/** An answer arrives only when its run is finished, so an unknown one counts as the actor's own. */
export function canRaiseAction(
  actor: Actor,
  sourceType: ActionInput['source_type'],
  source?: ActionSource,
): boolean {
  if (isReviewer(actor.role) || sourceType === 'none') return true;
  if (sourceType === 'report') return false;
  return source?.table !== 'inspections' || source.record.assignee_id === actor.id;
}

export function canEditAction(actor: Actor, action: CorrectiveAction): boolean {
  return action.status !== 'closed' && isRaiserOrReviewer(actor, action);
}

function validateSource(
  { source_type, source_id }: CorrectiveAction,
  source?: ActionSource,
): FieldErrors {
  if (source_type === 'none')
    return source_id === null ? {} : { source_id: 'must be null when source_type is none' };
  if (source_id === null) return { source_id: `is required when source_type is ${source_type}` };
  return source_type === 'report' && !source ? { source_id: `no report with id ${source_id}` } : {};
}

function validateAction(action: CorrectiveAction, config: TenantConfig): FieldErrors {
  return {
    ...validateUser('owner_id', action.owner_id, config),
    ...validateSite(action.site_id, config),
    ...validateMediaCount(action.media),
  };
}

/** The source's status is not checked: a report can close while an action waits in a queue. */
export function createAction(
  id: string,
  patch: ActionPatch,
  context: UpsertContext,
): CorrectiveAction {
  const { actor, config, actionSource } = context;
  const input = parseInput(actionInputSchema, patch);
  if (input.source_type !== 'none') {
    assertModule(config.tenant, actor.role, MODULE_BY_SOURCE_TYPE[input.source_type]);
  }
  if (!canRaiseAction(actor, input.source_type, actionSource)) {
    throw createApiError(
      'forbidden',
      `role ${actor.role} cannot raise an action from ${input.source_type} ${input.source_id}`,
    );
  }
  const siteId = actionSource?.record.site_id ?? input.site_id;
  const action = buildRaisedAction(id, { ...input, site_id: siteId }, context);
  assertNoFieldErrors({
    ...validateSource(action, actionSource),
    ...validateAction(action, config),
  });
  return action;
}

export function updateAction(
  action: CorrectiveAction,
  patch: ActionPatch,
  context: RuleContext,
): CorrectiveAction {
  const { actor, config } = context;
  const patchedAction = applyActionPatch(action, patch, context);
  const differences = diffActions(action, patchedAction);
  if (differences.length === 0) return action;

  if (!canEditAction(actor, action)) {
    throw createApiError(
      'forbidden',
      `user ${actor.id} cannot edit action ${action.id} with status ${action.status}`,
    );
  }
  assertNoFieldErrors({
    ...validateFixedFields(FIXED_FIELDS, action, patchedAction),
    ...validateAction(patchedAction, config),
  });
  return appendFieldChanges(patchedAction, differences, context);
}
