import { selectDraft, selectMediaProcessingCount, type AppStore } from '../../../store';
import { waitUntil } from './waitUntil';

function listMediaIds(store: AppStore, draftId: string): string[] {
  return selectDraft(store.getState(), draftId)?.media.map(({ id }) => id) ?? [];
}

/** Waits for the files that are being attached to a draft. Resolves to false if any was refused. */
export async function waitForMedia(store: AppStore, draftId: string): Promise<boolean> {
  const getPendingCount = (): number => selectMediaProcessingCount(store.getState(), draftId);
  const previousIds = listMediaIds(store, draftId);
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
