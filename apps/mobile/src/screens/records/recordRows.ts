import { createSelector } from '@reduxjs/toolkit';
import {
  getOwnerId,
  getParticipantIds,
  getRecordTime,
  isRecordOverdue,
  type TableRecord,
} from '@toeboard/shared';
import {
  findDraftKind,
  getInspectionStatus,
  getRecordKind,
  selectDrafts,
  selectListedRecords,
  selectRecordsById,
  selectUnfinishedRuns,
  selectUser,
  type ListedDraft,
  type RecordKind,
  type RootState,
} from '../../store';
import { sortRecords } from './sortRecords';

export type RecordStatus = TableRecord['record']['status'];

/** What the filters read from a row. */
interface FilterableRow {
  kind: RecordKind | undefined;
  status: RecordStatus;
  isMine: boolean;
  isOverdue: boolean;
  ownerId: string;
  severityLabel: string | null;
  siteId: string | null;
  /** The timestamp or date that decides which period the row is in. */
  time: string;
  /** The record that a draft changes. */
  target?: TableRecord;
}

export type RowContent =
  { type: 'draft'; draft: ListedDraft } | { type: TableRecord['table']; tableRecord: TableRecord };

export type RecordRow = { id: string } & FilterableRow & RowContent;

function findDraftSiteId(draft: ListedDraft, target: TableRecord | undefined): string | null {
  const fields = 'values' in draft ? draft.values : draft;
  return ('site_id' in fields ? fields.site_id : target?.record.site_id) ?? null;
}

function selectToday(_state: RootState, today: string): string {
  return today;
}

const selectDraftRows = createSelector(
  [selectDrafts, selectRecordsById, selectUser, selectToday],
  (drafts, recordsById, user, today) =>
    drafts.map((draft): RecordRow => {
      const target = recordsById.get(draft.record_id);
      return {
        // A draft and its new record have the same id, and both exist for a moment during a submit.
        id: `draft/${draft.id}`,
        type: 'draft',
        draft,
        kind: findDraftKind(draft, target),
        status: draft.kind === 'inspection_run' ? 'in_progress' : 'draft',
        isMine: true,
        isOverdue:
          draft.kind === 'inspection_run' && target !== undefined && isRecordOverdue(target, today),
        ownerId: user.id,
        severityLabel: null,
        siteId: findDraftSiteId(draft, target),
        time: draft.updated_at,
        target,
      };
    }),
);

const selectSubmittedRows = createSelector(
  [selectListedRecords, selectUser, selectToday],
  (records, user, today) =>
    sortRecords(records, today).map((tableRecord): RecordRow => {
      const { table, record } = tableRecord;
      return {
        id: record.id,
        type: table,
        tableRecord,
        kind: getRecordKind(tableRecord),
        status: table === 'inspections' ? getInspectionStatus(record, today, false) : record.status,
        isMine: getParticipantIds(tableRecord).includes(user.id),
        isOverdue: isRecordOverdue(tableRecord, today),
        ownerId: getOwnerId(tableRecord),
        severityLabel: table === 'reports' ? record.severity_label : null,
        siteId: record.site_id,
        time: getRecordTime(tableRecord),
      };
    }),
);

/** Drafts, then records. An unfinished run replaces its planned inspection. */
export const selectRecordRows = createSelector(
  [selectDraftRows, selectSubmittedRows, selectUnfinishedRuns, selectRecordsById],
  (draftRows, submittedRows, runs, recordsById) => {
    const replacedIds = runs
      .map((run) => run.record_id)
      .filter((id) => recordsById.get(id)?.record.status === 'planned');
    return [...draftRows, ...submittedRows.filter((row) => !replacedIds.includes(row.id))];
  },
);
