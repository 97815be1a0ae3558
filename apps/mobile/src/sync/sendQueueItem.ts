import { drainActions } from '../store/slices/drainSlice';
import { recordActions } from '../store/slices/recordsSlice';
import { refreshActions } from '../store/slices/refreshSlice';
import type { SyncContext } from '../store/types';
import type { UploadItem, WriteItem } from './queueItem';
import { MissingFileError } from './retryPolicy';

/** Sends a write and caches the server's copy of its record. Returns false if it was not sent. */
export async function sendWriteItem(context: SyncContext, item: WriteItem): Promise<boolean> {
  const { backend, tokens, store, persistence, runRecordCall, sessionSignal } = context;
  const request = {
    table: item.table,
    id: item.record_id,
    fields: item.payload,
    idempotencyKey: item.id,
  };
  const isSent = await runRecordCall(() =>
    tokens.callWithToken(async (accessToken) => {
      // The user can discard the item while it waits for another call or for a token.
      if (!(item.id in store.getState().queue.entities)) return false;
      const tableRecord = await backend.upsertRecord(request, {
        accessToken,
        signal: sessionSignal,
      });
      store.dispatch(recordActions.recordsReceived([tableRecord]));
      return true;
    }),
  );
  // The copy is stored before the item is removed, so a restart always finds one of them. If this
  // write fails, the server still has the record, and the next refresh loads it.
  await persistence.flushSlice('records');
  return isSent;
}

export async function sendUploadItem(
  context: SyncContext,
  item: UploadItem,
  signal: AbortSignal,
): Promise<void> {
  const { backend, tokens, store, files } = context;
  const { relative_path, size_bytes, ...upload } = item.payload;
  const file = await files.openMediaFile(relative_path);
  if (!file) throw new MissingFileError(`no file at ${relative_path}`);

  function onProgress(sentBytes: number): void {
    store.dispatch(drainActions.uploadProgressed({ itemId: item.id, sentBytes }));
  }

  await tokens.callWithToken((accessToken) => {
    const options = { accessToken, signal, onProgress };
    return upload.kind === 'video'
      ? backend.uploadMediaResumable(upload, file, options)
      : backend.uploadMedia(upload, file, options);
  });
  // A record that arrived before this file still lists it as pending.
  if (item.record_id in store.getState().records.entities) {
    store.dispatch(refreshActions.recordChanged(item.record_id));
  }
}
