import {
  findTemplate,
  getAnswer,
  isAnswered,
  type FieldValue,
  type Report,
  type TemplateField,
} from '@toeboard/shared';
import type { LabelContext } from '../../../i18n/labelContext';

export interface ReportDetailRow {
  label: string;
  value: string | null;
  /** Shown when `value` is null. */
  placeholder: string;
}

/** Empty while the version that the report was started on is not cached. */
export function listTemplateFields({ config }: LabelContext, report: Report): TemplateField[] {
  return (config && findTemplate(config, report.type, report.template_version)?.fields) ?? [];
}

/** The user's text for an answer that is not empty. */
export function formatAnswer(
  { t, formatDate }: LabelContext,
  field: TemplateField,
  answer: FieldValue,
): string {
  if (typeof answer === 'boolean') return t(`reportDetail.details.${answer ? 'yes' : 'no'}`);
  if (typeof answer === 'number') return t('common.numericAnswer', { value: answer });
  return field.kind === 'date' ? formatDate(String(answer)) : String(answer);
}

/** Every field of the template version that the report was started on, then its location. */
export function listReportDetails(context: LabelContext, report: Report): ReportDetailRow[] {
  const { t } = context;
  const { lat, lng } = report;
  const answerRows = listTemplateFields(context, report).map((field) => {
    const answer = getAnswer(report.answers, field.key);
    return {
      label: field.label,
      value: isAnswered(answer) ? formatAnswer(context, field, answer) : null,
      placeholder: t('reportDetail.details.notAnswered'),
    };
  });
  const locationRow = {
    label: t('reportDetail.details.location'),
    value: lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    placeholder: t('reportDetail.details.noLocation'),
  };
  return [...answerRows, locationRow];
}
