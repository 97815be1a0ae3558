import { isDeepStrictEqual } from 'node:util';
import { findLatestTemplate, reportTypeSchema, type TenantConfig } from '@toeboard/shared';
import type { Transaction } from '../db/database';
import {
  insertChecklistVersion,
  insertFormTemplate,
  upsertApprovalChain,
  upsertChecklist,
  upsertSeverityMatrix,
  upsertSite,
  upsertTenant,
} from '../db/owner/tenantRepository';
import type { ParsedTenantFile } from './tenantFile';

// Each function makes one section of the stored configuration match the file.

export interface TenantUpdate {
  transaction: Transaction;
  tenantId: string;
  file: ParsedTenantFile;
  /** Undefined for a new tenant. */
  current: TenantConfig | undefined;
  reportChange: (description: string) => void;
}

const TENANT_FIELDS = ['name', 'time_zone', 'modules', 'role_modules', 'terminology'] as const;

/** Compares `fileValue` as JSON would store it, without undefined properties or negative zero. */
function isStored(storedValue: unknown, fileValue: unknown): boolean {
  return isDeepStrictEqual(storedValue, JSON.parse(JSON.stringify(fileValue)));
}

export async function applySettings(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId: id, file, current, reportChange } = update;
  const changed = TENANT_FIELDS.filter((field) => !isStored(current?.tenant[field], file[field]));
  if (changed.length === 0) return;
  const { slug, name, time_zone, modules, role_modules, terminology } = file;
  const tenant = { id, slug, name, time_zone, modules, role_modules, terminology };
  await upsertTenant(transaction, tenant);
  reportChange(
    current ? `Updated tenant ${slug}: ${changed.join(', ')}` : `Created tenant ${slug}`,
  );
}

export async function applySites(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId, file, current, reportChange } = update;
  const unlistedSites = new Map(current?.sites.map(({ id, ...site }) => [site.key, site]));
  for (const fileSite of file.sites) {
    const site = { ...fileSite, active: true };
    const storedSite = unlistedSites.get(site.key);
    unlistedSites.delete(site.key);
    if (isStored(storedSite, site)) continue;
    await upsertSite(transaction, tenantId, site);
    if (!storedSite) reportChange(`Created site ${site.key}`);
    else reportChange(`${storedSite.active ? 'Updated' : 'Reactivated'} site ${site.key}`);
  }
  for (const site of unlistedSites.values()) {
    if (!site.active) continue;
    await upsertSite(transaction, tenantId, { ...site, active: false });
    reportChange(`Deactivated site ${site.key}`);
  }
}

export async function applyFormTemplates(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId, file, current, reportChange } = update;
  for (const reportType of reportTypeSchema.options) {
    const fields = file.form_templates[reportType];
    const latest = current && findLatestTemplate(current, reportType);
    if (isStored(latest?.fields, fields)) continue;
    const version = (latest?.version ?? 0) + 1;
    await insertFormTemplate(transaction, tenantId, { report_type: reportType, version, fields });
    reportChange(`Created form template ${reportType} version ${version}`);
  }
}

export async function applySeverityMatrix(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId, file, current, reportChange } = update;
  if (isStored(current?.severity_matrix, file.severity_matrix)) return;
  await upsertSeverityMatrix(transaction, tenantId, file.severity_matrix);
  reportChange(`${current ? 'Updated' : 'Created'} severity matrix`);
}

export async function applyApprovalChains(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId, file, current, reportChange } = update;
  for (const reportType of reportTypeSchema.options) {
    const steps = file.approval_chains[reportType];
    const chain = current?.approval_chains.find(({ report_type }) => report_type === reportType);
    if (isStored(chain?.steps, steps)) continue;
    await upsertApprovalChain(transaction, tenantId, { report_type: reportType, steps });
    reportChange(`Set approval chain ${reportType} to [${steps.join(', ')}]`);
  }
}

export async function applyChecklists(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId, file, current, reportChange } = update;
  // Versions are listed oldest first, so the map keeps each checklist's latest.
  const unlistedChecklists = new Map(current?.checklists.map((entry) => [entry.key, entry]));
  for (const { key, name, items: fileItems } of file.checklists) {
    const items = fileItems.map((item, index) => ({ ...item, order: index + 1 }));
    const latest = unlistedChecklists.get(key);
    unlistedChecklists.delete(key);
    const isSameContent = latest?.name === name && isStored(latest.items, items);
    if (isSameContent && latest.active) continue;

    const id = await upsertChecklist(transaction, tenantId, { key, active: true });
    if (latest && !latest.active) reportChange(`Reactivated checklist ${key}`);
    if (isSameContent) continue;
    const version = (latest?.version ?? 0) + 1;
    await insertChecklistVersion(transaction, tenantId, { id, version, name, items });
    reportChange(`Created checklist ${key} version ${version}`);
  }
  for (const { key, active } of unlistedChecklists.values()) {
    if (!active) continue;
    await upsertChecklist(transaction, tenantId, { key, active: false });
    reportChange(`Deactivated checklist ${key}`);
  }
}
