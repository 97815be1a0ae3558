import { createSelector } from '@reduxjs/toolkit';
import { ACTION_TRANSITIONS, canTransition, type TableRecord } from '@toeboard/shared';
import type { RootState } from '../rootReducer';
import { selectPlannedInspections } from './inspectionSelectors';
import { selectHasModule, selectUser } from './sessionSelectors';
import { selectMyOpenActions } from './workSelectors';

export interface Assignment {
  tableRecord: TableRecord;
  /** Null for an ad hoc inspection. */
  dueDate: string | null;
}

/** The actions and inspections that the user still has to carry out. */
export const selectAssignments = createSelector(
  [
    selectMyOpenActions,
    selectPlannedInspections,
    selectUser,
    (state: RootState) => selectHasModule(state, 'inspections'),
  ],
  (actions, inspections, user, hasInspectionsModule): Assignment[] => [
    ...actions
      .filter(({ record }) => canTransition(user, record, ACTION_TRANSITIONS.complete))
      .map((tableRecord) => ({ tableRecord, dueDate: tableRecord.record.due_date })),
    ...inspections
      .filter((record) => hasInspectionsModule && record.assignee_id === user.id)
      .map((record) => ({
        tableRecord: { table: 'inspections' as const, record },
        dueDate: record.scheduled_for,
      })),
  ],
);
