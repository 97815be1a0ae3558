import { describe, expect, it } from 'vitest';
import { movePartitionToFront, moveUploadsBehindWrite, sortQueueItems } from './queueOrder';

/** Builds a queue from `[id, op, record_id, partition_key]` rows. */
function buildQueue(rows) {
  return rows.map(([id, op, record_id, partition_key = record_id], index) => ({
    id,
    op,
    record_id,
    partition_key,
    sequence_number: index + 1,
  }));
}

function listIdsAfterMove(items, movedItems) {
  const itemsById = new Map([...items, ...movedItems].map((item) => [item.id, item]));
  return sortQueueItems([...itemsById.values()]).map(({ id }) => id);
}

describe('movePartitionToFront', () => {
  it("puts the partition's writes first, in order, then its uploads", () => {
    const items = buildQueue([
      ['video', 'upload_media', 'other'],
      ['photo', 'upload_media', 'report'],
      ['create', 'upsert', 'report'],
      ['raise', 'upsert', 'action', 'report'],
    ]);
    expect(listIdsAfterMove(items, movePartitionToFront(items, 'report'))).toEqual([
      'create',
      'raise',
      'photo',
      'video',
    ]);
  });
});

describe('moveUploadsBehindWrite', () => {
  it("keeps the order of the partition's writes", () => {
    const items = buildQueue([
      ['photo', 'upload_media', 'report'],
      ['raise', 'upsert', 'action', 'report'],
      ['edit', 'upsert', 'report'],
    ]);
    expect(listIdsAfterMove(items, moveUploadsBehindWrite(items, items[0]))).toEqual([
      'raise',
      'edit',
      'photo',
    ]);
  });

  it('moves nothing when no write of the record follows', () => {
    const items = buildQueue([
      ['photo', 'upload_media', 'report'],
      ['create', 'upsert', 'other'],
    ]);
    expect(moveUploadsBehindWrite(items, items[0])).toEqual([]);
  });
});
