import { createSelector } from '@reduxjs/toolkit';
import { MEBIBYTE, type Media } from '@toeboard/shared';
import type { StoredFile } from '../store/dependencies';
import type { RootState } from '../store/rootReducer';
import {
  selectIsStorageNearlyFull,
  selectUnreadableWorkCount,
} from '../store/selectors/storageSelectors';
import { listItemMedia } from './queueItem';

/** The most that files which the server already holds may occupy on the phone. */
export const MEDIA_CACHE_BYTES = 200 * MEBIBYTE;

function selectServerCopies(state: RootState): RootState['records']['entities'] {
  return state.records.entities;
}

const selectQueuedMediaIds = createSelector(
  [(state: RootState) => state.queue.entities, selectServerCopies],
  (itemsById, serverCopies) => {
    const media = Object.values(itemsById).flatMap((item) => [
      ...listItemMedia(item),
      ...(serverCopies[item.record_id]?.record.media ?? []),
    ]);
    return new Set(media.map(({ id }) => id));
  },
);

const selectDraftMediaIds = createSelector(
  [(state: RootState) => state.drafts.entities],
  (draftsById) =>
    new Set(Object.values(draftsById).flatMap(({ media }) => media.map(({ id }) => id))),
);

/** The ids among `filesByMediaId` whose files the server holds, newest record first. */
function findUploadedIds(state: RootState, filesByMediaId: Map<string, StoredFile>): Set<string> {
  const isUploaded = ({ id, upload_state }: Media): boolean =>
    filesByMediaId.has(id) && upload_state === 'uploaded';
  const uploadedMedia = Object.values(selectServerCopies(state))
    .filter(({ record }) => record.media.some(isUploaded))
    .sort((first, second) => (first.record.received_at < second.record.received_at ? 1 : -1))
    .flatMap(({ record }) => record.media.filter(isUploaded));
  return new Set(uploadedMedia.map(({ id }) => id));
}

/**
 * The files to delete: those that nothing refers to, and uploaded ones beyond the cache size. Files
 * of a draft, or of a record with queue items, are never included.
 */
export function findDeletableFiles(state: RootState): StoredFile[] {
  const queuedIds = selectQueuedMediaIds(state);
  const draftIds = selectDraftMediaIds(state);
  const candidates = new Map(
    Object.entries(state.localMedia.filesByMediaId).filter(
      ([id]) => !queuedIds.has(id) && !draftIds.has(id),
    ),
  );
  if (candidates.size === 0) return [];

  const uploadedIds = findUploadedIds(state, candidates);
  let remainingBytes = selectIsStorageNearlyFull(state) ? 0 : MEDIA_CACHE_BYTES;
  const evictedFiles: StoredFile[] = [];
  for (const file of [...uploadedIds].flatMap((id) => candidates.get(id) ?? [])) {
    remainingBytes -= file.sizeBytes;
    if (remainingBytes < 0) evictedFiles.push(file);
  }

  // An unreadable row may be the only reference to a file.
  if (selectUnreadableWorkCount(state) > 0) return evictedFiles;
  const orphanedFiles = [...candidates]
    .filter(([id]) => !uploadedIds.has(id))
    .map(([, file]) => file);
  return [...evictedFiles, ...orphanedFiles];
}
