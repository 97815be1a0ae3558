import {
  hasDraftContent,
  selectDraft,
  selectMediaProcessingCount,
  type RootState,
} from '../../store';

/** Media that is still being attached counts as content. */
export function selectHasDraftContent(state: RootState, draftId: string): boolean {
  const draft = selectDraft(state, draftId);
  if (!draft) return false;
  return hasDraftContent(draft) || selectMediaProcessingCount(state, draftId) > 0;
}
