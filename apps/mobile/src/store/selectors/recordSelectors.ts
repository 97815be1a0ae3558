import { createSelector } from '@reduxjs/toolkit';
import { getParticipantIds, type Report, type TableRecord } from '@toeboard/shared';
import { applyQueueItem } from '../../sync/applyQueueItem';
import { isWriteItem } from '../../sync/queueItem';
import type { RootState } from '../rootReducer';
import { selectQueueItems } from './queueSelectors';
import { selectConfig, selectUser } from './sessionSelectors';

/** The cached server copies with the queue applied on top. Screens read records only from here. */
export const selectRecordsById = createSelector(
  [(state: RootState) => state.records.entities, selectQueueItems, selectUser, selectConfig],
  (serverCopies, items, actor, config) => {
    const recordsById = new Map(Object.entries(serverCopies));
    for (const item of items.filter(isWriteItem)) {
      const tableRecord = applyQueueItem(recordsById.get(item.record_id), item, { actor, config });
      if (tableRecord) recordsById.set(item.record_id, tableRecord);
    }
    return recordsById;
  },
);

function compareNewestFirst(
  { record: first }: TableRecord,
  { record: second }: TableRecord,
): number {
  if (first.created_at === second.created_at) return first.id < second.id ? 1 : -1;
  return first.created_at < second.created_at ? 1 : -1;
}

/** Every record on the phone, newest first. */
export const selectRecords = createSelector([selectRecordsById], (recordsById) =>
  [...recordsById.values()].sort(compareNewestFirst),
);

export const selectOwnRecords = createSelector([selectRecords, selectUser], (records, user) =>
  records.filter((tableRecord) => getParticipantIds(tableRecord).includes(user.id)),
);

export function selectRecord(state: RootState, recordId: string): TableRecord | undefined {
  return selectRecordsById(state).get(recordId);
}

export function selectReport(state: RootState, reportId: string): Report | undefined {
  const tableRecord = selectRecord(state, reportId);
  return tableRecord?.table === 'reports' ? tableRecord.record : undefined;
}

/** True once the record is cached or has a queue item, even one that is still being written. */
export function selectIsRecordSubmitted(state: RootState, recordId: string): boolean {
  if (recordId in state.records.entities) return true;
  return Object.values(state.queue.entities).some((item) => item.record_id === recordId);
}
