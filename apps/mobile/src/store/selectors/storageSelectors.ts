import type { StoredFile } from '../dependencies';
import type { RootState } from '../rootReducer';
import { DURABLE_SLICE_NAMES } from '../slices/storageSlice';

export function selectLocalMediaFile(state: RootState, mediaId: string): StoredFile | undefined {
  return state.localMedia.filesByMediaId[mediaId];
}

/** Queue items and drafts that are stored but could not be read. Their rows and files are kept. */
export function selectUnreadableWorkCount({ storage }: RootState): number {
  const { queue, drafts } = storage.readResults;
  return (queue?.unreadableRowCount ?? 0) + (drafts?.unreadableRowCount ?? 0);
}

/** True while cached records or configuration were unreadable and have not been fetched again. */
export function selectIsCacheIncomplete({ storage, refresh }: RootState): boolean {
  if (refresh.lastOutcome === 'succeeded') return false;
  const { records, config } = storage.readResults;
  return [records, config].some(
    (result) => result && (result.hasFailed || result.unreadableRowCount > 0),
  );
}

/** True while the latest change to the queue or to a draft exists only in memory. */
export function selectHasUnsavedWork({ storage }: RootState): boolean {
  return DURABLE_SLICE_NAMES.some((sliceName) => storage.writeResults[sliceName] === 'failed');
}

export function selectIsStorageNearlyFull(state: RootState): boolean {
  return state.storage.isNearlyFull;
}
