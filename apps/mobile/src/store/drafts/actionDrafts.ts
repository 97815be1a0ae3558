import { actionSourceTypeSchema } from '@toeboard/shared';
import { z } from 'zod';
import { draftBaseSchema } from './draftBase';

/** The form as the user left it. Values are not validated until it is submitted. */
const actionDraftValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  owner_id: z.string().nullable(),
  due_date: z.string().nullable(),
  site_id: z.string().nullable(),
});
export type ActionDraftValues = z.infer<typeof actionDraftValuesSchema>;

export const actionDraftSchema = draftBaseSchema.extend({
  kind: z.literal('new_action'),
  source_type: actionSourceTypeSchema,
  source_id: z.string().nullable(),
  /** What the app filled in from the source. */
  initial_values: actionDraftValuesSchema,
  values: actionDraftValuesSchema,
});
export type ActionDraft = z.infer<typeof actionDraftSchema>;

export const actionCompletionDraftSchema = draftBaseSchema.extend({
  kind: z.literal('action_completion'),
  /** Identifies the draft even when its action is no longer cached. */
  action_title: z.string(),
  /** The version on screen when the user pressed Mark done. */
  status_version: z.int(),
  values: z.object({ completion_note: z.string() }),
});
export type ActionCompletionDraft = z.infer<typeof actionCompletionDraftSchema>;

/** Leading and trailing whitespace is not a change. */
export function listChangedActionFields(
  initialValues: ActionDraftValues,
  values: ActionDraftValues,
): (keyof ActionDraftValues)[] {
  return actionDraftValuesSchema
    .keyof()
    .options.filter((field) => initialValues[field]?.trim() !== values[field]?.trim());
}
