import { findTemplate, type Report, type TemplateField, type TenantConfig } from '@toeboard/shared';

/** The fields of the version that the report was started on, or undefined while it is not cached. */
export function findTemplateFields(
  config: TenantConfig | null,
  report: Report,
): TemplateField[] | undefined {
  return config ? findTemplate(config, report.type, report.template_version)?.fields : undefined;
}
