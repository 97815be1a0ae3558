import {
  selectNextQueueItem,
  selectRecordQueueItems,
  selectReport,
  selectSessionEndReason,
  type RootState,
} from '../../../store';
import { isWriteItem } from '../../../sync/queueItem';
import { isItemFailed } from '../../../sync/retryPolicy';

/** `waiting`: the phone is offline or the queue is in back-off. `paused`: the session has ended. */
export type DeliveryStatus = 'sending' | 'waiting' | 'paused' | 'failed' | 'received' | 'discarded';

export function selectDeliveryStatus(state: RootState, reportId: string): DeliveryStatus {
  const writeItem = selectRecordQueueItems(state, reportId).find(isWriteItem);
  if (!writeItem) return selectReport(state, reportId) ? 'received' : 'discarded';
  if (isItemFailed(writeItem)) return 'failed';
  if (selectSessionEndReason(state)) return 'paused';
  return selectNextQueueItem(state) ? 'sending' : 'waiting';
}
