import { selectDraft, selectMediaProcessingCount, type AppStore } from '../../../store';
import { waitUntil } from './waitUntil';

function listMediaIds(store: AppStore, draftId: string): string[] {
  return selectDraft(store.getState(), draftId)?.media.map(({ id }) => id) ?? [];
}

/** Waits for the files that are being attached to a draft. Resolves to false if any was refused. */
export async function waitForMedia(store: AppStore, draftId: string): Promise<boolean> {
  const getPendingCount = (): number => selectMediaProcessingCount(store.getState(), draftId);
  const previousIds = listMediaIds(store, draftId);
  let expectedCount = getPendingCount();
  const unsubscribe = store.subscribe(() => {
    expectedCount = Math.max(expectedCount, getPendingCount());
  });

  while (getPendingCount() > 0) {
    await waitUntil(store, () => getPendingCount() === 0);
    // The count is briefly 0 between a capture or pick and the processing of its files.
    await new Promise((resolve) => setTimeout(resolve));
  }
  unsubscribe();

  const attachedIds = listMediaIds(store, draftId).filter((id) => !previousIds.includes(id));
  return attachedIds.length >= expectedCount;
}
