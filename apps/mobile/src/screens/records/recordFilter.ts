import type { RecordKind } from '../../store';
import type { FilterableRow, RecordStatus } from './recordRows';
import { parseSearchWords } from './searchText';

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

function hasEveryWord(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

export function filterRecordRows<Row extends FilterableRow>(
  rows: Row[],
  filter: RecordFilter,
): Row[] {
  const { scope, kind, status, isOverdueOnly, ownerId, severityLabel } = filter;
  const words = parseSearchWords(filter.searchText);
  return rows.filter(
    (row) =>
      (scope === 'everyone' || row.isMine) &&
      (kind === null || row.kind === kind) &&
      (status === null || hasStatus(row, status)) &&
      (!isOverdueOnly || row.isOverdue) &&
      (ownerId === null || row.ownerId === ownerId) &&
      (severityLabel === null || row.severityLabel === severityLabel) &&
      (words.length === 0 || hasEveryWord(row.getSearchableText(), words)),
  );
}
