import { actionSourceTypeSchema } from '@toeboard/shared';
import { z } from 'zod';
import { draftBaseSchema } from './draftBase';

export const actionDraftSchema = draftBaseSchema.extend({
  kind: z.literal('new_action'),
  source_type: actionSourceTypeSchema,
  source_id: z.string().nullable(),
  values: z.object({
    title: z.string(),
    description: z.string(),
    owner_id: z.string().nullable(),
    due_date: z.string().nullable(),
    site_id: z.string().nullable(),
  }),
});
export type ActionDraft = z.infer<typeof actionDraftSchema>;

export const actionCompletionDraftSchema = draftBaseSchema.extend({
  kind: z.literal('action_completion'),
  values: z.object({ completion_note: z.string() }),
});
export type ActionCompletionDraft = z.infer<typeof actionCompletionDraftSchema>;
