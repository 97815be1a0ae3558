import {
  assertCanViewInsights,
  getDateInTimeZone,
  hasModule,
  rankFailedItems,
  summarizeReports,
  type Insights,
  type InsightsQuery,
  type InspectionInsights,
  type Module,
  type TenantConfig,
} from '@toeboard/shared';
import type { Session } from '../auth/session';
import type { Transaction } from '../db/database';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import {
  selectActionCounts,
  selectInspectionCounts,
  selectItemFailCounts,
  selectReportGroups,
  type InsightsScope,
} from './insightsRepository';

async function loadInspectionInsights(
  transaction: Transaction,
  scope: InsightsScope,
  config: TenantConfig,
): Promise<InspectionInsights> {
  const counts = await selectInspectionCounts(transaction, scope);
  const failCounts = await selectItemFailCounts(transaction, scope);
  return { ...counts, failed_items: rankFailedItems(failCounts, config) };
}

export function getInsights(
  { database }: Dependencies,
  { user, config }: Session,
  query: InsightsQuery,
): Promise<Insights> {
  assertCanViewInsights(user.role);
  const isEnabled = (module: Module): boolean => hasModule(config.tenant, user.role, module);
  const timeZone = config.tenant.time_zone;
  const today = getDateInTimeZone(new Date().toISOString(), timeZone);
  const scope = { ...query, timeZone, today };
  return withTenantTransaction(database, user.tenant_id, async (transaction) => ({
    today,
    reports: isEnabled('reports')
      ? summarizeReports(await selectReportGroups(transaction, scope))
      : null,
    actions: isEnabled('actions') ? await selectActionCounts(transaction, scope) : null,
    inspections: isEnabled('inspections')
      ? await loadInspectionInsights(transaction, scope, config)
      : null,
  }));
}
