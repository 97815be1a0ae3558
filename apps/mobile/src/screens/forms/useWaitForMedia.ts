import { useEffect, useRef } from 'react';
import { useAppStore } from '../../hooks';
import { selectDraft, selectMediaProcessingCount, type AppStore } from '../../store';
import { waitUntil } from './waitUntil';

function listMediaIds(store: AppStore, draftId: string): string[] {
  return selectDraft(store.getState(), draftId)?.media.map(({ id }) => id) ?? [];
}

/** `previousIds` lists the media that no running task has added. */
async function waitForMedia(
  store: AppStore,
  draftId: string,
  previousIds: string[],
): Promise<boolean> {
  const getPendingCount = (): number => selectMediaProcessingCount(store.getState(), draftId);
  const initialCount = getPendingCount();

  // A gallery pick counts as one task until it returns and starts a task for each of its files.
  let startedCount = 0;
  let previousCount = initialCount;
  const unsubscribe = store.subscribe(() => {
    startedCount += Math.max(getPendingCount() - previousCount, 0);
    previousCount = getPendingCount();
  });
  await waitUntil(store, () => getPendingCount() === 0);
  unsubscribe();

  const attachedIds = listMediaIds(store, draftId).filter((id) => !previousIds.includes(id));
  return attachedIds.length >= Math.max(initialCount, startedCount);
}

/**
 * Returns a function that waits for the files that are being attached to a draft, and resolves to
 * false if any was refused.
 */
export function useWaitForMedia(draftId: string): () => Promise<boolean> {
  const store = useAppStore();
  const settledIdsRef = useRef<string[]>([]);

  // A task adds its file to the draft and then waits for the write, so the current list can already
  // contain the result of a running task. The list is therefore read only between tasks.
  useEffect(() => {
    let previousCount = Infinity;
    function updateSettledIds(): void {
      const count = selectMediaProcessingCount(store.getState(), draftId);
      if (count === 0 || count < previousCount) {
        settledIdsRef.current = listMediaIds(store, draftId);
      }
      previousCount = count;
    }
    updateSettledIds();
    return store.subscribe(updateSettledIds);
  }, [store, draftId]);

  return () => waitForMedia(store, draftId, settledIdsRef.current);
}
