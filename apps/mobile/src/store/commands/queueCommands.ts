import { getPartitionKey, unlinkActionItems } from '../../sync/partitions';
import type { QueueItem, QueueOperation } from '../../sync/queueItem';
import { movePartitionToFront } from '../../sync/queueOrder';
import {
  selectNextSequenceNumber,
  selectQueueItems,
  selectRecordQueueItems,
} from '../selectors/queueSelectors';
import { selectRecord } from '../selectors/recordSelectors';
import { draftActions } from '../slices/draftsSlice';
import { drainActions } from '../slices/drainSlice';
import { queueActions } from '../slices/queueSlice';
import { refreshActions } from '../slices/refreshSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';

function listItemIds(items: QueueItem[]): string[] {
  return items.map((item) => item.id);
}

/**
 * Appends one command's operations to the queue in one write. Resolves once they are durable; until
 * then they are neither shown nor sent. If the write fails, the queue is left as it was.
 */
export function enqueueItems(
  operations: QueueOperation[],
  draftId: string | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, clock, generateId }) => {
    const firstSequenceNumber = selectNextSequenceNumber(getState());
    const items = operations.map((operation, index) => ({
      ...operation,
      id: generateId(),
      sequence_number: firstSequenceNumber + index,
      partition_key: getPartitionKey(
        operation.record_id,
        selectRecord(getState(), operation.record_id),
        operations,
      ),
      draft_id: draftId,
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

function unlinkActionDrafts(reportId: string): AppThunk {
  return (dispatch, getState) => {
    for (const draft of Object.values(getState().drafts.entities)) {
      if (draft.kind !== 'new_action' || draft.source_id !== reportId) continue;
      dispatch(draftActions.draftSaved({ ...draft, source_type: 'none', source_id: null }));
    }
  };
}

/**
 * Removes every queue item of a record. Actions raised from a discarded new report are kept, without
 * their link. If the rows cannot be deleted, nothing changes.
 */
export function discardRecordItems(recordId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const queueItems = selectQueueItems(getState());
    const discardedItems = selectRecordQueueItems(getState(), recordId);
    const isNewReport = selectRecord(getState(), recordId)?.record.status === 'submitted';
    const unlinkedItems = isNewReport ? unlinkActionItems(queueItems, recordId) : [];
    const affectedIds = listItemIds([...discardedItems, ...unlinkedItems]);

    dispatch(queueActions.itemsReplaced(unlinkedItems));
    dispatch(queueActions.itemsRemoved(listItemIds(discardedItems)));
    const writeResult = await persistence.commitSlice('queue', (result) => {
      if (result === 'complete') return;
      dispatch(queueActions.itemsReplaced(queueItems.filter(({ id }) => affectedIds.includes(id))));
    });
    if (writeResult !== 'complete') {
      throw new CommandError(
        'storage_failed',
        `could not delete the queue items of record ${recordId}`,
      );
    }
    if (isNewReport) dispatch(unlinkActionDrafts(recordId));
    // The server may have accepted an item, or the cached copy was kept only for these items.
    dispatch(refreshActions.recordChanged(recordId));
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
