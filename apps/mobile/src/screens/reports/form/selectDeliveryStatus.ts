import {
  selectNextQueueItem,
  selectRecordQueueItems,
  selectReport,
  type RootState,
} from '../../../store';
import { isWriteItem } from '../../../sync/queueItem';
import { isItemFailed } from '../../../sync/retryPolicy';

/** `waiting`: the phone is offline, the session has ended, or the queue is in back-off. */
export type DeliveryStatus = 'sending' | 'waiting' | 'failed' | 'received' | 'discarded';

export function selectDeliveryStatus(state: RootState, reportId: string): DeliveryStatus {
  const writeItem = selectRecordQueueItems(state, reportId).find(isWriteItem);
  if (!writeItem) return selectReport(state, reportId) ? 'received' : 'discarded';
  if (isItemFailed(writeItem)) return 'failed';
  return selectNextQueueItem(state) ? 'sending' : 'waiting';
}
