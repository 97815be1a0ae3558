import { answerResultSchema, type InspectionInput } from '@toeboard/shared';
import { z } from 'zod';
import { draftBaseSchema } from './draftBase';

/** A run in progress. An ad hoc run creates its inspection, so its `id` equals its `record_id`. */
export const inspectionRunDraftSchema = draftBaseSchema.extend({
  kind: z.literal('inspection_run'),
  checklist_id: z.string(),
  checklist_version: z.int(),
  site_id: z.string(),
  /** The time of the first answer. Until then the run is an empty draft. */
  started_at: z.string().optional(),
  /** True from when the server stops listing the inspection for this user until it lists it again. */
  is_inspection_unlisted: z.boolean().optional(),
});
export type InspectionRunDraft = z.infer<typeof inspectionRunDraftSchema>;

/** Each answer is its own draft, so answering writes one small row. Its `id` is the answer's id. */
export const inspectionAnswerDraftSchema = draftBaseSchema.extend({
  kind: z.literal('inspection_answer'),
  item_id: z.string(),
  values: z.object({ result: answerResultSchema, note: z.string() }),
});
export type InspectionAnswerDraft = z.infer<typeof inspectionAnswerDraftSchema>;

export function isAdHocRun(run: InspectionRunDraft): boolean {
  return run.id === run.record_id;
}

type RunDetails = Pick<
  InspectionRunDraft,
  'checklist_id' | 'checklist_version' | 'site_id' | 'started_at'
>;

export function buildAdHocInput(run: RunDetails, userId: string): InspectionInput {
  return {
    kind: 'ad_hoc',
    checklist_id: run.checklist_id,
    checklist_version: run.checklist_version,
    site_id: run.site_id,
    assignee_id: userId,
    created_at: run.started_at,
  };
}
