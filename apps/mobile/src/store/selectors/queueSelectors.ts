import { createSelector } from '@reduxjs/toolkit';
import { isWriteItem, type QueueItem } from '../../sync/queueItem';
import { sortQueueItems } from '../../sync/queueOrder';
import { isItemFailed, isItemRefused } from '../../sync/retryPolicy';
import type { RootState } from '../rootReducer';
import { STABLE_LIST } from './lists';

export type SyncState = 'queued' | 'syncing' | 'synced' | 'failed';

const NO_ITEMS: QueueItem[] = [];

/** The durably stored items, in sending order. */
export const selectQueueItems = createSelector(
  [
    (state: RootState) => state.queue.entities,
    (state: RootState) => state.drain.uncommittedItemIds,
  ],
  (itemsById, uncommittedItemIds) =>
    sortQueueItems(Object.values(itemsById).filter(({ id }) => !uncommittedItemIds.includes(id))),
  STABLE_LIST,
);

/** It also counts the items whose first write has not finished. */
export function selectNextSequenceNumber(state: RootState): number {
  return Object.values(state.queue.entities).reduce(
    (nextNumber, item) => Math.max(nextNumber, item.sequence_number + 1),
    1,
  );
}

/** The map's keys are in sending order. */
export const selectQueueItemsByRecordId = createSelector([selectQueueItems], (items) => {
  const itemsByRecordId = new Map<string, QueueItem[]>();
  for (const item of items) {
    itemsByRecordId.set(item.record_id, [...(itemsByRecordId.get(item.record_id) ?? []), item]);
  }
  return itemsByRecordId;
});

export function selectRecordQueueItems(state: RootState, recordId: string): QueueItem[] {
  return selectQueueItemsByRecordId(state).get(recordId) ?? NO_ITEMS;
}

/** Users count records: a report with two photos is one item waiting. */
export function selectQueuedRecordCount(state: RootState): number {
  return selectQueueItemsByRecordId(state).size;
}

export const selectFailedRecordIds = createSelector(
  [selectQueueItemsByRecordId],
  (itemsByRecordId) =>
    [...itemsByRecordId]
      .filter(([, items]) => items.some(isItemFailed))
      .map(([recordId]) => recordId),
  STABLE_LIST,
);

export const selectPendingRecordIds = createSelector(
  [selectQueueItemsByRecordId],
  (itemsByRecordId) =>
    [...itemsByRecordId]
      .filter(([, items]) => !items.some(isItemFailed))
      .map(([recordId]) => recordId),
  STABLE_LIST,
);

/** The item that is in flight. */
export function selectActiveItem(state: RootState): QueueItem | undefined {
  const { activeItemId } = state.drain;
  return activeItemId === null ? undefined : state.queue.entities[activeItemId];
}

export function selectActiveSentBytes(state: RootState): number {
  return state.drain.activeSentBytes;
}

export function selectRetryTimeMs(state: RootState, itemId: string): number | undefined {
  return state.drain.retryTimeMsByItemId[itemId];
}

export function selectSyncState(state: RootState, recordId: string): SyncState {
  const items = selectRecordQueueItems(state, recordId);
  if (items.length === 0) return 'synced';
  if (selectActiveItem(state)?.record_id === recordId) return 'syncing';
  return items.some(isItemFailed) ? 'failed' : 'queued';
}

/** The upsert of a record that the server refused to create. */
export function selectRefusedCreation(state: RootState, recordId: string): QueueItem | undefined {
  if (recordId in state.records.entities) return undefined;
  return selectRecordQueueItems(state, recordId)
    .filter((item) => item.draft_id === recordId)
    .find((item) => item.op === 'upsert' && isItemRefused(item));
}

/** True for a report that the server refused to create. */
export function selectCanEditReportAsDraft(state: RootState, recordId: string): boolean {
  return selectRefusedCreation(state, recordId)?.table === 'reports';
}

/** A draft cannot hold the note and photos of a queued transition, so such an action stays queued. */
export function selectCanEditActionAsDraft(state: RootState, recordId: string): boolean {
  return (
    selectRefusedCreation(state, recordId)?.table === 'corrective_actions' &&
    selectRecordQueueItems(state, recordId).every((item) => item.op !== 'transition')
  );
}

/** Further changes to such a record would wait behind the refused one, so screens offer none. */
export function selectHasRefusedWrite(state: RootState, recordId: string): boolean {
  return selectRecordQueueItems(state, recordId).filter(isWriteItem).some(isItemRefused);
}
