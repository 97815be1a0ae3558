import type { FieldErrors } from '../errors';
import type { SeverityMatrix, TenantConfig } from '../schemas/config';
import type { Report } from '../schemas/report';
import { validateAnswers } from './answers';
import { validateMediaCount } from './media';
import { findTemplate } from './templates';

/** A retired site is accepted, because work recorded offline can arrive after its retirement. */
export function validateSite(siteId: string, config: TenantConfig): FieldErrors {
  if (config.sites.some((site) => site.id === siteId)) return {};
  return { site_id: `no site with id ${siteId}` };
}

function validateTemplateAnswers(report: Report, config: TenantConfig): FieldErrors {
  const template = findTemplate(config, report.type, report.template_version);
  if (template) return validateAnswers(template.fields, report.answers);
  return { template_version: `no ${report.type} template with version ${report.template_version}` };
}

function validatePair(report: Report, first: keyof Report, second: keyof Report): FieldErrors {
  if (report[first] === null && report[second] !== null)
    return { [first]: `is required with ${second}` };
  if (report[second] === null && report[first] !== null)
    return { [second]: `is required with ${first}` };
  return {};
}

function validateLevel(field: string, level: number | null, levelCount: number): FieldErrors {
  if (level === null || level <= levelCount) return {};
  return { [field]: `must be between 1 and ${levelCount}, received ${level}` };
}

export function validateReportSeverity(report: Report, matrix: SeverityMatrix): FieldErrors {
  return {
    ...validatePair(report, 'likelihood', 'consequence'),
    ...validateLevel('likelihood', report.likelihood, matrix.likelihood_levels),
    ...validateLevel('consequence', report.consequence, matrix.consequence_levels),
  };
}

export function validateReportContent(report: Report, config: TenantConfig): FieldErrors {
  return {
    ...validateSite(report.site_id, config),
    ...validatePair(report, 'lat', 'lng'),
    ...validateMediaCount(report.media),
    ...validateTemplateAnswers(report, config),
  };
}

/** A report keeps the type and the template version that it was started on. */
export function validateFixedFields(before: Report, after: Report): FieldErrors {
  const changedFields = (['type', 'template_version'] as const).filter(
    (field) => before[field] !== after[field],
  );
  return Object.fromEntries(
    changedFields.map((field) => [field, `cannot change from ${before[field]} to ${after[field]}`]),
  );
}
