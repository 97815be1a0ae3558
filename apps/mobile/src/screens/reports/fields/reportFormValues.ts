import type { TemplateField } from '@toeboard/shared';
import type { ReportDraftValues, ReportFields } from '../../../store';
import { parseAnswers, type AnswerFormValues } from './answerValues';

export type ReportFormValues = Omit<ReportDraftValues, 'answers' | 'has_requested_location'> &
  AnswerFormValues;

/** Converts validated `values` to the fields of a report. */
export function buildReportFields(
  values: ReportFormValues,
  templateFields: TemplateField[],
  decimalSeparator: string,
): ReportFields {
  const { title, description, occurred_at, site_id, location } = values;
  if (site_id === null) throw new Error('site_id must not be null');
  return {
    title,
    description,
    occurred_at,
    site_id,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    answers: parseAnswers(templateFields, values.answers, decimalSeparator),
  };
}
