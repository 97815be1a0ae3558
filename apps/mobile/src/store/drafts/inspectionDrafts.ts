import { answerResultSchema } from '@toeboard/shared';
import { z } from 'zod';
import { draftBaseSchema } from './draftBase';

/** A run in progress. An ad hoc run creates its inspection, so its `id` equals its `record_id`. */
export const inspectionRunDraftSchema = draftBaseSchema.extend({
  kind: z.literal('inspection_run'),
  checklist_id: z.string(),
  checklist_version: z.int(),
  site_id: z.string(),
});
export type InspectionRunDraft = z.infer<typeof inspectionRunDraftSchema>;

/** Each answer is its own draft, so answering writes one small row. Its `id` is the answer's id. */
export const inspectionAnswerDraftSchema = draftBaseSchema.extend({
  kind: z.literal('inspection_answer'),
  item_id: z.string(),
  values: z.object({ result: answerResultSchema.nullable(), note: z.string() }),
});
export type InspectionAnswerDraft = z.infer<typeof inspectionAnswerDraftSchema>;
