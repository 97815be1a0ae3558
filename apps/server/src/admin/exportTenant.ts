import {
  findLatestChecklist,
  findLatestTemplate,
  type TenantConfig,
  type User,
} from '@toeboard/shared';
import { selectTenantConfig } from '../config/configRepository';
import type { Database } from '../db/database';
import { selectTenantSchedules, type ScheduleRow } from '../db/owner/scheduleRepository';
import { selectTenantUsers } from '../db/owner/userRepository';
import { getTenantId } from './getTenantId';
import { tenantFileSchema, type ParsedTenantFile } from './tenantFile';

function listChecklists(config: TenantConfig): ParsedTenantFile['checklists'] {
  return config.checklists
    .filter(
      (checklist) => checklist.active && checklist === findLatestChecklist(config, checklist.id),
    )
    .map(({ key, name, items }) => ({
      key,
      name,
      items: items.map(({ id, text }) => ({ id, text })),
    }));
}

function toFileSchedule(schedule: ScheduleRow, config: TenantConfig, users: User[]): object {
  return {
    key: schedule.key,
    checklist: config.checklists.find(({ id }) => id === schedule.checklist_id)?.key,
    site: config.sites.find(({ id }) => id === schedule.site_id)?.key,
    assignee: users.find(({ id }) => id === schedule.assignee_id)?.email,
    ...schedule.recurrence,
  };
}

function buildTenantFile(
  config: TenantConfig,
  schedules: ScheduleRow[],
  users: User[],
): ParsedTenantFile {
  const { id, ...settings } = config.tenant;
  const latestTemplates = config.form_templates.filter(
    (template) => template === findLatestTemplate(config, template.report_type),
  );
  return tenantFileSchema.parse({
    ...settings,
    sites: config.sites
      .filter((site) => site.active)
      .map(({ key, name, lat, lng }) => ({ key, name, lat, lng })),
    form_templates: Object.fromEntries(
      latestTemplates.map(({ report_type, fields }) => [report_type, fields]),
    ),
    severity_matrix: config.severity_matrix,
    approval_chains: Object.fromEntries(
      config.approval_chains.map(({ report_type, steps }) => [report_type, steps]),
    ),
    checklists: listChecklists(config),
    inspection_schedules: schedules
      .filter((schedule) => schedule.active)
      .map((schedule) => toFileSchedule(schedule, config, users)),
  });
}

/** Returns the tenant's active configuration as a tenant file. Applying it changes nothing. */
export function exportTenant(database: Database, tenantSlug: string): Promise<ParsedTenantFile> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const tenantId = await getTenantId(transaction, tenantSlug);
      return buildTenantFile(
        await selectTenantConfig(transaction, tenantId),
        await selectTenantSchedules(transaction, tenantId),
        await selectTenantUsers(transaction, tenantId),
      );
    });
}
