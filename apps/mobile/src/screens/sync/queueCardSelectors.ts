import { createSelector } from '@reduxjs/toolkit';
import type { TableRecord } from '@toeboard/shared';
import {
  selectActiveItem,
  selectCanSendAsAdHoc,
  selectDrafts,
  selectIsOffline,
  selectLinkedActions,
  selectQueueItems,
  selectRecordQueueItems,
  selectRetryTimeMs,
  selectSessionEndReason,
  type RootState,
} from '../../store';
import { isUploadItem, isWriteItem, type QueueItem } from '../../sync/queueItem';
import { isItemFailed, isItemInConflict, isItemRefused } from '../../sync/retryPolicy';
import { findInspectionCompletion } from './queuedChanges';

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

export function selectServerCopy(state: RootState, recordId: string): TableRecord | undefined {
  return state.records.entities[recordId];
}

/** Another record of the same partition, whose failed write holds this record back. */
export function selectBlockingRecordId(state: RootState, recordId: string): string | undefined {
  const [firstItem] = selectRecordQueueItems(state, recordId);
  if (!firstItem) return undefined;
  return selectQueueItems(state)
    .filter((item) => item.partition_key === firstItem.partition_key)
    .filter((item) => item.sequence_number < firstItem.sequence_number)
    .find((item) => isWriteItem(item) && isItemFailed(item) && !isItemInConflict(item))?.record_id;
}

/** The actions, drafts included, whose source exists only in the record's queue items. */
export function selectDependentActionCount(state: RootState, recordId: string): number {
  const answers = findInspectionCompletion(selectRecordQueueItems(state, recordId))?.answers ?? [];
  const sourceIds = answers.map(({ id }) => id);
  if (!selectServerCopy(state, recordId)) sourceIds.push(recordId);
  const actions = sourceIds.flatMap((sourceId) => selectLinkedActions(state, sourceId));
  const drafts = selectDrafts(state).filter(
    (draft) => draft.kind === 'new_action' && sourceIds.some((id) => id === draft.source_id),
  );
  return actions.length + drafts.length;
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

/** True when someone else changed the record first, so that the same request cannot succeed. */
export function selectHasConflict(state: RootState, recordId: string): boolean {
  return (
    selectRecordQueueItems(state, recordId).some(isItemInConflict) ||
    selectCanSendAsAdHoc(state, recordId)
  );
}

/** A `close` that has the report's current `status_version` can conflict only with open actions. */
export function selectIsCloseBlockedByActions(state: RootState, recordId: string): boolean {
  const item = selectRecordQueueItems(state, recordId).find(isItemInConflict);
  if (item?.op !== 'transition' || item.table !== 'reports') return false;
  const serverVersion = selectServerCopy(state, recordId)?.record.status_version;
  return item.payload.transition === 'close' && item.payload.status_version === serverVersion;
}

export function selectCanRetry(state: RootState, recordId: string): boolean {
  if (selectRecordActiveItem(state, recordId) || selectHasConflict(state, recordId)) return false;
  const hasFailedItem = selectRecordQueueItems(state, recordId).some(isItemFailed);
  return hasFailedItem || selectItemInBackOff(state, recordId) !== undefined;
}

/** True when the record waits behind another record, or its write waits behind its own uploads. */
export function selectCanSendFirst(state: RootState, recordId: string): boolean {
  const items = selectRecordQueueItems(state, recordId);
  if (items.filter(isWriteItem).some(isItemFailed)) return false;
  if (selectBlockingRecordId(state, recordId) !== undefined) return false;
  const nextItem = items.find((item) => !isItemFailed(item));
  if (!nextItem) return false;
  if (selectFrontRecordId(state) !== recordId) return true;
  return isUploadItem(nextItem) && items.some(isWriteItem);
}
