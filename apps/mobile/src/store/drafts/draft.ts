import { isAnswered } from '@toeboard/shared';
import { z } from 'zod';
import {
  actionCompletionDraftSchema,
  actionDraftSchema,
  listChangedActionFields,
} from './actionDrafts';
import { inspectionAnswerDraftSchema, inspectionRunDraftSchema } from './inspectionDrafts';
import {
  hasReportEdits,
  hasReportInput,
  reportDraftSchema,
  reportEditDraftSchema,
  reportMediaDraftSchema,
} from './reportDrafts';

export const draftSchema = z.discriminatedUnion('kind', [
  reportDraftSchema,
  reportEditDraftSchema,
  reportMediaDraftSchema,
  actionDraftSchema,
  actionCompletionDraftSchema,
  inspectionRunDraftSchema,
  inspectionAnswerDraftSchema,
]);
export type Draft = z.infer<typeof draftSchema>;
export type DraftOfKind<Kind extends Draft['kind']> = Extract<Draft, { kind: Kind }>;
/** An answer is listed only as part of its run. */
export type ListedDraft = Exclude<Draft, { kind: 'inspection_answer' }>;

/** False while a draft holds only what the app filled in. Such a draft is not listed. */
export function hasDraftContent(draft: Draft): boolean {
  if (draft.media.length > 0) return true;
  switch (draft.kind) {
    case 'new_report':
      return hasReportInput(draft.values);
    case 'new_action':
      return listChangedActionFields(draft.initial_values, draft.values).length > 0;
    case 'action_completion':
      return isAnswered(draft.values.completion_note);
    case 'inspection_run':
      return draft.started_at !== undefined;
    case 'report_media':
      return false;
    case 'report_edit':
      return hasReportEdits(draft);
    case 'inspection_answer':
      return true;
  }
}
