import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  addDays,
  findLatestChecklist,
  isInspectionOverdue,
  type Inspection,
  type InspectionStatus,
} from '@toeboard/shared';
import dayjs from 'dayjs';
import type { RootState } from '../rootReducer';
import { compareNewestFirst, STABLE_LIST } from './lists';
import { selectActionsBySourceId, selectRecords } from './recordSelectors';
import { selectRefusedRuns } from './refusedRunSelectors';
import { selectConfig, selectUser } from './sessionSelectors';
import { getWaitStartTime } from './workSelectors';

const DUE_SOON_DAY_COUNT = 7;
const RECENT_FAILURE_DAY_COUNT = 14;
const RECENT_CANCELLATION_DAY_COUNT = 7;

export type DueGroup = 'overdue' | 'today' | 'soon' | 'later';

export interface UnactionedFailure {
  inspection: Inspection;
  /** The number of failed items that have no action. */
  itemCount: number;
}

const getLastSoonDate = lruMemoize((today: string) => addDays(today, DUE_SOON_DAY_COUNT));

export function getDueGroup(inspection: Inspection, today: string): DueGroup {
  if (isInspectionOverdue(inspection, today)) return 'overdue';
  const dueDate = inspection.scheduled_for ?? today;
  if (dueDate === today) return 'today';
  return dueDate <= getLastSoonDate(today) ? 'soon' : 'later';
}

/** The status that users see. The server stores `planned` for all three unfinished ones. */
export function getInspectionStatus(
  inspection: Inspection,
  today: string,
  hasUnfinishedRun: boolean,
): InspectionStatus {
  if (isInspectionOverdue(inspection, today)) return 'overdue';
  return inspection.status === 'planned' && hasUnfinishedRun ? 'in_progress' : inspection.status;
}

function compareDueDates(first: Inspection, second: Inspection): number {
  if (first.scheduled_for === second.scheduled_for) return first.id < second.id ? -1 : 1;
  return (first.scheduled_for ?? '') < (second.scheduled_for ?? '') ? -1 : 1;
}

function compareCompletionTimes(first: Inspection, second: Inspection): number {
  if (first.completed_at === second.completed_at) return compareNewestFirst(first, second);
  return (first.completed_at ?? '') < (second.completed_at ?? '') ? 1 : -1;
}

export const selectInspections = createSelector(
  [selectRecords],
  (records) =>
    records
      .filter((tableRecord) => tableRecord.table === 'inspections')
      .map(({ record }) => record),
  STABLE_LIST,
);

/** Everyone's inspections that are still to be run, earliest due date first. */
export const selectPlannedInspections = createSelector(
  [selectInspections, selectRefusedRuns],
  (inspections, refusedRuns) =>
    inspections
      .filter(({ status }) => status === 'planned')
      .filter(({ id }) => !refusedRuns.some(({ result }) => result.id === id))
      .sort(compareDueDates),
);

/** Most recently completed first. */
export const selectCompletedInspections = createSelector([selectInspections], (inspections) =>
  inspections.filter(({ status }) => status === 'completed').sort(compareCompletionTimes),
);

/** The inspections cancelled in the last 7 days, most recent first. */
export const selectRecentlyCancelledInspections = createSelector(
  [selectInspections, (_state: RootState, today: string) => today],
  (inspections, today) => {
    const cutoff = dayjs(today).subtract(RECENT_CANCELLATION_DAY_COUNT, 'day').toISOString();
    // `cancelled` is final, so `updated_at` is the time of the cancellation.
    return inspections
      .filter(({ status, updated_at }) => status === 'cancelled' && updated_at >= cutoff)
      .sort((first, second) => Date.parse(second.updated_at) - Date.parse(first.updated_at));
  },
);

/** The latest version of each checklist that can be scheduled or run ad hoc. */
export const selectActiveChecklists = createSelector(
  [selectConfig],
  (config) =>
    config?.checklists.filter(
      (checklist) => checklist.active && checklist === findLatestChecklist(config, checklist.id),
    ) ?? [],
);

/** The user's inspections that are overdue or due within 7 days of `today`. */
export const selectDueInspections = createSelector(
  [selectPlannedInspections, selectUser, (_state: RootState, today: string) => today],
  (inspections, user, today) =>
    inspections.filter(
      (inspection) =>
        inspection.assignee_id === user.id && getDueGroup(inspection, today) !== 'later',
    ),
);

/**
 * The inspections received in the last 14 days with a failed item that has no action. `completed_at`
 * would hide a run that synced late, or one from a phone whose clock is behind.
 */
export const selectUnactionedFailures = createSelector(
  [selectInspections, selectActionsBySourceId, (_state: RootState, today: string) => today],
  (inspections, actionsBySourceId, today): UnactionedFailure[] => {
    const cutoff = dayjs(today).subtract(RECENT_FAILURE_DAY_COUNT, 'day').toISOString();
    return inspections
      .filter((inspection) => getWaitStartTime(inspection) >= cutoff)
      .map((inspection) => ({
        inspection,
        itemCount: inspection.answers.filter(
          ({ id, result }) => result === 'fail' && !actionsBySourceId.has(id),
        ).length,
      }))
      .filter(({ itemCount }) => itemCount > 0)
      .sort((first, second) => compareNewestFirst(first.inspection, second.inspection));
  },
);
