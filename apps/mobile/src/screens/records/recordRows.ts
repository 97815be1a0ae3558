import { createSelector } from '@reduxjs/toolkit';
import type { Report, ReportStatus, ReportType } from '@toeboard/shared';
import { selectReportDrafts, selectOwnRecords, type ReportDraft } from '../../store';

interface FilterValues {
  kind: ReportType;
  status: ReportStatus;
}

/** Null matches every value. */
export type RecordFilter = { [Name in keyof FilterValues]: FilterValues[Name] | null };

export const EMPTY_FILTER: RecordFilter = { kind: null, status: null };

type RowContent = { type: 'draft'; draft: ReportDraft } | { type: 'report'; report: Report };

export type RecordRow = { id: string } & FilterValues & RowContent;

/** A draft and its report have the same id, and both exist for a moment during a submit. */
function createDraftRow(draft: ReportDraft): RecordRow {
  return { type: 'draft', id: `draft/${draft.id}`, kind: draft.type, status: 'draft', draft };
}

function createReportRow(report: Report): RecordRow {
  return { type: 'report', id: report.id, kind: report.type, status: report.status, report };
}

/** The user's drafts, then their reports, each newest first. */
export const selectMyRecordRows = createSelector(
  [selectReportDrafts, selectOwnRecords],
  (drafts, records) => [
    ...drafts.map(createDraftRow),
    ...records
      .filter((tableRecord) => tableRecord.table === 'reports')
      .map(({ record }) => createReportRow(record)),
  ],
);

export function filterRecordRows(rows: RecordRow[], { kind, status }: RecordFilter): RecordRow[] {
  return rows.filter(
    (row) => (kind === null || row.kind === kind) && (status === null || row.status === status),
  );
}
