import type { RecordBase } from '@toeboard/shared';
import type { ActionDraft, DraftMedia, ReportDraft } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectLocalMediaFile } from '../selectors/storageSelectors';
import { draftActions } from '../slices/draftsSlice';
import type { AppThunk } from '../types';
import { flushDrafts } from './draftCommands';
import { discardRecordItems } from './queueCommands';

/** The record's media whose files are on this phone. */
export function listLocalMedia(state: RootState, record: RecordBase): DraftMedia[] {
  return record.media.flatMap(({ id, kind, duration_ms }) => {
    const file = selectLocalMediaFile(state, id);
    if (!file) return [];
    return [
      { id, kind, duration_ms, relative_path: file.relativePath, size_bytes: file.sizeBytes },
    ];
  });
}

/** Stores `draft` before it removes its record's queue items, so an interruption loses nothing. */
export function replaceItemsWithDraft(draft: ReportDraft | ActionDraft): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(draftActions.draftSaved(draft));
    try {
      await dispatch(flushDrafts());
      await dispatch(discardRecordItems(draft.record_id));
    } catch (error) {
      dispatch(draftActions.draftsRemoved([draft.id]));
      throw error;
    }
  };
}
