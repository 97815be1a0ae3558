import {
  ConflictError,
  parseRecordUpsert,
  type BackendClient,
  type RequestOptions,
  type TableRecord,
} from '@toeboard/shared';
import { drainActions } from '../store/slices/drainSlice';
import { recordActions } from '../store/slices/recordsSlice';
import { refreshActions } from '../store/slices/refreshSlice';
import type { SyncContext } from '../store/types';
import type { UploadItem, WriteItem } from './queueItem';
import { MissingFileError } from './retryPolicy';

function requestWrite(
  backend: BackendClient,
  item: WriteItem,
  options: RequestOptions,
): Promise<TableRecord> {
  const { id: idempotencyKey, record_id: id } = item;
  return item.op === 'transition'
    ? backend.transitionRecord({ id, body: item.payload, idempotencyKey }, options)
    : backend.upsertRecord(
        { ...parseRecordUpsert(item.table, id, item.payload), idempotencyKey },
        options,
      );
}

/**
 * Sends a write and caches the server's copy of its record, which a conflict also carries. Returns
 * false if the write was not sent.
 */
export async function sendWriteItem(context: SyncContext, item: WriteItem): Promise<boolean> {
  const { backend, tokens, store, persistence, runRecordCall, sessionSignal } = context;

  async function sendRequest(accessToken: string): Promise<boolean> {
    // A command can discard or replace the item while it waits for storage, a call or a token.
    if (store.getState().queue.entities[item.id] !== item) return false;
    try {
      const serverCopy = await requestWrite(backend, item, { accessToken, signal: sessionSignal });
      store.dispatch(recordActions.recordsReceived([serverCopy]));
      return true;
    } catch (error) {
      if (error instanceof ConflictError)
        store.dispatch(recordActions.recordsReceived([error.serverCopy]));
      throw error;
    }
  }

  // A Retry or an unlinking is stored first, so that a kill or a rollback cannot restore an
  // earlier version of an item that the server has accepted.
  await persistence.flushSlice('queue');
  const isSent = await runRecordCall(() => tokens.callWithToken(sendRequest));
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
