import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from './primitives';
import { recordBaseSchema } from './recordBase';

export const inspectionStatusSchema = z.enum([
  'planned',
  'in_progress',
  'completed',
  'overdue',
  'cancelled',
]);
export type InspectionStatus = z.infer<typeof inspectionStatusSchema>;

export const inspectionAnswerSchema = z.object({
  id: idSchema,
  inspection_id: idSchema,
  item_id: z.string(),
  result: z.enum(['pass', 'fail', 'na']),
  note: z.string().nullable(),
});
export type InspectionAnswer = z.infer<typeof inspectionAnswerSchema>;

export const inspectionSchema = recordBaseSchema.extend({
  checklist_id: idSchema,
  checklist_version: z.int(),
  site_id: idSchema,
  assignee_id: idSchema,
  scheduled_for: dateSchema.nullable(),
  kind: z.enum(['scheduled', 'ad_hoc']),
  status: inspectionStatusSchema,
  answers: z.array(inspectionAnswerSchema),
  completed_at: timestampSchema.nullable(),
  cancelled_at: timestampSchema.nullable(),
});
export type Inspection = z.infer<typeof inspectionSchema>;
