import { assertNoFieldErrors, createApiError, parseInput, type FieldErrors } from '../errors';
import type { TenantConfig } from '../schemas/config';
import {
  inspectionInputSchema,
  type Inspection,
  type InspectionPatch,
} from '../schemas/inspection';
import type { Actor, RuleContext } from './context';
import { validateFixedFields, validateSite, validateUser } from './fieldValidation';
import { appendFieldChanges } from './history';
import { applyInspectionPatch, buildPlannedInspection, diffInspections } from './inspectionChanges';
import { findChecklist } from './templates';
import { isReviewer } from './visibility';

/** A run may be under way offline, so what it inspects, and where, cannot change. */
const FIXED_FIELDS = ['checklist_id', 'checklist_version', 'kind', 'site_id'] as const;

/** Anyone runs an ad hoc inspection themselves. Only reviewers schedule or assign one. */
function canCreateInspection(actor: Actor, { kind, assignee_id }: Inspection): boolean {
  return isReviewer(actor.role) || (kind === 'ad_hoc' && assignee_id === actor.id);
}

export function canEditInspection(actor: Actor, inspection: Inspection): boolean {
  return inspection.status === 'planned' && isReviewer(actor.role);
}

function validateInspection(inspection: Inspection, config: TenantConfig): FieldErrors {
  const { checklist_id, checklist_version, kind, scheduled_for } = inspection;
  const errors = {
    ...validateSite(inspection.site_id, config),
    ...validateUser('assignee_id', inspection.assignee_id, config),
  };
  if (!findChecklist(config, checklist_id, checklist_version)) {
    errors.checklist_id = `no checklist with id ${checklist_id} and checklist_version ${checklist_version}`;
  }
  if (kind === 'scheduled' && scheduled_for === null)
    errors.scheduled_for = 'is required when kind is scheduled';
  return errors;
}

export function createInspection(
  id: string,
  patch: InspectionPatch,
  context: RuleContext,
): Inspection {
  const { actor, config } = context;
  const inspection = buildPlannedInspection(id, parseInput(inspectionInputSchema, patch), context);
  if (!canCreateInspection(actor, inspection)) {
    throw createApiError(
      'forbidden',
      `role ${actor.role} can create only inspections with kind ad_hoc and their own assignee_id`,
    );
  }
  assertNoFieldErrors(validateInspection(inspection, config));
  return inspection;
}

export function updateInspection(
  inspection: Inspection,
  patch: InspectionPatch,
  context: RuleContext,
): Inspection {
  const { actor, config } = context;
  const patchedInspection = applyInspectionPatch(inspection, patch);
  const differences = diffInspections(inspection, patchedInspection);
  if (differences.length === 0) return inspection;

  if (!canEditInspection(actor, inspection)) {
    throw createApiError(
      'forbidden',
      `role ${actor.role} cannot edit an inspection with status ${inspection.status}`,
    );
  }
  assertNoFieldErrors(validateFixedFields(FIXED_FIELDS, inspection, patchedInspection));
  assertNoFieldErrors(validateInspection(patchedInspection, config));
  return appendFieldChanges(patchedInspection, differences, context);
}
