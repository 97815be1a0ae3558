import { createSelector } from '@reduxjs/toolkit';
import { hasDraftContent, type Draft } from '../draft';
import type { RootState } from '../rootReducer';

export function selectDraft(state: RootState, draftId: string): Draft | undefined {
  return state.drafts.entities[draftId];
}

/** The drafts that hold something the user entered, most recently changed first. */
export const selectDrafts = createSelector(
  [(state: RootState) => state.drafts.entities],
  (draftsById) =>
    Object.values(draftsById)
      .filter(hasDraftContent)
      .sort((first, second) => Date.parse(second.updated_at) - Date.parse(first.updated_at)),
);

export function selectDraftWithOpenGallery(state: RootState): Draft | undefined {
  return Object.values(state.drafts.entities).find((draft) => draft.is_gallery_open);
}

export function selectMediaProcessingCount(state: RootState, draftId: string): number {
  return state.localMedia.processingCountByDraftId[draftId] ?? 0;
}
