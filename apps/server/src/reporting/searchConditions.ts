import {
  isReviewer,
  parseSearchPattern,
  type Actor,
  type RecordTable,
  type SearchFilter,
  type TenantConfig,
} from '@toeboard/shared';
import { sql } from 'kysely';
import type { Sql } from '../db/Sql';
import { PARTICIPANT_COLUMNS } from '../records/workingSetRepository';
import { buildPeriodCondition } from './periodConditions';
import { formatSearchQuery } from './textSearch';

export interface Search {
  table: RecordTable;
  filter: SearchFilter;
  actor: Actor;
  config: TenantConfig;
  /** The current date in the tenant's time zone. */
  today: string;
}

/** The column that holds `getOwnerId` of each table. */
const OWNER_COLUMN: Record<RecordTable, string> = {
  reports: 'author_id',
  inspections: 'assignee_id',
  corrective_actions: 'owner_id',
};

/** `isRecordOverdue` as SQL. It is never null, so it can be negated. */
export function buildOverdueCondition(table: RecordTable, today: string): Sql {
  switch (table) {
    case 'reports':
      return sql`false`;
    case 'inspections':
      return sql`(status = 'planned' and scheduled_for is not null and scheduled_for < ${today})`;
    case 'corrective_actions':
      return sql`(status <> 'closed' and due_date < ${today})`;
  }
}

function buildParticipantCondition({ table, actor }: Search): Sql {
  const columns = PARTICIPANT_COLUMNS[table].map((column) => sql.ref(column));
  return sql`(${actor.id}::uuid in (${sql.join(columns)}))`;
}

// Each function below returns no condition for a filter that is not set.

function compareColumn(column: string, operator: '=' | '>=' | '<=', value: unknown): Sql[] {
  return value === undefined ? [] : [sql`${sql.ref(column)} ${sql.raw(operator)} ${value}`];
}

function compareFlag(condition: Sql, isExpected: boolean | undefined): Sql[] {
  if (isExpected === undefined) return [];
  return [isExpected ? condition : sql`not ${condition}`];
}

function buildStatusConditions({ table, filter: { status }, today }: Search): Sql[] {
  const isOverdue = buildOverdueCondition(table, today);
  if (status === 'overdue') return [isOverdue];
  if (status === 'planned') return [sql`status = 'planned' and not ${isOverdue}`];
  return compareColumn('status', '=', status);
}

function buildReportConditions({ table, filter }: Search): Sql[] {
  const conditions = [
    ...compareColumn('type', '=', filter.type),
    ...compareColumn('risk_score', '>=', filter.min_risk_score),
    ...compareColumn('risk_score', '<=', filter.max_risk_score),
    ...compareColumn('severity_label', '=', filter.severity_label),
  ];
  return table === 'reports' || conditions.length === 0 ? conditions : [sql`false`];
}

function buildLinkConditions({ table, filter, actor }: Search): Sql[] {
  const linkedId = filter.linked_record_id;
  if (linkedId === undefined) return [];
  const isInTenant = sql`tenant_id = ${actor.tenant_id}`;
  const selectSourceId = (sourceType: string): Sql => sql`(
    select source_id from corrective_actions
    where ${isInTenant} and id = ${linkedId} and source_type = ${sourceType}
  )`;
  const conditionByTable: Record<RecordTable, Sql> = {
    reports: sql`id = ${selectSourceId('report')}`,
    inspections: sql`id = (
      select inspection_id from inspection_answers where id = ${selectSourceId('inspection_answer')}
    )`,
    corrective_actions: sql`(
      source_type = 'report' and source_id = ${linkedId}
      or source_type = 'inspection_answer' and source_id = any(array(
        select id from inspection_answers where ${isInTenant} and inspection_id = ${linkedId}
      ))
    )`,
  };
  return [conditionByTable[table]];
}

function buildTextConditions({ filter, config }: Search): Sql[] {
  const pattern = parseSearchPattern(filter.search_text ?? '', config);
  if (pattern.length === 0) return [];
  if (pattern.some((prefixes) => prefixes.length === 0)) return [sql`false`];
  return [sql`search_terms @@ ${formatSearchQuery(pattern)}::tsquery`];
}

/** Includes the tenant and the actor's visibility, so it is safe without row-level security. */
export function buildSearchCondition(search: Search): Sql {
  const { table, filter, actor, config, today } = search;
  const isParticipant = buildParticipantCondition(search);
  const conditions = [
    sql`tenant_id = ${actor.tenant_id}`,
    isReviewer(actor.role) ? sql`true` : isParticipant,
    buildPeriodCondition(table, filter, config.tenant.time_zone),
    ...compareColumn('site_id', '=', filter.site_id),
    ...compareColumn(OWNER_COLUMN[table], '=', filter.owner_id),
    ...compareFlag(isParticipant, filter.is_mine),
    ...compareFlag(buildOverdueCondition(table, today), filter.is_overdue),
    ...buildStatusConditions(search),
    ...buildReportConditions(search),
    ...buildLinkConditions(search),
    ...buildTextConditions(search),
  ];
  return sql.join(conditions, sql` and `);
}
