import { actionInputSchema, parseInput, type CorrectiveAction } from '@toeboard/shared';
import { buildTransitionOperation, buildUpsertOperation } from '../../sync/queueOperations';
import {
  buildDraftBase,
  hasDraftContent,
  listChangedActionFields,
  type ActionCompletionDraft,
  type ActionDraft,
  type ActionDraftValues,
} from '../drafts';
import { selectRecordDraft } from '../selectors/draftSelectors';
import { draftActions } from '../slices/draftsSlice';
import type { AppThunk } from '../types';
import { enqueueUpdate, submitDraft, type SubmitOutcome } from './recordCommands';

/** The report or inspection answer that an action is raised from, with the text to prefill. */
export interface ActionDraftSource {
  sourceType: 'report' | 'inspection_answer';
  sourceId: string;
  siteId: string;
  title?: string;
  description?: string;
}

/** Returns the id of the source's unfinished draft, or of a new one. Omit `source` for no link. */
export function startActionDraft(source?: ActionDraftSource): AppThunk<string> {
  return (dispatch, getState, { generateId, getTimestamp }) => {
    const sourceId = source?.sourceId ?? null;
    const sourceDrafts = Object.values(getState().drafts.entities).filter(
      (draft) => draft.kind === 'new_action' && draft.source_id === sourceId,
    );
    const unfinishedDraft = source && sourceDrafts.find(hasDraftContent);
    if (unfinishedDraft) return unfinishedDraft.id;

    // Overwriting an untouched draft keeps a double tap from leaving a second one.
    const actionId = sourceDrafts.find((draft) => !hasDraftContent(draft))?.id ?? generateId();
    const values: ActionDraftValues = {
      title: source?.title ?? '',
      description: source?.description ?? '',
      owner_id: null,
      due_date: null,
      site_id: source?.siteId ?? null,
    };
    const draft: ActionDraft = {
      ...buildDraftBase(actionId, actionId, getTimestamp()),
      kind: 'new_action',
      source_type: source?.sourceType ?? 'none',
      source_id: sourceId,
      initial_values: values,
      values,
    };
    dispatch(draftActions.draftSaved(draft));
    return draft.id;
  };
}

export function submitActionDraft(draftId: string): AppThunk<Promise<SubmitOutcome>> {
  return submitDraft(draftId, 'new_action', ({ source_type, source_id, values, media }, now) => {
    const input = { ...values, source_type, source_id, media, created_at: now };
    const fields = parseInput(actionInputSchema, input);
    return [buildUpsertOperation({ table: 'corrective_actions', id: draftId, fields })];
  });
}

/** Queues only the changed fields, so that a colleague's concurrent edit of another field survives. */
export function enqueueActionEdit(
  actionId: string,
  initialValues: ActionDraftValues,
  values: ActionDraftValues,
): AppThunk<Promise<void>> {
  const changedFields = listChangedActionFields(initialValues, values);
  const fields = Object.fromEntries(changedFields.map((field) => [field, values[field]]));
  return enqueueUpdate({ table: 'corrective_actions', id: actionId, fields });
}

/** Starts or resumes the note for marking an action done. `action` is the copy on screen. */
export function startActionCompletion(action: CorrectiveAction): AppThunk<string> {
  return (dispatch, getState, { generateId, getTimestamp }) => {
    const unfinishedDraft = selectRecordDraft(getState(), action.id, 'action_completion');
    const draft: ActionCompletionDraft = {
      ...(unfinishedDraft ?? buildDraftBase(generateId(), action.id, getTimestamp())),
      kind: 'action_completion',
      action_title: action.title,
      status_version: action.status_version,
      values: unfinishedDraft?.values ?? { completion_note: '' },
    };
    dispatch(draftActions.draftSaved(draft));
    return draft.id;
  };
}

export function submitActionCompletion(draftId: string): AppThunk<Promise<SubmitOutcome>> {
  return submitDraft(draftId, 'action_completion', (draft, now) => [
    buildTransitionOperation(
      draft.record_id,
      {
        table: 'corrective_actions',
        transition: 'complete',
        status_version: draft.status_version,
        completion_note: draft.values.completion_note,
        media: draft.media,
      },
      now,
    ),
  ]);
}
