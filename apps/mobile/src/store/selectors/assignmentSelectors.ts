import { createSelector } from '@reduxjs/toolkit';
import {
  ACTION_TRANSITIONS,
  canTransition,
  hasModule,
  type Module,
  type TableRecord,
  type TenantConfig,
  type UserSummary,
} from '@toeboard/shared';
import type { RootState } from '../rootReducer';
import { selectPlannedInspections } from './inspectionSelectors';
import { selectConfig, selectHasModule, selectUser, selectUsersById } from './sessionSelectors';
import { selectMyOpenActions, selectOpenActions } from './workSelectors';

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

export function isAssignable(
  user: UserSummary,
  module: Module,
  config: TenantConfig | null,
): boolean {
  return user.active && config !== null && hasModule(config.tenant, user.role, module);
}

/** The unfinished actions whose owner is disabled or lacks the module, so that nobody can do them. */
export const selectActionsToReassign = createSelector(
  [selectOpenActions, selectUsersById, selectConfig],
  (actions, usersById, config) =>
    actions
      .filter(({ record }) => record.status !== 'done_pending_verification')
      .filter(({ record }) => {
        const owner = usersById.get(record.owner_id);
        return owner !== undefined && !isAssignable(owner, 'actions', config);
      }),
);
