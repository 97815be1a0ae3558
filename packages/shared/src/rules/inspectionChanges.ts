import type { Inspection, InspectionInput, InspectionPatch } from '../schemas/inspection';
import type { HistoryContext } from './context';
import { appendStatusEvent, buildRecordBase, diffFields, type FieldDifference } from './history';
import { omitUndefined } from './patch';

// These functions validate nothing, so the phone can use them to show any queued change.

const SCALAR_FIELDS = [
  'checklist_id',
  'checklist_version',
  'kind',
  'site_id',
  'assignee_id',
  'scheduled_for',
] as const;

export function buildPlannedInspection(
  id: string,
  input: InspectionInput,
  context: HistoryContext,
): Inspection {
  const { created_at, scheduled_for = null, ...requiredFields } = input;
  const inspection: Inspection = {
    ...buildRecordBase(id, created_at, context),
    ...requiredFields,
    scheduled_for,
    status: 'planned',
    answers: [],
    completed_at: null,
    cancelled_at: null,
  };
  const transition = input.kind === 'scheduled' ? 'schedule' : 'start';
  return appendStatusEvent(
    inspection,
    {
      record_type: 'inspections',
      transition,
      from_status: null,
      reason: null,
      at: inspection.created_at,
    },
    context,
  );
}

export function applyInspectionPatch(inspection: Inspection, patch: InspectionPatch): Inspection {
  return { ...inspection, ...omitUndefined(patch), created_at: inspection.created_at };
}

export function diffInspections(before: Inspection, after: Inspection): FieldDifference[] {
  return diffFields(SCALAR_FIELDS, before, after);
}
