import { getAnswer } from '../rules/answers';
import { getRecordDate } from '../rules/recordAccessors';
import { reportTypeSchema, type ReportType, type TenantConfig } from '../schemas/config';
import type { Report } from '../schemas/report';
import {
  createFieldColumns,
  createMetadataColumns,
  createNameColumns,
  IDENTITY_COLUMNS,
  type Column,
  type ExportContext,
} from './columns';

/** One column for each field in any version of the template, under its latest label. */
function createTemplateColumns(config: TenantConfig, reportType: ReportType): Column<Report>[] {
  const fields = config.form_templates
    .filter((template) => template.report_type === reportType)
    .sort((first, second) => first.version - second.version)
    .flatMap((template) => template.fields);
  const labelByKey = new Map(fields.map(({ key, label }) => [key, label]));
  return [...labelByKey].map(([key, label]) => [
    `${label} (${reportType}.${key})`,
    ({ type, answers }) => (type === reportType ? getAnswer(answers, key) : null),
  ]);
}

export function createReportColumns(context: ExportContext): Column<Report>[] {
  const { config } = context;
  return [
    ...IDENTITY_COLUMNS,
    ['date', (record) => getRecordDate({ table: 'reports', record }, config.tenant.time_zone)],
    ...createFieldColumns('type', 'status', 'title', 'description', 'occurred_at'),
    ...createNameColumns('site_id', config.sites),
    ...createNameColumns('author_id', config.users),
    ...createFieldColumns('likelihood', 'consequence', 'risk_score', 'severity_label'),
    ...createFieldColumns('lat', 'lng', 'reject_reason', 'template_version'),
    ...createMetadataColumns(context),
    // These come last, so a new template field moves no fixed column.
    ...reportTypeSchema.options.flatMap((reportType) => createTemplateColumns(config, reportType)),
  ];
}
