import { createSelector } from '@reduxjs/toolkit';
import {
  ACTION_TRANSITIONS,
  canTransition,
  canViewRecord,
  countOpenActions,
  getCloseOutRole,
  REPORT_TRANSITIONS,
  type RecordBase,
  type TableRecord,
} from '@toeboard/shared';
import { compareNewestFirst, sortRecordsByKey, STABLE_LIST } from './lists';
import { selectQueueItemsByRecordId } from './queueSelectors';
import { selectActionsBySourceId, selectRecords } from './recordSelectors';
import { selectConfig, selectUser } from './sessionSelectors';

// A Dashboard count and the list that it opens share one selector, so they always agree.

/** The cache can outlast the user's access to a record, as when their role loses a module. */
const selectViewableRecords = createSelector(
  [selectRecords, selectUser, selectConfig],
  (records, user, config) =>
    records.filter((tableRecord) => !config || canViewRecord(user, config.tenant, tableRecord)),
);

/** The viewable records and any with unsent work. */
export const selectListedRecords = createSelector(
  [selectRecords, selectViewableRecords, selectQueueItemsByRecordId],
  (records, viewableRecords, itemsByRecordId) => {
    if (viewableRecords.length === records.length) return records;
    const viewableIds = new Set(viewableRecords.map(({ record }) => record.id));
    return records.filter(
      ({ record }) => viewableIds.has(record.id) || itemsByRecordId.has(record.id),
    );
  },
);

const selectReports = createSelector(
  [selectViewableRecords],
  (records) => records.filter((tableRecord) => tableRecord.table === 'reports'),
  STABLE_LIST,
);

const selectActions = createSelector(
  [selectViewableRecords],
  (records) => records.filter((tableRecord) => tableRecord.table === 'corrective_actions'),
  STABLE_LIST,
);

/** The time at which the record reached its current status or approval step. */
export function getWaitStartTime({ status_events, received_at }: RecordBase): string {
  return status_events.at(-1)?.received_at ?? received_at;
}

function sortByWaitStart<Item extends TableRecord>(records: Item[]): Item[] {
  return sortRecordsByKey(records, ({ record }) => getWaitStartTime(record));
}

/** Earliest due date first. */
export const selectOpenActions = createSelector([selectActions], (actions) =>
  sortRecordsByKey(
    actions.filter(({ record }) => record.status !== 'closed'),
    ({ record }) => record.due_date,
  ),
);

export const selectMyOpenActions = createSelector(
  [selectOpenActions, selectUser],
  (actions, user) => actions.filter(({ record }) => record.owner_id === user.id),
);

export const selectMyRejectedReports = createSelector(
  [selectReports, selectUser],
  (reports, user) =>
    reports
      .filter(({ record }) => canTransition(user, record, REPORT_TRANSITIONS.resubmit))
      .sort((first, second) => compareNewestFirst(first.record, second.record)),
);

export const selectActionsToVerify = createSelector([selectActions, selectUser], (actions, user) =>
  sortByWaitStart(
    actions
      .filter(({ record }) => record.status === 'done_pending_verification')
      .filter(({ record }) => canTransition(user, record, ACTION_TRANSITIONS.close)),
  ),
);

export const selectCloseOutRole = createSelector([selectConfig, selectUser], (config, { role }) =>
  config ? getCloseOutRole(config.tenant, role) : role,
);

const selectClosableReports = createSelector(
  [selectReports, selectActionsBySourceId, selectUser, selectCloseOutRole],
  (reports, actionsBySourceId, user, closeOutRole) =>
    sortByWaitStart(
      (closeOutRole === user.role ? reports : [])
        .filter(({ record }) => canTransition(user, record, REPORT_TRANSITIONS.close))
        .filter(({ record }) => countOpenActions(actionsBySourceId.get(record.id) ?? []) === 0),
    ),
);

/** An empty approval chain approves a report unread. A severity or an action shows a review. */
const selectUnreviewedReports = createSelector(
  [selectClosableReports, selectActionsBySourceId],
  (reports, actionsBySourceId) =>
    reports.filter(
      ({ record }) =>
        record.approval_chain.length === 0 &&
        record.risk_score === null &&
        !actionsBySourceId.has(record.id),
    ),
);

export const selectReportsToReview = createSelector(
  [selectReports, selectUnreviewedReports, selectUser],
  (reports, unreviewedReports, user) =>
    sortByWaitStart([
      ...reports.filter(({ record }) => canTransition(user, record, REPORT_TRANSITIONS.approve)),
      ...unreviewedReports,
    ]),
);

export const selectReportsToClose = createSelector(
  [selectClosableReports, selectUnreviewedReports],
  (reports, unreviewedReports) => {
    const unreviewedIds = new Set(unreviewedReports.map(({ record }) => record.id));
    return reports.filter(({ record }) => !unreviewedIds.has(record.id));
  },
);

/** Everything that awaits the user's decision, longest wait first. */
export const selectApprovals = createSelector(
  [selectReportsToReview, selectActionsToVerify, selectReportsToClose],
  (...sections) => sortByWaitStart<TableRecord>(sections.flat()),
);
