import { z } from 'zod';
import { LIMITS } from '../limits';
import { answerResultSchema } from './inspection';
import { mediaReferenceListSchema } from './media';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';

/** A reason or a completion note. */
export const noteSchema = createRequiredTextSchema(1, LIMITS.textLength);

const optionalNoteSchema = createTextSchema(LIMITS.textLength).trim().nullish();

const transitionBaseSchema = z.object({
  /** The version that the user saw, their queued transitions included. */
  status_version: z.int32().min(0),
  /** The device's time. */
  transitioned_at: timestampSchema.optional(),
});

const reportBaseSchema = transitionBaseSchema.extend({ table: z.literal('reports') });
const reportTransitionSchema = z.discriminatedUnion('transition', [
  reportBaseSchema.extend({ transition: z.literal(['approve', 'resubmit', 'close']) }),
  reportBaseSchema.extend({ transition: z.literal('reject'), reason: noteSchema }),
]);
export type ReportTransition = z.infer<typeof reportTransitionSchema>;

const actionBaseSchema = transitionBaseSchema.extend({ table: z.literal('corrective_actions') });
const actionTransitionSchema = z.discriminatedUnion('transition', [
  actionBaseSchema.extend({
    transition: z.literal('complete'),
    completion_note: noteSchema,
    media: mediaReferenceListSchema.optional(),
  }),
  actionBaseSchema.extend({ transition: z.literal('close'), reason: optionalNoteSchema }),
  actionBaseSchema.extend({ transition: z.literal('reopen'), reason: noteSchema }),
]);
export type ActionTransition = z.infer<typeof actionTransitionSchema>;

const inspectionAnswerInputSchema = z.object({
  id: idSchema,
  item_id: z.string().max(LIMITS.textLength),
  result: answerResultSchema,
  note: optionalNoteSchema,
  media: mediaReferenceListSchema.optional(),
});
export type InspectionAnswerInput = z.infer<typeof inspectionAnswerInputSchema>;

const inspectionBaseSchema = transitionBaseSchema.extend({ table: z.literal('inspections') });
const inspectionCompletionSchema = inspectionBaseSchema.extend({
  transition: z.literal('complete'),
  checklist_version: z.int32().min(1),
  answers: z.array(inspectionAnswerInputSchema).max(LIMITS.checklistItemCount),
});
export type InspectionCompletion = z.infer<typeof inspectionCompletionSchema>;

const inspectionCancellationSchema = inspectionBaseSchema.extend({
  transition: z.literal('cancel'),
  reason: noteSchema,
});
export type InspectionCancellation = z.infer<typeof inspectionCancellationSchema>;

const inspectionTransitionSchema = z.discriminatedUnion('transition', [
  inspectionCompletionSchema,
  inspectionCancellationSchema,
]);
export type InspectionTransition = z.infer<typeof inspectionTransitionSchema>;

/** The body of `POST /records/{id}/transition`. */
export const recordTransitionSchema = z.discriminatedUnion('table', [
  reportTransitionSchema,
  actionTransitionSchema,
  inspectionTransitionSchema,
]);
export type RecordTransition = z.infer<typeof recordTransitionSchema>;
