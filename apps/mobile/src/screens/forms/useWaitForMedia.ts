import { useAppStore } from '../../hooks';
import { selectMediaFailureCount, selectMediaProcessingCount } from '../../store';
import { waitUntil } from './waitUntil';

/**
 * Returns a function that waits for the files that are being attached to a draft, and resolves to
 * false if any was refused.
 */
export function useWaitForMedia(draftId: string): () => Promise<boolean> {
  const store = useAppStore();

  return async function waitForMedia() {
    const initialFailureCount = selectMediaFailureCount(store.getState(), draftId);
    await waitUntil(store, (state) => selectMediaProcessingCount(state, draftId) === 0);
    return selectMediaFailureCount(store.getState(), draftId) === initialFailureCount;
  };
}
