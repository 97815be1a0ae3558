import { hasDraftContent, type Draft, type DraftOfKind } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectMediaProcessingCount } from '../selectors/draftMediaSelectors';
import {
  selectDraft,
  selectDraftOfKind,
  selectDraftWithAnswers,
  selectIsDraftSubmitted,
} from '../selectors/draftSelectors';
import { draftActions } from '../slices/draftsSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';

export function requireDraft(state: RootState, draftId: string): Draft {
  const draft = selectDraft(state, draftId);
  if (!draft) throw new CommandError('draft_missing', `no draft with id ${draftId}`);
  return draft;
}

export function requireDraftOfKind<Kind extends Draft['kind']>(
  state: RootState,
  draftId: string,
  kind: Kind,
): DraftOfKind<Kind> {
  const draft = selectDraftOfKind(state, draftId, kind);
  if (!draft) throw new CommandError('draft_missing', `no ${kind} draft with id ${draftId}`);
  return draft;
}

type DraftWithValues = Extract<Draft, { values: unknown }>;

/** Does nothing once the draft is gone, so a late change, such as a GPS fix, cannot recreate it. */
export function updateDraftValues<Kind extends DraftWithValues['kind']>(
  draftId: string,
  kind: Kind,
  changes: Partial<Extract<DraftWithValues, { kind: Kind }>['values']>,
): AppThunk {
  return (dispatch, getState, { getTimestamp }) => {
    if (!selectDraftOfKind(getState(), draftId, kind)) return;
    dispatch(draftActions.draftValuesChanged({ id: draftId, changes, updated_at: getTimestamp() }));
  };
}

function removeDrafts(draftIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const drafts = draftIds.flatMap((draftId) => selectDraftWithAnswers(getState(), draftId));
    dispatch(draftActions.draftsRemoved(drafts.map(({ id }) => id)));
  };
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
    dispatch(removeDrafts([draftId]));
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
    dispatch(removeDrafts(draftIds.filter((id) => selectIsDraftSubmitted(getState(), id))));
  };
}
