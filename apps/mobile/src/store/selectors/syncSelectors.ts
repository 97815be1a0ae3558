import { createSelector } from '@reduxjs/toolkit';
import type { QueueItem } from '../../sync/queueItem';
import { findNextQueueItem } from '../../sync/queueOrder';
import type { RootState } from '../rootReducer';
import { selectQueueItems } from './queueSelectors';

export function selectIsOffline(state: RootState): boolean {
  return state.connection.isOnline === false;
}

export function selectIsForeground(state: RootState): boolean {
  return state.connection.isForeground;
}

export function selectCanSync(state: RootState): boolean {
  return state.connection.isOnline === true && state.session.endReason === null;
}

/** The item whose turn it is, whether or not the phone can sync. */
export const selectDueQueueItem = createSelector(
  [selectQueueItems, (state: RootState) => state.drain.retryTimeMsByItemId],
  (items, retryTimeMsByItemId) =>
    findNextQueueItem(items, (item) => item.id in retryTimeMsByItemId),
);

export function selectNextQueueItem(state: RootState): QueueItem | undefined {
  return selectCanSync(state) ? selectDueQueueItem(state) : undefined;
}

/** True from a sync request until its health check and the refresh that follows have finished. */
export function selectIsRefreshing(state: RootState): boolean {
  const { connection, refresh } = state;
  return (
    connection.isCheckingHealth || refresh.isRunning || (refresh.isDue && selectCanSync(state))
  );
}

export function selectHasRefreshFailed(state: RootState): boolean {
  return state.refresh.lastOutcome === 'failed';
}

/** True when nothing is in flight and nothing can be sent now. */
export function selectIsSyncIdle(state: RootState): boolean {
  return (
    !selectIsRefreshing(state) && state.drain.activeItemId === null && !selectNextQueueItem(state)
  );
}
