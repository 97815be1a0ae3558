import {
  assertModule,
  canViewRecord,
  createValidationError,
  getDateInTimeZone,
  getOwnerId,
  getParticipantIds,
  getRecordDate,
  getRecordTime,
  isRaisedFrom,
  isRecordOverdue,
  listRecordTerms,
  matchesSearchPattern,
  MODULE_BY_TABLE,
  parseInput,
  parseSearchPattern,
  SEARCH_PAGE_SIZE,
  searchFilterSchema,
  type RecordTable,
  type RuleContext,
  type SearchFilter,
  type SearchPage,
  type SearchQuery,
  type TableRecord,
} from '@toeboard/shared';

const SORT_KEY = /^\d{4}-\S+Z\/[0-9a-f-]{36}$/;

/** Validates the filter in the form that a query string gives it. */
function parseFilter(filter: SearchFilter): SearchFilter {
  const entries = Object.entries(filter)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return parseInput(searchFilterSchema, Object.fromEntries(entries));
}

function isUnsetOrEqual<Value>(expected: Value | undefined, actual: Value): boolean {
  return expected === undefined || expected === actual;
}

function isInRange<Value extends number | string>(
  value: Value | null,
  min?: Value,
  max?: Value,
): boolean {
  if (value === null) return min === undefined && max === undefined;
  return value >= (min ?? value) && value <= (max ?? value);
}

function matchesFields(entry: TableRecord, filter: SearchFilter, context: RuleContext): boolean {
  const timeZone = context.config.tenant.time_zone;
  const report = entry.table === 'reports' ? entry.record : undefined;
  const isOverdue = isRecordOverdue(entry, getDateInTimeZone(context.now, timeZone));
  const status = entry.table === 'inspections' && isOverdue ? 'overdue' : entry.record.status;
  return (
    (filter.status === 'overdue' ? isOverdue : isUnsetOrEqual(filter.status, status)) &&
    isUnsetOrEqual(filter.type, report?.type) &&
    isUnsetOrEqual(filter.site_id, entry.record.site_id) &&
    isUnsetOrEqual(filter.owner_id, getOwnerId(entry)) &&
    isUnsetOrEqual(filter.is_mine, getParticipantIds(entry).includes(context.actor.id)) &&
    isUnsetOrEqual(filter.is_overdue, isOverdue) &&
    isUnsetOrEqual(filter.severity_label, report?.severity_label) &&
    isInRange(report?.risk_score ?? null, filter.min_risk_score, filter.max_risk_score) &&
    isInRange(getRecordDate(entry, timeZone), filter.start_date, filter.end_date)
  );
}

function areLinked(first: TableRecord, second: TableRecord | undefined): boolean {
  if (first.record.tenant_id !== second?.record.tenant_id) return false;
  return isRaisedFrom(first, second) || isRaisedFrom(second, first);
}

function getSortKey(entry: TableRecord): string {
  return `${new Date(getRecordTime(entry)).toISOString()}/${entry.record.id}`;
}

/** The records of `table` that the caller may see and that match `input`, newest first. */
export function filterRecords(
  allRecords: TableRecord[],
  table: RecordTable,
  input: SearchFilter,
  context: RuleContext,
): TableRecord[] {
  const filter = parseFilter(input);
  assertModule(context.config.tenant, context.actor.role, MODULE_BY_TABLE[table]);
  const pattern = parseSearchPattern(filter.search_text ?? '', context.config);
  const linkedEntry = allRecords.find(({ record }) => record.id === filter.linked_record_id);
  return allRecords
    .filter((entry) => canViewRecord(context.actor, context.config.tenant, entry))
    .filter((entry) => !filter.linked_record_id || areLinked(entry, linkedEntry))
    .filter((entry) => entry.table === table && matchesFields(entry, filter, context))
    .filter((entry) => matchesSearchPattern(listRecordTerms(entry), pattern))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function searchRecords(
  allRecords: TableRecord[],
  table: RecordTable,
  { cursor, ...filter }: SearchQuery,
  context: RuleContext,
): SearchPage {
  if (cursor !== undefined && !SORT_KEY.test(cursor)) {
    throw createValidationError({ cursor: 'must be the next_cursor of an earlier response' });
  }
  const entries = filterRecords(allRecords, table, filter, context).filter(
    (entry) => cursor === undefined || getSortKey(entry) <= cursor,
  );
  const nextEntry = entries[SEARCH_PAGE_SIZE];
  return {
    records: entries.slice(0, SEARCH_PAGE_SIZE),
    next_cursor: nextEntry ? getSortKey(nextEntry) : null,
  };
}
