import type { Action } from '@reduxjs/toolkit';
import { MEBIBYTE } from '@toeboard/shared';
import { buffers } from 'redux-saga';
import { actionChannel, call, take, type SagaGenerator } from 'typed-redux-saga';
import { connectionActions } from '../store/slices/connectionSlice';
import { draftActions } from '../store/slices/draftsSlice';
import { localMediaActions } from '../store/slices/localMediaSlice';
import { queueActions } from '../store/slices/queueSlice';
import { recordActions } from '../store/slices/recordsSlice';
import { DURABLE_SLICE_NAMES, storageActions } from '../store/slices/storageSlice';
import type { SyncContext } from '../store/types';
import { findDeletableFiles } from './mediaRetention';

/** Below this much free space, a few videos would fill the phone. */
export const LOW_STORAGE_BYTES = 300 * MEBIBYTE;

const CLEANUP_TRIGGERS = [
  connectionActions.foregroundChanged.type,
  draftActions.draftMediaChanged.type,
  draftActions.draftsRemoved.type,
  localMediaActions.filesAdded.type,
  queueActions.itemsRemoved.type,
  recordActions.recordsDropped.type,
];

async function checkFreeSpace({ files, store }: SyncContext): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  store.dispatch(
    storageActions.freeSpaceChecked({ isNearlyFull: availableBytes < LOW_STORAGE_BYTES }),
  );
}

async function deleteUnneededFiles(context: SyncContext): Promise<void> {
  const { files, store, persistence } = context;
  const flushedState = store.getState();
  if (findDeletableFiles(flushedState).length === 0) return;
  // A stored draft or queue item that still refers to a file would return after a restart.
  const writeResults = await Promise.all(DURABLE_SLICE_NAMES.map(persistence.flushSlice));
  if (writeResults.some((result) => result !== 'complete')) return;

  // A change made during the writes is not stored yet, and its command may still undo it.
  const state = store.getState();
  if (DURABLE_SLICE_NAMES.some((name) => state[name].entities !== flushedState[name].entities)) {
    return deleteUnneededFiles(context);
  }
  const deletableFiles = findDeletableFiles(state);
  store.dispatch(localMediaActions.filesRemoved(deletableFiles));
  for (const { relativePath } of deletableFiles) await files.deleteFile(relativePath);
}

/** Deletes unneeded media files and watches the free space, at start and after each trigger. */
export function* cleanUpLocalMedia(context: SyncContext): SagaGenerator<void> {
  const triggers = yield* actionChannel(CLEANUP_TRIGGERS, buffers.sliding<Action>(1));
  while (true) {
    yield* call(() => checkFreeSpace(context).catch(context.logError));
    yield* call(() => deleteUnneededFiles(context).catch(context.logError));
    yield* take(triggers);
  }
}
