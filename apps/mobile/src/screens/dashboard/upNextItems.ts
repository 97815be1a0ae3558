import { createSelector } from '@reduxjs/toolkit';
import { isReviewer, type TableRecord } from '@toeboard/shared';
import {
  selectActionsToReassign,
  selectActionsToVerify,
  selectAssignments,
  selectDrafts,
  selectFailedRecordIds,
  selectHasModule,
  selectMyOpenActions,
  selectMyRejectedReports,
  selectReportsToClose,
  selectReportsToReview,
  selectUnactionedFailures,
  selectUser,
  type ListedDraft,
  type RootState,
} from '../../store';

type StatusReason =
  'rejected' | 'reopened' | 'to_reassign' | 'to_review' | 'to_verify' | 'to_close';

export type RecordItem = { recordId: string; tableRecord: TableRecord } & (
  | { reason: StatusReason }
  | { reason: 'due'; dueDate: string }
  | { reason: 'unactioned_failure'; itemCount: number }
);

export type UpNextItem =
  | RecordItem
  | { reason: 'failed_sync'; recordId: string }
  | { reason: 'draft'; recordId: string; draft: ListedDraft };

type DueItem = Extract<UpNextItem, { reason: 'due' }>;

function createStatusItems(reason: StatusReason, records: TableRecord[]): UpNextItem[] {
  return records.map((tableRecord) => ({ reason, recordId: tableRecord.record.id, tableRecord }));
}

function createDueItem(tableRecord: TableRecord, dueDate: string): DueItem {
  return { reason: 'due', recordId: tableRecord.record.id, tableRecord, dueDate };
}

/** Work that the user considers done, but that did not arrive or was sent back. */
const selectReturnedItems = createSelector(
  [selectFailedRecordIds, selectMyRejectedReports, selectMyOpenActions],
  (failedRecordIds, rejectedReports, actions): UpNextItem[] => [
    ...failedRecordIds.map((recordId) => ({ reason: 'failed_sync' as const, recordId })),
    ...createStatusItems('rejected', rejectedReports),
    ...createStatusItems(
      'reopened',
      actions.filter(({ record }) => record.status === 'reopened'),
    ),
  ],
);

const selectDraftItems = createSelector([selectDrafts], (drafts): UpNextItem[] =>
  [
    ...drafts.filter((draft) => draft.kind === 'inspection_run'),
    ...drafts.filter((draft) => draft.kind !== 'inspection_run'),
  ].map((draft) => ({ reason: 'draft', recordId: draft.record_id, draft })),
);

const selectDueItems = createSelector(
  [selectAssignments, (_state: RootState, today: string) => today],
  (assignments, today) =>
    assignments
      .map(({ tableRecord, dueDate }) => createDueItem(tableRecord, dueDate ?? today))
      .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate)),
);

function selectCanActOnFailures(state: RootState): boolean {
  const hasModules = selectHasModule(state, 'inspections') && selectHasModule(state, 'actions');
  return hasModules && isReviewer(selectUser(state).role);
}

const selectFailureItems = createSelector(
  [selectUnactionedFailures, selectCanActOnFailures],
  (failures, canActOnFailures): UpNextItem[] =>
    (canActOnFailures ? failures : []).map(({ inspection, itemCount }) => ({
      reason: 'unactioned_failure',
      recordId: inspection.id,
      tableRecord: { table: 'inspections', record: inspection },
      itemCount,
    })),
);

const selectDecisionItems = createSelector(
  [selectActionsToReassign, selectReportsToReview, selectActionsToVerify, selectReportsToClose],
  (actionsToReassign, reportsToReview, actionsToVerify, reportsToClose) => [
    ...createStatusItems('to_reassign', actionsToReassign),
    ...createStatusItems('to_review', reportsToReview),
    ...createStatusItems('to_verify', actionsToVerify),
    ...createStatusItems('to_close', reportsToClose),
  ],
);

const selectIncidentItems = createSelector([selectReportsToReview], (reports) =>
  createStatusItems(
    'to_review',
    reports.filter(({ record }) => record.type === 'incident'),
  ),
);

function keepFirstItemPerRecord(items: UpNextItem[]): UpNextItem[] {
  const itemsByRecordId = new Map<string, UpNextItem>();
  for (const item of items) {
    if (!itemsByRecordId.has(item.recordId)) itemsByRecordId.set(item.recordId, item);
  }
  return [...itemsByRecordId.values()];
}

/** Everything that needs the user, most urgent first. */
export const selectUpNextItems = createSelector(
  [
    selectReturnedItems,
    selectIncidentItems,
    selectDraftItems,
    selectDueItems,
    selectFailureItems,
    selectDecisionItems,
    (_state: RootState, today: string) => today,
  ],
  (returnedItems, incidentItems, draftItems, dueItems, failureItems, decisionItems, today) =>
    keepFirstItemPerRecord([
      ...returnedItems,
      ...incidentItems,
      ...draftItems,
      ...dueItems.filter(({ dueDate }) => dueDate <= today),
      ...failureItems,
      ...decisionItems,
      ...dueItems.filter(({ dueDate }) => dueDate > today),
    ]),
);
