import { LIMITS, listPageRecords, type Manifest } from '@toeboard/shared';
import type { Draft } from '../store/drafts';
import {
  selectIsRecordPinned,
  selectOnDemandRecordIds,
} from '../store/selectors/openRecordSelectors';
import { selectQueueItemsByRecordId } from '../store/selectors/queueSelectors';
import { etagActions } from '../store/slices/etagsSlice';
import { openRecordActions } from '../store/slices/openRecordsSlice';
import { recordActions } from '../store/slices/recordsSlice';
import type { AppStore, SyncContext } from '../store/types';
import { calculateManifestChecksum, restoreManifest } from './storedEtags';

const REPORT_DRAFT_KINDS: Draft['kind'][] = ['new_report', 'report_edit', 'report_media'];

/**
 * A record with queue items or a report draft stays cached, because unsent work is shown on top of
 * it. Other drafts need no cached copy, and the copy's absence is how they detect a reassignment.
 */
function dropRecords(store: AppStore, recordIds: string[]): void {
  const state = store.getState();
  const itemsByRecordId = selectQueueItemsByRecordId(state);
  const draftRecordIds = new Set(
    Object.values(state.drafts.entities)
      .filter(({ kind }) => REPORT_DRAFT_KINDS.includes(kind))
      .map((draft) => draft.record_id),
  );
  const droppableIds = recordIds.filter(
    (id) => !itemsByRecordId.has(id) && !draftRecordIds.has(id),
  );
  if (droppableIds.length > 0) store.dispatch(recordActions.recordsDropped(droppableIds));
}

async function loadRecordBatch(context: SyncContext, ids: string[]): Promise<void> {
  const { backend, tokens, store, sessionSignal } = context;
  const page = await tokens.callWithToken((accessToken) =>
    backend.getWorkingSet({ ids }, { accessToken, signal: sessionSignal }),
  );
  const records = listPageRecords(page);
  const receivedIds = new Set(records.map(({ record }) => record.id));
  store.dispatch(recordActions.recordsReceived(records));
  dropRecords(
    store,
    ids.filter((id) => !receivedIds.has(id)),
  );
}

/** Caches the server's copy of each record, and drops those that the user may no longer see. */
export async function loadRecords(context: SyncContext, recordIds: string[]): Promise<void> {
  for (let startIndex = 0; startIndex < recordIds.length; startIndex += LIMITS.idsPerRequest) {
    const ids = recordIds.slice(startIndex, startIndex + LIMITS.idsPerRequest);
    await context.runRecordCall(() => loadRecordBatch(context, ids));
  }
}

async function loadManifest(context: SyncContext): Promise<Manifest | undefined> {
  const { backend, tokens, store, responseCache, sessionSignal } = context;
  responseCache.manifest ??= restoreManifest(store.getState());
  const response = await tokens.callWithToken((accessToken) =>
    backend.getManifest(responseCache.manifest?.etag ?? null, {
      accessToken,
      signal: sessionSignal,
    }),
  );
  if (response) {
    responseCache.manifest = response;
    const checksum = calculateManifestChecksum(response.body);
    store.dispatch(
      etagActions.etagReceived({ resourceName: 'manifest', etag: response.etag, checksum }),
    );
  }
  return responseCache.manifest?.body;
}

/** Drops the cached records that the manifest does not list, and returns the ids that differ. */
async function compareWithManifest(context: SyncContext): Promise<string[]> {
  const { store } = context;
  const manifest = await loadManifest(context);
  if (!manifest) return [];

  const { entries } = manifest;
  const cachedRecords = store.getState().records.entities;
  const listedIds = new Set(entries.map(({ id }) => id));
  const unlistedIds = Object.keys(cachedRecords).filter((id) => !listedIds.has(id));
  // An old record that is on screen is reloaded, which drops it only if the user lost access.
  const pinnedIds = unlistedIds.filter((id) => selectIsRecordPinned(store.getState(), id));
  dropRecords(
    store,
    unlistedIds.filter((id) => !pinnedIds.includes(id)),
  );
  const enteredIds = selectOnDemandRecordIds(store.getState()).filter((id) => listedIds.has(id));
  if (enteredIds.length > 0) store.dispatch(openRecordActions.recordsEnteredWorkingSet(enteredIds));
  const changedIds = entries
    .filter(({ id, updated_at }) => cachedRecords[id]?.record.updated_at !== updated_at)
    .map(({ id }) => id);
  return [...changedIds, ...pinnedIds];
}

/** Makes the cache equal to the user's working set on the server. */
export async function refreshRecords(context: SyncContext): Promise<void> {
  const staleIds = await context.runRecordCall(() => compareWithManifest(context));
  await loadRecords(context, staleIds);
}
