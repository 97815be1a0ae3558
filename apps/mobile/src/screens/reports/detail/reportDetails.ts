import {
  getAnswer,
  isAnswered,
  type FieldValue,
  type Report,
  type TemplateField,
} from '@toeboard/shared';
import type { LabelContext } from '../../../i18n/labelContext';
import { findTemplateFields } from '../findTemplateFields';

export interface ReportDetailRow {
  label: string;
  value: string | null;
  /** Shown when `value` is null. */
  placeholder: string;
}

export function formatDegrees(degrees: FieldValue): string {
  return Number(degrees).toFixed(5);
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
  const { t, config } = context;
  const { lat, lng } = report;
  const fields = findTemplateFields(config, report) ?? [];
  const answerRows = fields.map((field) => {
    const answer = getAnswer(report.answers, field.key);
    return {
      label: field.label,
      value: isAnswered(answer) ? formatAnswer(context, field, answer) : null,
      placeholder: t('reportDetail.details.notAnswered'),
    };
  });
  const locationRow = {
    label: t('reportDetail.details.location'),
    value: lat === null || lng === null ? null : `${formatDegrees(lat)}, ${formatDegrees(lng)}`,
    placeholder: t('reportDetail.details.noLocation'),
  };
  return [...answerRows, locationRow];
}
