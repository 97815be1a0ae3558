import type { FieldErrors } from '../errors';
import type { SeverityMatrix, TenantConfig } from '../schemas/config';
import type { Report } from '../schemas/report';
import { validateAnswers } from './answers';
import { validateSite } from './fieldValidation';
import { validateMediaCount } from './media';
import { findTemplate } from './templates';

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
