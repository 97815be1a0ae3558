import type { QueueItem, QueueOperation } from '../../sync/queueItem';
import { movePartitionToFront } from '../../sync/queueOrder';
import { selectQueueItems, selectRecordQueueItems } from '../selectors/queueSelectors';
import { drainActions } from '../slices/drainSlice';
import { queueActions } from '../slices/queueSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';

function listItemIds(items: QueueItem[]): string[] {
  return items.map((item) => item.id);
}

/**
 * Appends one command's operations to the queue in one write. Resolves once they are durable; until
 * then they are neither shown nor sent. If the write fails, the queue is left as it was.
 */
export function enqueueItems(operations: QueueOperation[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, clock, generateId }) => {
    const lastSequenceNumber = Object.values(getState().queue.entities).reduce(
      (maximum, item) => Math.max(maximum, item.sequence_number),
      0,
    );
    const items = operations.map((operation, index) => ({
      ...operation,
      id: generateId(),
      sequence_number: lastSequenceNumber + 1 + index,
      attempts: 0,
      last_error: null,
      created_at: clock.getTimeMs(),
    }));

    dispatch(queueActions.itemsEnqueued(items));
    const writeResult = await persistence.commitSlice('queue', (result) => {
      if (result === 'failed') dispatch(queueActions.itemsRemoved(listItemIds(items)));
      dispatch(drainActions.enqueueFinished(listItemIds(items)));
    });
    if (writeResult === 'failed')
      throw new CommandError('storage_failed', `could not store ${items.length} queue items`);
  };
}

/** Removes every queue item of a record. If their rows cannot be deleted, the items stay. */
export function discardRecordItems(recordId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const items = selectRecordQueueItems(getState(), recordId);
    dispatch(queueActions.itemsRemoved(listItemIds(items)));
    const writeResult = await persistence.commitSlice('queue', (result) => {
      if (result !== 'complete') dispatch(queueActions.itemsReplaced(items));
    });
    if (writeResult === 'complete') return;
    throw new CommandError(
      'storage_failed',
      `could not delete the queue items of record ${recordId}`,
    );
  };
}

/** Makes a record's refused items, and its items in back-off, due now. */
export function retryRecordItems(recordId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(queueActions.itemsRetried(listItemIds(selectRecordQueueItems(getState(), recordId))));
  };
}

/** Moves the record's whole partition to the front, which interrupts an upload in flight. */
export function sendRecordFirst(recordId: string): AppThunk {
  return (dispatch, getState) => {
    const [firstItem] = selectRecordQueueItems(getState(), recordId);
    if (!firstItem) return;
    const movedItems = movePartitionToFront(selectQueueItems(getState()), firstItem.partition_key);
    dispatch(queueActions.itemsReplaced(movedItems));
    dispatch(drainActions.backOffEnded(listItemIds(movedItems)));
  };
}
