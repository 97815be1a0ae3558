import { MODULE_BY_SOURCE_TYPE, type CorrectiveAction } from '@toeboard/shared';
import { buildDraftBase } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectCanEditActionAsDraft, selectRefusedCreation } from '../selectors/queueSelectors';
import { selectAction } from '../selectors/recordSelectors';
import { selectHasModule } from '../selectors/sessionSelectors';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { listLocalMedia, replaceItemsWithDraft } from './replaceItemsWithDraft';

/** True when the action would be refused again unless it loses its link. */
function selectIsSourceRefused(state: RootState, { id, source_type }: CorrectiveAction): boolean {
  if (source_type === 'none') return false;
  if (!selectHasModule(state, MODULE_BY_SOURCE_TYPE[source_type])) return true;
  const error = selectRefusedCreation(state, id)?.last_error;
  return error?.code === 'forbidden' || error?.fields?.source_id !== undefined;
}

/** Turns a new action that the server refused back into a draft with the same id, text and media. */
export function editActionAsDraft(actionId: string): AppThunk<Promise<{ isUnlinked: boolean }>> {
  return async (dispatch, getState, { getTimestamp }) => {
    const action = selectAction(getState(), actionId);
    if (!action || !selectCanEditActionAsDraft(getState(), actionId)) {
      throw new CommandError('draft_missing', `action ${actionId} is not a refused new action`);
    }
    const { title, description, owner_id, due_date, site_id } = action;
    const isUnlinked = selectIsSourceRefused(getState(), action);
    await dispatch(
      replaceItemsWithDraft({
        ...buildDraftBase(actionId, actionId, getTimestamp()),
        kind: 'new_action',
        source_type: isUnlinked ? 'none' : action.source_type,
        source_id: isUnlinked ? null : action.source_id,
        initial_values: { title: '', description: '', owner_id: null, due_date: null, site_id },
        values: { title, description, owner_id, due_date, site_id },
        media: listLocalMedia(getState(), action),
      }),
    );
    return { isUnlinked };
  };
}
