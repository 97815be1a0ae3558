import { hasDraftContent, type Draft } from '../draft';
import type { RootState } from '../rootReducer';
import { selectDraft, selectMediaProcessingCount } from '../selectors/draftSelectors';
import { selectIsRecordSubmitted } from '../selectors/recordSelectors';
import { draftActions } from '../slices/draftsSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';

export function requireDraft(state: RootState, draftId: string): Draft {
  const draft = selectDraft(state, draftId);
  if (!draft) throw new CommandError('draft_missing', `no draft with id ${draftId}`);
  return draft;
}

/** Writes every draft now, without waiting for the automatic save. */
export function flushDrafts(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { persistence }) => {
    if ((await persistence.flushSlice('drafts')) !== 'failed') return;
    throw new CommandError('storage_failed', 'could not store the drafts');
  };
}

/** Deletes a draft. Its files are deleted once nothing stored refers to them. */
export function deleteDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(draftActions.draftsRemoved([draftId]));
    await persistence.flushSlice('drafts');
  };
}

/** Removes the drafts of forms that were opened and left without input. */
export function removeEmptyDrafts(): AppThunk {
  return (dispatch, getState) => {
    const emptyDrafts = Object.values(getState().drafts.entities).filter(
      (draft) =>
        !hasDraftContent(draft) &&
        !draft.is_gallery_open &&
        selectMediaProcessingCount(getState(), draft.id) === 0,
    );
    dispatch(draftActions.draftsRemoved(emptyDrafts.map(({ id }) => id)));
  };
}

/** Finishes a submit that was interrupted between storing its queue items and deleting its draft. */
export function removeSubmittedDrafts(): AppThunk {
  return (dispatch, getState) => {
    const draftIds = Object.keys(getState().drafts.entities);
    dispatch(
      draftActions.draftsRemoved(draftIds.filter((id) => selectIsRecordSubmitted(getState(), id))),
    );
  };
}
