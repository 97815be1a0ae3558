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

const inspectionKindSchema = z.enum(['scheduled', 'ad_hoc']);

export const answerResultSchema = z.enum(['pass', 'fail', 'na']);
export type AnswerResult = z.infer<typeof answerResultSchema>;

/** The body of the PUT that schedules an inspection or creates an ad hoc one. */
export const inspectionInputSchema = z.object({
  checklist_id: idSchema,
  checklist_version: z.int32().min(1),
  site_id: idSchema,
  assignee_id: idSchema,
  kind: inspectionKindSchema,
  scheduled_for: dateSchema.nullish(),
  created_at: timestampSchema.optional(),
});
export type InspectionInput = z.infer<typeof inspectionInputSchema>;

export const inspectionPatchSchema = inspectionInputSchema.partial();
export type InspectionPatch = z.infer<typeof inspectionPatchSchema>;

const inspectionAnswerSchema = z.object({
  id: idSchema,
  inspection_id: idSchema,
  item_id: z.string(),
  result: answerResultSchema,
  note: z.string().nullable(),
});
export type InspectionAnswer = z.infer<typeof inspectionAnswerSchema>;

export const inspectionSchema = recordBaseSchema.extend({
  checklist_id: idSchema,
  checklist_version: z.int(),
  site_id: idSchema,
  assignee_id: idSchema,
  scheduled_for: dateSchema.nullable(),
  kind: inspectionKindSchema,
  status: inspectionStatusSchema,
  answers: z.array(inspectionAnswerSchema),
  completed_at: timestampSchema.nullable(),
  cancelled_at: timestampSchema.nullable(),
});
export type Inspection = z.infer<typeof inspectionSchema>;
