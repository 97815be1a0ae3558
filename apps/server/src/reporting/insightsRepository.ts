import type {
  ActionInsights,
  InsightsQuery,
  InspectionInsights,
  ItemFailCount,
  RecordTable,
  ReportGroup,
} from '@toeboard/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../db/database';
import type { Sql } from '../db/Sql';
import { buildInspectionDate, buildPeriodCondition } from './periodConditions';
import { buildOverdueCondition } from './searchConditions';

export interface InsightsScope extends InsightsQuery {
  timeZone: string;
  today: string;
}

function buildScopeCondition(table: RecordTable, scope: InsightsScope): RawBuilder<boolean> {
  const isAtSite = scope.site_id ? sql`site_id = ${scope.site_id}` : sql`true`;
  return sql`${isAtSite} and ${buildPeriodCondition(table, scope, scope.timeZone)}`;
}

function countWhere(...conditions: Sql[]): RawBuilder<number> {
  return sql`(count(*) filter (where ${sql.join(conditions, sql` and `)}))::int`;
}

export async function selectReportGroups(
  transaction: Transaction,
  scope: InsightsScope,
): Promise<ReportGroup[]> {
  const { rows } = await sql<ReportGroup>`
    select
      date_trunc('week', occurred_at at time zone ${scope.timeZone})::date as week_start,
      type, likelihood, consequence, count(*)::int as report_count
    from reports
    where ${buildScopeCondition('reports', scope)}
    group by week_start, type, likelihood, consequence
  `.execute(transaction);
  return rows;
}

export function selectActionCounts(
  transaction: Transaction,
  scope: InsightsScope,
): Promise<ActionInsights> {
  const isInPeriod = buildPeriodCondition('corrective_actions', scope, scope.timeZone);
  const isEarlier = sql`not (${isInPeriod})`;
  const isOpen = sql`status <> 'closed'`;
  const isOverdue = buildOverdueCondition('corrective_actions', scope.today);
  return transaction
    .selectFrom('corrective_actions')
    .select([
      countWhere(isInPeriod).as('raised_count'),
      countWhere(isOpen, isInPeriod).as('open_count'),
      countWhere(isOverdue, isInPeriod).as('overdue_count'),
      countWhere(isOpen, isEarlier).as('earlier_open_count'),
      countWhere(isOverdue, isEarlier).as('earlier_overdue_count'),
    ])
    .where(buildScopeCondition('corrective_actions', { ...scope, start_date: undefined }))
    .executeTakeFirstOrThrow();
}

export function selectInspectionCounts(
  transaction: Transaction,
  scope: InsightsScope,
): Promise<Omit<InspectionInsights, 'failed_items'>> {
  const isCompleted = sql`status = 'completed'`;
  const date = buildInspectionDate(scope.timeZone);
  return transaction
    .selectFrom('inspections')
    .select([
      countWhere(isCompleted).as('completed_count'),
      countWhere(isCompleted, sql`${date} <= scheduled_for`).as('on_time_count'),
      countWhere(isCompleted, sql`${date} > scheduled_for`).as('late_count'),
      countWhere(buildOverdueCondition('inspections', scope.today)).as('overdue_count'),
    ])
    .where(buildScopeCondition('inspections', scope))
    .executeTakeFirstOrThrow();
}

export async function selectItemFailCounts(
  transaction: Transaction,
  scope: InsightsScope,
): Promise<ItemFailCount[]> {
  const { rows } = await sql<ItemFailCount>`
    select checklist_id, item_id, count(*)::int as fail_count
    from inspection_answers join inspections on inspections.id = inspection_id
    where result = 'fail' and ${buildScopeCondition('inspections', scope)}
    group by checklist_id, item_id
  `.execute(transaction);
  return rows;
}
