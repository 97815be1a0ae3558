import { fieldValueSchema, reportTypeSchema } from '@toeboard/shared';
import { z } from 'zod';
import { draftBaseSchema } from './draftBase';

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
