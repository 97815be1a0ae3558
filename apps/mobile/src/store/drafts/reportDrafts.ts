import {
  diffAnswers,
  diffFields,
  fieldValueSchema,
  isAnswered,
  mergeAnswers,
  reportTypeSchema,
  type Report,
  type ReportPatch,
} from '@toeboard/shared';
import { z } from 'zod';
import { draftBaseSchema } from './draftBase';

const severityLevelsSchema = z.object({ likelihood: z.int(), consequence: z.int() });
export type SeverityLevels = z.infer<typeof severityLevelsSchema>;

/** The form as the user left it. Values are not validated until Submit. */
const reportDraftValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  occurred_at: z.string(),
  site_id: z.string().nullable(),
  /** False while `site_id` is only preselected, in which case a new location may replace it. */
  is_site_chosen: z.boolean(),
  location: z
    .object({ lat: z.number(), lng: z.number(), accuracy_m: z.number().nullable() })
    .nullable(),
  /** Set when the form first opens, so that a resumed draft does not take a second fix. */
  has_requested_location: z.boolean(),
  /** A number field holds the text as typed, or a number that came from a submitted report. */
  answers: z.record(z.string(), fieldValueSchema),
  severity: severityLevelsSchema.nullable(),
});
export type ReportDraftValues = z.infer<typeof reportDraftValuesSchema>;

export const reportDraftSchema = draftBaseSchema.extend({
  kind: z.literal('new_report'),
  type: reportTypeSchema,
  template_version: z.int(),
  values: reportDraftValuesSchema,
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

/** The author's rewrite of a rejected report. `media` holds only the new files. */
export const reportEditDraftSchema = reportDraftSchema.extend({
  kind: z.literal('report_edit'),
  /** The form when editing began. Only the fields that differ from it are sent. */
  initial_values: reportDraftValuesSchema,
  removed_media_ids: z.array(z.string()),
});
export type ReportEditDraft = z.infer<typeof reportEditDraftSchema>;

/** Files that the author adds to a submitted report. */
export const reportMediaDraftSchema = draftBaseSchema.extend({ kind: z.literal('report_media') });

export function getSeverityLevels({ likelihood, consequence }: Report): SeverityLevels | null {
  return likelihood === null || consequence === null ? null : { likelihood, consequence };
}

/** The form for a report that has been submitted before. */
export function buildReportDraftValues(report: Report): ReportDraftValues {
  const { title, description, occurred_at, site_id, lat, lng, answers } = report;
  return {
    title,
    description,
    occurred_at,
    site_id,
    is_site_chosen: true,
    location: lat === null || lng === null ? null : { lat, lng, accuracy_m: null },
    has_requested_location: true,
    answers,
    severity: getSeverityLevels(report),
  };
}

/** The fields that the author changed. The coordinates are one value, so they change together. */
export function diffReportValues(before: ReportDraftValues, after: ReportDraftValues): ReportPatch {
  const differences = diffFields(['title', 'description', 'occurred_at', 'site_id'], before, after);
  const hasMoved =
    before.location?.lat !== after.location?.lat || before.location?.lng !== after.location?.lng;
  const answers = diffAnswers(before.answers, mergeAnswers({}, after.answers));
  return {
    ...Object.fromEntries(differences.map(({ field, new_value }) => [field, new_value])),
    ...(hasMoved && { lat: after.location?.lat ?? null, lng: after.location?.lng ?? null }),
    ...(Object.keys(answers).length > 0 && { answers }),
  };
}

export function hasReportInput(values: ReportDraftValues): boolean {
  const { title, description, answers, severity, is_site_chosen, location } = values;
  const hasTypedLocation = location?.accuracy_m === null;
  if (severity !== null || is_site_chosen || hasTypedLocation) return true;
  return [title, description, ...Object.values(answers)].some(isAnswered);
}

export function hasReportEdits({
  initial_values,
  values,
  removed_media_ids,
}: ReportEditDraft): boolean {
  return (
    removed_media_ids.length > 0 || Object.keys(diffReportValues(initial_values, values)).length > 0
  );
}
