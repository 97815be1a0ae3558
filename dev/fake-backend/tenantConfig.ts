import {
  reportTypeSchema,
  type Checklist,
  type FormTemplate,
  type Site,
  type TenantConfig,
} from '@toeboard/shared';
import type { TenantFile } from '../demo';
import { isSameJson } from './json';

export type TenantSettings = Omit<TenantConfig, 'users'>;
type GenerateId = () => string;

function mergeSites(sites: Site[], file: TenantFile, generateId: GenerateId): Site[] {
  const listedSites = file.sites.map((site) => ({
    ...site,
    id: sites.find(({ key }) => key === site.key)?.id ?? generateId(),
    active: true,
  }));
  const retiredSites = sites
    .filter((site) => !file.sites.some(({ key }) => key === site.key))
    .map((site) => ({ ...site, active: false }));
  return [...listedSites, ...retiredSites];
}

function mergeTemplates(
  templates: FormTemplate[],
  file: TenantFile,
  generateId: GenerateId,
): FormTemplate[] {
  const newVersions = reportTypeSchema.options.flatMap((reportType) => {
    const fields = file.form_templates[reportType];
    const latest = templates.filter((template) => template.report_type === reportType).at(-1);
    if (isSameJson(latest?.fields, fields)) return [];
    return {
      id: generateId(),
      report_type: reportType,
      version: (latest?.version ?? 0) + 1,
      fields,
    };
  });
  return [...templates, ...newVersions];
}

function mergeChecklists(
  checklists: Checklist[],
  file: TenantFile,
  generateId: GenerateId,
): Checklist[] {
  const newVersions = file.checklists.flatMap(({ key, name, items: listedItems }) => {
    const items = listedItems.map((item, index) => ({ ...item, order: index + 1 }));
    const latest = checklists.filter((checklist) => checklist.key === key).at(-1);
    if (latest?.name === name && isSameJson(latest.items, items)) return [];
    return {
      id: latest?.id ?? generateId(),
      key,
      name,
      version: (latest?.version ?? 0) + 1,
      items,
    };
  });
  return [...checklists, ...newVersions].map((checklist) => ({
    ...checklist,
    active: file.checklists.some(({ key }) => key === checklist.key),
  }));
}

/** Keeps existing ids, adds a version for each changed form, and retires what `file` omits. */
export function mergeTenantFile(
  settings: TenantSettings | undefined,
  file: TenantFile,
  generateId: GenerateId,
): TenantSettings {
  return {
    tenant: {
      id: settings?.tenant.id ?? generateId(),
      slug: file.slug,
      name: file.name,
      time_zone: file.time_zone,
      terminology: file.terminology ?? {},
      modules: file.modules,
      role_modules: file.role_modules ?? {},
    },
    sites: mergeSites(settings?.sites ?? [], file, generateId),
    form_templates: mergeTemplates(settings?.form_templates ?? [], file, generateId),
    checklists: mergeChecklists(settings?.checklists ?? [], file, generateId),
    severity_matrix: file.severity_matrix,
    approval_chains: reportTypeSchema.options.map((reportType) => ({
      report_type: reportType,
      steps: file.approval_chains[reportType],
    })),
  };
}
