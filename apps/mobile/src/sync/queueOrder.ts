import { isUploadItem, isWriteItem, listItemMedia, type QueueItem } from './queueItem';
import { isItemFailed, isItemInConflict, isItemRefused } from './retryPolicy';

// Each function takes the whole queue, sorted by `sortQueueItems`.

export function sortQueueItems(items: QueueItem[]): QueueItem[] {
  return [...items].sort((first, second) => first.sequence_number - second.sequence_number);
}

/** True for an upload that no queued write lists, because its own write has been accepted. */
function isUploadOfAcceptedWrite(items: QueueItem[], item: QueueItem): boolean {
  if (!isUploadItem(item)) return false;
  return items
    .filter((other) => other.record_id === item.record_id && isWriteItem(other))
    .flatMap(listItemMedia)
    .every(({ id }) => id !== item.payload.id);
}

/**
 * Returns the item to send now, if any. The queue waits for an item that is in back-off until that
 * item counts as failed. A failed write then holds back its partition, or after a conflict only its
 * own record. A failed upload holds back nothing.
 */
export function findNextQueueItem(
  items: QueueItem[],
  isInBackOff: (item: QueueItem) => boolean,
): QueueItem | undefined {
  const blockedPartitionKeys = new Set<string>();
  const blockedRecordIds = new Set<string>();
  for (const item of items) {
    const isBlocked =
      blockedPartitionKeys.has(item.partition_key) || blockedRecordIds.has(item.record_id);
    // The server is waiting for such a file, and discarding the failed write would delete it.
    if (isBlocked && !isUploadOfAcceptedWrite(items, item)) continue;
    if (!isItemRefused(item) && !isInBackOff(item)) return item;
    if (!isItemFailed(item)) return undefined;
    if (isItemInConflict(item)) blockedRecordIds.add(item.record_id);
    else if (isWriteItem(item)) blockedPartitionKeys.add(item.partition_key);
  }
  return undefined;
}

/** Renumbers a partition to the front of the queue: its writes in order, then its uploads. */
export function movePartitionToFront(items: QueueItem[], partitionKey: string): QueueItem[] {
  const partition = items.filter((item) => item.partition_key === partitionKey);
  const firstSequenceNumber = (items[0]?.sequence_number ?? 0) - partition.length;
  return [...partition.filter(isWriteItem), ...partition.filter(isUploadItem)].map(
    (item, index) => ({
      ...item,
      sequence_number: firstSequenceNumber + index,
    }),
  );
}

/** Renumbers `failedUpload` and its record's following uploads to behind that record's next write. */
export function moveUploadsBehindWrite(items: QueueItem[], failedUpload: QueueItem): QueueItem[] {
  const { partition_key, record_id, sequence_number } = failedUpload;
  const laterItems = items.filter(
    (item) => item.partition_key === partition_key && item.sequence_number >= sequence_number,
  );
  const writeIndex = laterItems.findIndex(
    (item) => item.record_id === record_id && isWriteItem(item),
  );
  const segment = laterItems.slice(0, writeIndex + 1);
  const uploads = segment.filter((item) => item.record_id === record_id && isUploadItem(item));
  const reorderedSegment = [...segment.filter((item) => !uploads.includes(item)), ...uploads];
  return reorderedSegment.map((item, index) => ({
    ...item,
    sequence_number: (segment[index] ?? item).sequence_number,
  }));
}
