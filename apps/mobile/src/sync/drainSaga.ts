import { call, fork, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import {
  selectActiveItem,
  selectQueueItems,
  selectRetryTimeMs,
} from '../store/selectors/queueSelectors';
import { selectDueQueueItem, selectNextQueueItem } from '../store/selectors/syncSelectors';
import { drainActions } from '../store/slices/drainSlice';
import { metadataActions } from '../store/slices/metadataSlice';
import { queueActions } from '../store/slices/queueSlice';
import type { SyncContext } from '../store/types';
import { logUnexpectedError } from './logUnexpectedError';
import { isUploadItem, type QueueItem, type UploadItem } from './queueItem';
import { moveUploadsBehindWrite } from './queueOrder';
import {
  classifySyncError,
  FAILED_ATTEMPT_COUNT,
  getRetryDelayMs,
  isItemRefused,
} from './retryPolicy';
import { waitForDelay, waitForState } from './sagaEffects';
import { sendUploadItem, sendWriteItem } from './sendQueueItem';
import { SessionEndedError } from './tokenManager';

/** Returns when the user discards `item` or moves another item ahead of it. */
function* waitForPreemption(item: QueueItem): SagaGenerator<true> {
  while (true) {
    yield* take([queueActions.itemsRemoved.type, queueActions.itemsReplaced.type]);
    const dueItem = yield* select(selectDueQueueItem);
    if (dueItem?.id !== item.id) return true;
  }
}

/** Returns false if the upload was preempted, which does not count as a failure. */
function* uploadUnlessPreempted(context: SyncContext, item: UploadItem): SagaGenerator<boolean> {
  const abortController = new AbortController();
  try {
    const { isPreempted } = yield* race({
      upload: call(sendUploadItem, context, item, abortController.signal),
      isPreempted: call(waitForPreemption, item),
    });
    return !isPreempted;
  } finally {
    abortController.abort();
  }
}

/** Removes `item` only after the server has acknowledged it. */
function* deliverItem(context: SyncContext, item: QueueItem): SagaGenerator<void> {
  const isAcknowledged = isUploadItem(item)
    ? yield* uploadUnlessPreempted(context, item)
    : yield* call(sendWriteItem, context, item);
  if (!isAcknowledged) return;
  yield* put(queueActions.itemsRemoved([item.id]));
  yield* put(metadataActions.metadataChanged({ last_synced_at: context.getTimestamp() }));
}

/** Counts a failure of the active item, and returns the item unless it was discarded meanwhile. */
function* recordFailure(itemId: string, error: unknown): SagaGenerator<QueueItem | undefined> {
  yield* put(queueActions.itemFailed({ itemId, error: classifySyncError(error) }));
  const item = yield* select(selectActiveItem);
  if (item && isUploadItem(item) && item.attempts === FAILED_ATTEMPT_COUNT) {
    const items = yield* select(selectQueueItems);
    yield* put(queueActions.itemsReplaced(moveUploadsBehindWrite(items, item)));
  }
  return item;
}

/** A timer ends the back-off, so a change of the device clock cannot prolong it. */
function* endBackOffAfter(
  { clock }: SyncContext,
  itemId: string,
  delayMs: number,
): SagaGenerator<void> {
  const { isSkipped } = yield* race({
    delay: call(waitForDelay, clock, delayMs),
    isSkipped: call(() => waitForState((state) => selectRetryTimeMs(state, itemId) === undefined)),
  });
  if (!isSkipped) yield* put(drainActions.backOffEnded([itemId]));
}

/** The only sender of queue items, in the foreground and in the background: one item at a time. */
export function* drainQueue(context: SyncContext): SagaGenerator<void> {
  while (true) {
    const item = yield* waitForState(selectNextQueueItem);
    yield* put(drainActions.attemptStarted(item.id));
    try {
      yield* deliverItem(context, item);
    } catch (error) {
      logUnexpectedError(context, error);
      const failedItem =
        error instanceof SessionEndedError ? undefined : yield* recordFailure(item.id, error);
      if (failedItem && !isItemRefused(failedItem)) {
        const delayMs = getRetryDelayMs(failedItem.attempts);
        const retryTimeMs = context.clock.getTimeMs() + delayMs;
        yield* put(drainActions.backOffStarted({ itemId: item.id, retryTimeMs }));
        yield* fork(endBackOffAfter, context, item.id, delayMs);
      }
    }
    // Not awaited: an item that a restart brings back is acknowledged again without effect.
    void context.persistence.flushSlice('queue');
    yield* put(drainActions.attemptFinished());
  }
}
