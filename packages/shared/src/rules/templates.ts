import type { FormTemplate, ReportType, TenantConfig } from '../schemas/config';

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
