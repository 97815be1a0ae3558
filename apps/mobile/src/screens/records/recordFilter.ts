import {
  matchesSearchPattern,
  parseSearchPattern,
  type Period,
  type TenantConfig,
} from '@toeboard/shared';
import { getTenantTimeZone } from '../../i18n/getTenantTimeZone';
import type { RecordKind } from '../../store';
import type { ListScope } from '../filters/listScope';
import { ALL_TIME, isSamePeriod } from '../filters/periods';
import { createPeriodMatcher } from './createPeriodMatcher';
import type { RecordRow, RecordStatus } from './recordRows';
import { formatRowTerms } from './searchText';

/** A null value matches every row. */
export interface RecordFilter {
  scope: ListScope;
  kind: RecordKind | null;
  status: RecordStatus | null;
  isOverdueOnly: boolean;
  ownerId: string | null;
  severityLabel: string | null;
  siteId: string | null;
  period: Period;
  searchText: string;
}

export const DEFAULT_FILTER: RecordFilter = {
  scope: 'mine',
  kind: null,
  status: null,
  isOverdueOnly: false,
  ownerId: null,
  severityLabel: null,
  siteId: null,
  period: ALL_TIME,
  searchText: '',
};

export function hasReviewerFilters(filter: RecordFilter): boolean {
  const { isOverdueOnly, ownerId, severityLabel, siteId, period } = filter;
  return (
    isOverdueOnly ||
    [ownerId, severityLabel, siteId].some((value) => value !== null) ||
    !isSamePeriod(period, ALL_TIME)
  );
}

/** True when anything but the scope is set. */
export function hasSearchCriteria(filter: RecordFilter): boolean {
  const { kind, status, searchText } = filter;
  return kind !== null || status !== null || searchText.trim() !== '' || hasReviewerFilters(filter);
}

/** Users see Overdue as a status of actions too, beside the stored one. */
function hasStatus(row: RecordRow, status: RecordStatus): boolean {
  return status === 'overdue' ? row.isOverdue : row.status === status;
}

export function filterRecordRows(
  rows: RecordRow[],
  filter: RecordFilter,
  config: TenantConfig | null,
): RecordRow[] {
  const { scope, kind, status, isOverdueOnly, ownerId, severityLabel, siteId, period } = filter;
  const timeZone = getTenantTimeZone(config);
  const isInPeriod = createPeriodMatcher(period, timeZone);
  const pattern = parseSearchPattern(filter.searchText, config);
  return rows.filter(
    (row) =>
      (scope === 'everyone' || row.isMine) &&
      (kind === null || row.kind === kind) &&
      (status === null || hasStatus(row, status)) &&
      (!isOverdueOnly || row.isOverdue) &&
      (ownerId === null || row.ownerId === ownerId) &&
      (severityLabel === null || row.severityLabel === severityLabel) &&
      (siteId === null || row.siteId === siteId) &&
      (isSamePeriod(period, ALL_TIME) || isInPeriod(row)) &&
      (pattern.length === 0 || matchesSearchPattern(formatRowTerms(row, config), pattern)),
  );
}
