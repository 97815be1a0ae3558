import {
  appendFieldChanges,
  applyInspectionCancellation,
  buildPlannedInspection,
  diffInspections,
  type HistoryContext,
  type Inspection,
} from '@toeboard/shared';
import { isOccurrenceDate } from './recurrence';
import type { Schedule } from './scheduleRepository';

/** Users read this in the inspection's history. */
const CANCELLATION_REASON = 'No longer on the schedule';

type ScheduleTarget = Pick<
  Schedule,
  'checklist_id' | 'checklist_version' | 'site_id' | 'assignee_id'
>;

export function buildScheduledInspection(
  { checklist_id, checklist_version, site_id, assignee_id }: ScheduleTarget,
  date: string,
  context: HistoryContext,
): Inspection {
  const target = { checklist_id, checklist_version, site_id, assignee_id };
  const input = { ...target, kind: 'scheduled', scheduled_for: date } as const;
  return buildPlannedInspection(context.generateId(), input, context);
}

function isChangedByUser({ status_events, field_changes }: Inspection): boolean {
  return [...status_events, ...field_changes].some(({ actor_id }) => actor_id !== null);
}

/**
 * Makes the inspection that `schedule` created for `date` match the schedule as it is now. Returns
 * `inspection` itself when it already does, or when a user has edited, cancelled or completed it.
 */
export function reconcileInspection(
  inspection: Inspection,
  date: string,
  schedule: Schedule,
  context: HistoryContext,
): Inspection {
  if (isChangedByUser(inspection)) return inspection;

  // An inspection's checklist and site are fixed, so a change to either needs a new inspection.
  const isStillScheduled =
    schedule.is_enabled &&
    isOccurrenceDate(schedule.recurrence, date) &&
    schedule.checklist_id === inspection.checklist_id &&
    schedule.site_id === inspection.site_id;
  if (!isStillScheduled) {
    const { status_version } = inspection;
    return applyInspectionCancellation(
      inspection,
      { table: 'inspections', transition: 'cancel', status_version, reason: CANCELLATION_REASON },
      context,
    );
  }

  if (schedule.assignee_id === inspection.assignee_id) return inspection;
  const reassigned = { ...inspection, assignee_id: schedule.assignee_id };
  return appendFieldChanges(reassigned, diffInspections(inspection, reassigned), context);
}
