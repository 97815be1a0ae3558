import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from './primitives';
import { recordBaseSchema } from './recordBase';

export const actionStatusSchema = z.enum([
  'open',
  'done_pending_verification',
  'closed',
  'reopened',
]);
export type ActionStatus = z.infer<typeof actionStatusSchema>;

export const actionSourceTypeSchema = z.enum(['report', 'inspection_answer', 'none']);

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
