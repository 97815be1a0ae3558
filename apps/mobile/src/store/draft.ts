import { fieldValueSchema, isAnswered, mediaKindSchema, reportTypeSchema } from '@toeboard/shared';
import { z } from 'zod';

const draftMediaSchema = z.object({
  id: z.string(),
  kind: mediaKindSchema,
  duration_ms: z.int().nullable(),
  relative_path: z.string(),
  size_bytes: z.int(),
});
export type DraftMedia = z.infer<typeof draftMediaSchema>;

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

const draftBaseSchema = z.object({
  /** For a new record, the id that the record will have. */
  id: z.string(),
  media: z.array(draftMediaSchema),
  /** Marks the draft that receives a gallery pick recovered after Android killed the app. */
  is_gallery_open: z.boolean(),
  updated_at: z.string(),
});

const reportDraftSchema = draftBaseSchema.extend({
  kind: z.literal('new_report'),
  type: reportTypeSchema,
  template_version: z.int(),
  values: reportDraftValuesSchema,
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const draftSchema = z.discriminatedUnion('kind', [reportDraftSchema]);
export type Draft = z.infer<typeof draftSchema>;

/** False while a draft holds only what the app filled in. Such a draft is not listed. */
export function hasDraftContent({ media, values }: Draft): boolean {
  const enteredValues = [values.title, values.description, ...Object.values(values.answers)];
  return media.length > 0 || enteredValues.some(isAnswered);
}
