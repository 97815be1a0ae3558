import { z } from 'zod';
import { LIMITS } from '../limits';
import { latitudeSchema, longitudeSchema, reportTypeSchema } from './config';
import { mediaReferenceListSchema } from './media';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { fieldValueSchema, recordBaseSchema } from './recordBase';
import { roleSchema } from './user';

export const reportStatusSchema = z.enum([
  'draft',
  'submitted',
  'in_review',
  'approved',
  'rejected',
  'closed',
]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const titleSchema = createRequiredTextSchema(LIMITS.titleMinLength, LIMITS.titleMaxLength);
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);

const severityLevelSchema = z.int().min(1).max(5);

const answerInputSchema = z.union(
  [createTextSchema(LIMITS.textLength), z.number(), z.boolean(), z.null()],
  { error: 'must be a string, a number, a boolean or null' },
);

function countKeys(value: unknown): number {
  return typeof value === 'object' && value !== null ? Object.keys(value).length : 0;
}

/** The keys are counted first, so that an oversized object is refused without validating them. */
const answersInputSchema = z
  .custom<Answers>((value) => countKeys(value) <= LIMITS.templateFieldCount, {
    error: `must have at most ${LIMITS.templateFieldCount} keys`,
  })
  .pipe(z.record(z.string().max(LIMITS.textLength), answerInputSchema));

/** The body of the PUT that creates a report. */
export const reportInputSchema = z.object({
  type: reportTypeSchema,
  template_version: z.int32().min(1),
  title: titleSchema,
  description: descriptionSchema,
  occurred_at: timestampSchema,
  site_id: idSchema,
  answers: answersInputSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  likelihood: severityLevelSchema.nullish(),
  consequence: severityLevelSchema.nullish(),
  media: mediaReferenceListSchema.optional(),
  created_at: timestampSchema.optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

/** The body of any report PUT. `answers` merges key by key, and null clears an answer. */
export const reportPatchSchema = reportInputSchema.partial().extend({
  // Unlike `media`, these two leave alone the items that the sender's copy does not list yet.
  added_media: mediaReferenceListSchema.optional(),
  removed_media_ids: z.array(idSchema).max(LIMITS.mediaPerParent).optional(),
});
export type ReportPatch = z.infer<typeof reportPatchSchema>;

export const reportSchema = recordBaseSchema.extend({
  author_id: idSchema,
  site_id: idSchema,
  type: reportTypeSchema,
  template_version: z.int(),
  title: z.string(),
  description: z.string(),
  occurred_at: timestampSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  answers: z.record(z.string(), fieldValueSchema),
  likelihood: z.int().nullable(),
  consequence: z.int().nullable(),
  risk_score: z.int().nullable(),
  severity_label: z.string().nullable(),
  status: reportStatusSchema,
  /** The tenant's chain at the time of the last submit. */
  approval_chain: z.array(roleSchema),
  approval_step: z.int(),
  reject_reason: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;
export type Answers = Report['answers'];
