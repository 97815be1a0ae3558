import {
  assertNoFieldErrors,
  ConflictError,
  createApiError,
  createValidationError,
} from '../errors';
import type { CorrectiveAction } from '../schemas/correctiveAction';
import type { TableRecord } from '../schemas/records';
import type {
  ActionTransition,
  InspectionTransition,
  RecordTransition,
  ReportTransition,
} from '../schemas/transition';
import { addCompletionMedia } from './actionChanges';
import type { Actor, RuleContext } from './context';
import { validateInspectionCompletion } from './inspectionAnswers';
import { validateMediaCount } from './media';
import { assertModule, MODULE_BY_TABLE } from './modules';
import { applyTransition } from './transitionChanges';
import {
  ACTION_TRANSITIONS,
  countOpenActions,
  INSPECTION_TRANSITIONS,
  isCloseReasonRequired,
  REPORT_TRANSITIONS,
  type TransitionRule,
} from './transitionPermissions';
import { canViewRecord, createRecordNotFoundError } from './visibility';

export interface TransitionContext extends RuleContext {
  /** The actions raised from the record. Read only when a report is being closed. */
  linkedActions: Pick<CorrectiveAction, 'status'>[];
}

function assertRule<Current extends TableRecord>(
  current: Current,
  transition: string,
  rule: TransitionRule<Current['record']>,
  actor: Actor,
): void {
  const { id, status } = current.record;
  if (!rule.fromStatuses.includes(status)) {
    throw new ConflictError(`transition ${transition} is not valid from status ${status}`, current);
  }
  if (!rule.isPermitted(actor, current.record)) {
    throw createApiError(
      'forbidden',
      `user ${actor.id} with role ${actor.role} cannot ${transition} record ${id}`,
    );
  }
}

function assertReportTransition(
  current: TableRecord<'reports'>,
  { transition }: ReportTransition,
  context: TransitionContext,
): void {
  assertRule(current, transition, REPORT_TRANSITIONS[transition], context.actor);
  const openActionCount = countOpenActions(context.linkedActions);
  if (transition === 'close' && openActionCount > 0) {
    throw new ConflictError(
      `transition close needs 0 open actions, found ${openActionCount}`,
      current,
    );
  }
}

function assertActionTransition(
  current: TableRecord<'corrective_actions'>,
  request: ActionTransition,
  { actor }: RuleContext,
): void {
  assertRule(current, request.transition, ACTION_TRANSITIONS[request.transition], actor);
  const action = current.record;
  if (request.transition === 'close' && !request.reason && isCloseReasonRequired(action)) {
    throw createValidationError({ reason: `is required to close from status ${action.status}` });
  }
  if (request.transition === 'complete' && request.media) {
    assertNoFieldErrors(validateMediaCount(addCompletionMedia(action, request.media, actor)));
  }
}

function assertInspectionTransition(
  current: TableRecord<'inspections'>,
  request: InspectionTransition,
  { actor, config }: RuleContext,
): void {
  assertRule(current, request.transition, INSPECTION_TRANSITIONS[request.transition], actor);
  if (request.transition === 'complete') {
    assertNoFieldErrors(validateInspectionCompletion(current.record, request, config));
  }
}

/**
 * The whole rule for `POST /records/{id}/transition`. It checks visibility, version, status and
 * permission, in that order. Returns the record to store, or throws an `ApiError`.
 */
export function transitionRecord(
  id: string,
  current: TableRecord | undefined,
  request: RecordTransition,
  context: TransitionContext,
): TableRecord {
  const { actor, config } = context;
  assertModule(config.tenant, actor.role, MODULE_BY_TABLE[request.table]);
  if (
    !current ||
    current.table !== request.table ||
    !canViewRecord(actor, config.tenant, current)
  ) {
    throw createRecordNotFoundError(request.table, id);
  }
  const { status_version } = current.record;
  if (request.status_version !== status_version) {
    throw new ConflictError(
      `status_version is ${status_version}, received ${request.status_version}`,
      current,
    );
  }

  if (current.table === 'reports' && request.table === 'reports') {
    assertReportTransition(current, request, context);
  } else if (current.table === 'corrective_actions' && request.table === 'corrective_actions') {
    assertActionTransition(current, request, context);
  } else if (current.table === 'inspections' && request.table === 'inspections') {
    assertInspectionTransition(current, request, context);
  }
  return applyTransition(current, request, context);
}
