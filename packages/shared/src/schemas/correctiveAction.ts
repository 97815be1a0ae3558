import { z } from 'zod';
import { mediaReferenceListSchema } from './media';
import { dateSchema, idSchema, timestampSchema } from './primitives';
import { recordBaseSchema } from './recordBase';
import { descriptionSchema, titleSchema } from './report';

export const actionStatusSchema = z.enum([
  'open',
  'done_pending_verification',
  'closed',
  'reopened',
]);
export type ActionStatus = z.infer<typeof actionStatusSchema>;

export const actionSourceTypeSchema = z.enum(['report', 'inspection_answer', 'none']);

/** The body of the PUT that raises an action. A past `due_date` is valid: work can sync late. */
export const actionInputSchema = z.object({
  source_type: actionSourceTypeSchema,
  source_id: idSchema.nullish(),
  title: titleSchema,
  description: descriptionSchema,
  owner_id: idSchema,
  due_date: dateSchema,
  site_id: idSchema.nullish(),
  media: mediaReferenceListSchema.optional(),
  created_at: timestampSchema.optional(),
});
export type ActionInput = z.infer<typeof actionInputSchema>;

export const actionPatchSchema = actionInputSchema.partial();
export type ActionPatch = z.infer<typeof actionPatchSchema>;

export const correctiveActionSchema = recordBaseSchema.extend({
  source_type: actionSourceTypeSchema,
  source_id: idSchema.nullable(),
  site_id: idSchema.nullable(),
  title: z.string(),
  description: z.string(),
  owner_id: idSchema,
  raised_by: idSchema,
  due_date: dateSchema,
  status: actionStatusSchema,
  completion_note: z.string().nullable(),
  completed_by: idSchema.nullable(),
  closed_at: timestampSchema.nullable(),
});
export type CorrectiveAction = z.infer<typeof correctiveActionSchema>;
