import type { TableRecord } from '@toeboard/shared';
import type { QueueItem, QueueOperation } from './queueItem';

/**
 * An action raised from a report shares that report's partition, so that raising and closing it
 * stay in order with creating and closing the report. Any other record is its own partition.
 */
export function getPartitionKey(
  recordId: string,
  current: TableRecord | undefined,
  operations: QueueOperation[],
): string {
  const [creation] = operations.flatMap((operation) =>
    operation.record_id === recordId &&
    operation.op === 'upsert' &&
    operation.table === 'corrective_actions'
      ? [operation.payload]
      : [],
  );
  const action = current?.table === 'corrective_actions' ? current.record : creation;
  return action?.source_type === 'report' && action.source_id ? action.source_id : recordId;
}

/** The queued items of actions raised from `reportId`, changed to have no link to that report. */
export function unlinkActionItems(items: QueueItem[], reportId: string): QueueItem[] {
  return items
    .filter((item) => item.partition_key === reportId && item.record_id !== reportId)
    .map((item) => {
      const movedItem = { ...item, partition_key: item.record_id };
      if (movedItem.op !== 'upsert' || movedItem.table !== 'corrective_actions') return movedItem;
      return {
        ...movedItem,
        payload: { ...movedItem.payload, source_type: 'none', source_id: null },
      };
    });
}
