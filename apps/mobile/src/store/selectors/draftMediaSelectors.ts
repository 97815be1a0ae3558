import type { Media } from '@toeboard/shared';
import type { DraftMedia } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectDraft } from './draftSelectors';
import { selectRecord } from './recordSelectors';

/** The media that the draft's record already has and will keep. Returns a new array on each call. */
export function selectDraftRecordMedia(state: RootState, draftId: string): Media[] {
  const draft = selectDraft(state, draftId);
  // Each inspection answer is a media parent with its own limit.
  if (!draft || draft.kind === 'inspection_answer') return [];
  const removedIds = draft.kind === 'report_edit' ? draft.removed_media_ids : [];
  const media = selectRecord(state, draft.record_id)?.record.media ?? [];
  return media.filter(({ id }) => !removedIds.includes(id));
}

export function selectMediaProcessingCount(state: RootState, draftId: string): number {
  return state.localMedia.processingCountByDraftId[draftId] ?? 0;
}

export function selectMediaFailureCount(state: RootState, draftId: string): number {
  return state.localMedia.failureCountByDraftId[draftId] ?? 0;
}

/** Leaves out the photos that are about to be replaced. Returns a new array on each call. */
export function selectVisibleDraftMedia(state: RootState, draftId: string): DraftMedia[] {
  const media = selectDraft(state, draftId)?.media ?? [];
  return media.filter(({ id }) => !state.localMedia.processingMediaIds.includes(id));
}
