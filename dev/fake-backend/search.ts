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
  formatRecordTerms,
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
  return (min === undefined || value >= min) && (max === undefined || value <= max);
}

function matchesFields(
  tableRecord: TableRecord,
  filter: SearchFilter,
  context: RuleContext,
): boolean {
  const timeZone = context.config.tenant.time_zone;
  const report = tableRecord.table === 'reports' ? tableRecord.record : undefined;
  const isOverdue = isRecordOverdue(tableRecord, getDateInTimeZone(context.now, timeZone));
  const status =
    tableRecord.table === 'inspections' && isOverdue ? 'overdue' : tableRecord.record.status;
  return (
    (filter.status === 'overdue' ? isOverdue : isUnsetOrEqual(filter.status, status)) &&
    isUnsetOrEqual(filter.type, report?.type) &&
    isUnsetOrEqual(filter.site_id, tableRecord.record.site_id) &&
    isUnsetOrEqual(filter.owner_id, getOwnerId(tableRecord)) &&
    isUnsetOrEqual(filter.is_mine, getParticipantIds(tableRecord).includes(context.actor.id)) &&
    isUnsetOrEqual(filter.is_overdue, isOverdue) &&
    isUnsetOrEqual(filter.severity_label, report?.severity_label) &&
    isInRange(report?.risk_score ?? null, filter.min_risk_score, filter.max_risk_score) &&
    isInRange(getRecordDate(tableRecord, timeZone), filter.start_date, filter.end_date)
  );
}

function areLinked(first: TableRecord, second: TableRecord | undefined): boolean {
  if (first.record.tenant_id !== second?.record.tenant_id) return false;
  return isRaisedFrom(first, second) || isRaisedFrom(second, first);
}

function getSortKey(tableRecord: TableRecord): string {
  return `${new Date(getRecordTime(tableRecord)).toISOString()}/${tableRecord.record.id}`;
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
  const linkedRecord = allRecords.find(({ record }) => record.id === filter.linked_record_id);
  return allRecords
    .filter((tableRecord) => canViewRecord(context.actor, context.config.tenant, tableRecord))
    .filter((tableRecord) => !filter.linked_record_id || areLinked(tableRecord, linkedRecord))
    .filter(
      (tableRecord) => tableRecord.table === table && matchesFields(tableRecord, filter, context),
    )
    .filter((tableRecord) => matchesSearchPattern(formatRecordTerms(tableRecord), pattern))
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
  const tableRecords = filterRecords(allRecords, table, filter, context).filter(
    (tableRecord) => cursor === undefined || getSortKey(tableRecord) <= cursor,
  );
  const nextRecord = tableRecords[SEARCH_PAGE_SIZE];
  return {
    records: tableRecords.slice(0, SEARCH_PAGE_SIZE),
    next_cursor: nextRecord ? getSortKey(nextRecord) : null,
  };
}
