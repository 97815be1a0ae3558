import {
  assertCanViewInsights,
  getDateInTimeZone,
  getRecordDate,
  getWeekStart,
  hasModule,
  rankFailedItems,
  summarizeReports,
  type ActionInsights,
  type Insights,
  type InsightsQuery,
  type Inspection,
  type InspectionInsights,
  type ItemFailCount,
  type Module,
  type RecordTable,
  type ReportInsights,
  type RuleContext,
  type SearchFilter,
  type TableRecord,
  type TenantConfig,
} from '@toeboard/shared';
import { filterRecords } from './search';

interface Scope {
  config: TenantConfig;
  query: InsightsQuery;
  /** Lists the records that match the query, with `overrides` applied to it. */
  listRecords: <Table extends RecordTable>(
    table: Table,
    overrides?: SearchFilter,
  ) => TableRecord<Table>[];
}

function getReportInsights({ config, listRecords }: Scope): ReportInsights {
  return summarizeReports(
    listRecords('reports').map((tableRecord) => ({
      ...tableRecord.record,
      week_start: getWeekStart(getRecordDate(tableRecord, config.tenant.time_zone)),
      report_count: 1,
    })),
  );
}

function getActionInsights({ config, query, listRecords }: Scope): ActionInsights {
  const table = 'corrective_actions';
  const isOpen = ({ record }: TableRecord): boolean => record.status !== 'closed';
  const listEarlierActions = (filter: SearchFilter): TableRecord[] =>
    listRecords(table, { ...filter, start_date: undefined }).filter(
      (tableRecord) =>
        getRecordDate(tableRecord, config.tenant.time_zone) < (query.start_date ?? ''),
    );
  return {
    raised_count: listRecords(table).length,
    open_count: listRecords(table).filter(isOpen).length,
    overdue_count: listRecords(table, { is_overdue: true }).length,
    earlier_open_count: listEarlierActions({}).filter(isOpen).length,
    earlier_overdue_count: listEarlierActions({ is_overdue: true }).length,
  };
}

function countItemFailures(inspections: Inspection[]): ItemFailCount[] {
  const countByKey = new Map<string, ItemFailCount>();
  for (const { checklist_id, answers } of inspections) {
    for (const { item_id } of answers.filter(({ result }) => result === 'fail')) {
      const key = `${checklist_id}/${item_id}`;
      const fail_count = (countByKey.get(key)?.fail_count ?? 0) + 1;
      countByKey.set(key, { checklist_id, item_id, fail_count });
    }
  }
  return [...countByKey.values()];
}

function getInspectionInsights({ config, listRecords }: Scope): InspectionInsights {
  const completed = listRecords('inspections', { status: 'completed' });
  const scheduled = completed.filter(({ record }) => record.scheduled_for !== null);
  const onTime = scheduled.filter(
    (tableRecord) =>
      getRecordDate(tableRecord, config.tenant.time_zone) <=
      (tableRecord.record.scheduled_for ?? ''),
  );
  return {
    completed_count: completed.length,
    on_time_count: onTime.length,
    late_count: scheduled.length - onTime.length,
    overdue_count: listRecords('inspections', { is_overdue: true }).length,
    failed_items: rankFailedItems(countItemFailures(completed.map(({ record }) => record)), config),
  };
}

export function getInsights(
  allRecords: TableRecord[],
  query: InsightsQuery,
  context: RuleContext,
): Insights {
  const { actor, config, now } = context;
  assertCanViewInsights(actor.role);
  const isEnabled = (module: Module): boolean => hasModule(config.tenant, actor.role, module);
  const scope: Scope = {
    config,
    query,
    listRecords: <Table extends RecordTable>(table: Table, overrides?: SearchFilter) => {
      const filter = { ...query, ...overrides };
      return filterRecords(allRecords, table, filter, context) as TableRecord<Table>[];
    },
  };
  return {
    today: getDateInTimeZone(now, config.tenant.time_zone),
    reports: isEnabled('reports') ? getReportInsights(scope) : null,
    actions: isEnabled('actions') ? getActionInsights(scope) : null,
    inspections: isEnabled('inspections') ? getInspectionInsights(scope) : null,
  };
}
