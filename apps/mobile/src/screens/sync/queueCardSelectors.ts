import { createSelector } from '@reduxjs/toolkit';
import {
  selectActiveItem,
  selectIsOffline,
  selectQueueItems,
  selectRecordQueueItems,
  selectRetryTimeMs,
  selectSessionEndReason,
  type RootState,
} from '../../store';
import { isUploadItem, isWriteItem, type QueueItem } from '../../sync/queueItem';
import { isItemFailed, isItemRefused } from '../../sync/retryPolicy';

/** Why an item that has failed before is not in flight. */
export type WaitReason = 'refused' | 'session_ended' | 'offline' | 'queue_order';

/** The record whose items hold back the rest of the queue. */
export const selectFrontRecordId = createSelector(
  [selectQueueItems, selectActiveItem],
  (items, activeItem) =>
    items.find((item) => item === activeItem || !isItemFailed(item))?.record_id,
);

export function selectRecordActiveItem(state: RootState, recordId: string): QueueItem | undefined {
  const activeItem = selectActiveItem(state);
  return activeItem?.record_id === recordId ? activeItem : undefined;
}

/** True when the server is known to hold the record: its copy is cached, or only uploads remain. */
export function selectIsRecordReceived(state: RootState, recordId: string): boolean {
  return (
    recordId in state.records.entities || !selectRecordQueueItems(state, recordId).some(isWriteItem)
  );
}

function selectItemInBackOff(state: RootState, recordId: string): QueueItem | undefined {
  return selectRecordQueueItems(state, recordId).find(
    (item) => selectRetryTimeMs(state, item.id) !== undefined,
  );
}

/** The item whose attempt count the record's card shows. */
export function selectAttemptedItem(state: RootState, recordId: string): QueueItem | undefined {
  return (
    selectItemInBackOff(state, recordId) ??
    selectRecordQueueItems(state, recordId).find((item) => item.attempts > 0)
  );
}

export function selectWaitReason(state: RootState, item: QueueItem): WaitReason {
  if (isItemRefused(item)) return 'refused';
  if (selectSessionEndReason(state)) return 'session_ended';
  return selectIsOffline(state) ? 'offline' : 'queue_order';
}

export function selectCanRetry(state: RootState, recordId: string): boolean {
  if (selectRecordActiveItem(state, recordId)) return false;
  const hasFailedItem = selectRecordQueueItems(state, recordId).some(isItemFailed);
  return hasFailedItem || selectItemInBackOff(state, recordId) !== undefined;
}

/** True when the record waits behind another record, or its write waits behind its own uploads. */
export function selectCanSendFirst(state: RootState, recordId: string): boolean {
  const items = selectRecordQueueItems(state, recordId);
  if (items.filter(isWriteItem).some(isItemFailed)) return false;
  const nextItem = items.find((item) => !isItemFailed(item));
  if (!nextItem) return false;
  if (selectFrontRecordId(state) !== recordId) return true;
  return isUploadItem(nextItem) && items.some(isWriteItem);
}
