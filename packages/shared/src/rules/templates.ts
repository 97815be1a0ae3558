import type { Checklist, FormTemplate, ReportType, TenantConfig } from '../schemas/config';

export function findTemplate(
  config: TenantConfig,
  reportType: ReportType,
  version: number,
): FormTemplate | undefined {
  return config.form_templates.find(
    (template) => template.report_type === reportType && template.version === version,
  );
}

/** The template that a new report of `reportType` starts on. */
export function findLatestTemplate(
  config: TenantConfig,
  reportType: ReportType,
): FormTemplate | undefined {
  return config.form_templates
    .filter((template) => template.report_type === reportType)
    .sort((first, second) => second.version - first.version)[0];
}

export function findChecklist(
  config: TenantConfig,
  checklistId: string,
  version: number,
): Checklist | undefined {
  return config.checklists.find(
    (checklist) => checklist.id === checklistId && checklist.version === version,
  );
}

/** The version that a new run of the checklist starts on. */
export function findLatestChecklist(
  config: TenantConfig,
  checklistId: string,
): Checklist | undefined {
  return config.checklists
    .filter((checklist) => checklist.id === checklistId)
    .sort((first, second) => second.version - first.version)[0];
}
