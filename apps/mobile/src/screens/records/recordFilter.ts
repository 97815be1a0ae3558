import { matchesSearchPattern, parseSearchPattern, type TenantConfig } from '@toeboard/shared';
import type { RecordKind } from '../../store';
import type { FilterableRow, RecordStatus } from './recordRows';

/** A null value matches every row. */
export interface RecordFilter {
  scope: 'mine' | 'everyone';
  kind: RecordKind | null;
  status: RecordStatus | null;
  isOverdueOnly: boolean;
  ownerId: string | null;
  severityLabel: string | null;
  searchText: string;
}

export const DEFAULT_FILTER: RecordFilter = {
  scope: 'mine',
  kind: null,
  status: null,
  isOverdueOnly: false,
  ownerId: null,
  severityLabel: null,
  searchText: '',
};

/** Users see Overdue as a status of actions too, beside the stored one. */
function hasStatus(row: FilterableRow, status: RecordStatus): boolean {
  return status === 'overdue' ? row.isOverdue : row.status === status;
}

export function filterRecordRows<Row extends FilterableRow>(
  rows: Row[],
  filter: RecordFilter,
  config: TenantConfig | null,
): Row[] {
  const { scope, kind, status, isOverdueOnly, ownerId, severityLabel } = filter;
  const pattern = parseSearchPattern(filter.searchText, config);
  return rows.filter(
    (row) =>
      (scope === 'everyone' || row.isMine) &&
      (kind === null || row.kind === kind) &&
      (status === null || hasStatus(row, status)) &&
      (!isOverdueOnly || row.isOverdue) &&
      (ownerId === null || row.ownerId === ownerId) &&
      (severityLabel === null || row.severityLabel === severityLabel) &&
      (pattern.length === 0 || matchesSearchPattern(row.listSearchTerms(), pattern)),
  );
}
