import { useAppStore } from '../../hooks';
import {
  selectDraftWithAnswers,
  selectMediaFailureCount,
  selectMediaProcessingCount,
} from '../../store';
import { waitUntil } from '../../store/waitUntil';
import { usePhotoProcessing } from '../media';

/**
 * Returns a function that finishes attaching the media of a draft, or of a run and its answers, and
 * resolves to false if any file failed meanwhile.
 */
export function useWaitForMedia(draftId: string): () => Promise<boolean> {
  const store = useAppStore();
  const { retryUnprocessedPhotos } = usePhotoProcessing();

  async function waitForDraftMedia(id: string): Promise<boolean> {
    const initialFailureCount = selectMediaFailureCount(store.getState(), id);
    retryUnprocessedPhotos(id);
    await waitUntil(store, (state) => selectMediaProcessingCount(state, id) === 0);
    return selectMediaFailureCount(store.getState(), id) === initialFailureCount;
  }

  return async function waitForMedia() {
    const drafts = selectDraftWithAnswers(store.getState(), draftId);
    const results = await Promise.all(drafts.map(({ id }) => waitForDraftMedia(id)));
    return results.every(Boolean);
  };
}
