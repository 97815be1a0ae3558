import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CorrectiveAction, Inspection, Report, TableRecord } from '@toeboard/shared';
import { applyQueueItem } from '../../sync/applyQueueItem';
import { isWriteItem } from '../../sync/queueItem';
import { isItemRefused } from '../../sync/retryPolicy';
import type { RootState } from '../rootReducer';
import { compareOldestFirst, STABLE_LIST } from './lists';
import { selectQueueItems } from './queueSelectors';
import { selectConfig, selectUser } from './sessionSelectors';

/** Keeps each unchanged record's identity, so that its row does not re-render. */
const applyQueueItemMemoized = weakMapMemoize(applyQueueItem);

/** A finished upload leaves this list as it was, so it rebuilds no list of records. */
const selectWriteItems = createSelector(
  [selectQueueItems],
  (items) => items.filter(isWriteItem),
  STABLE_LIST,
);

/** The cached server copies with the queue applied on top. Screens read records only from here. */
export const selectRecordsById = createSelector(
  [(state: RootState) => state.records.entities, selectWriteItems, selectUser, selectConfig],
  (serverCopies, items, actor, config) => {
    const recordsById = new Map<string, TableRecord>();
    for (const id of Object.keys(serverCopies))
      recordsById.set(id, serverCopies[id] as TableRecord);
    const refusedRecordIds = new Set<string>();
    for (const item of items) {
      // A refused transition did not happen, so neither did anything queued after it.
      if (item.op === 'transition' && isItemRefused(item)) refusedRecordIds.add(item.record_id);
      if (refusedRecordIds.has(item.record_id)) continue;
      const tableRecord = applyQueueItemMemoized(
        item,
        recordsById.get(item.record_id),
        actor,
        config,
      );
      if (tableRecord) recordsById.set(item.record_id, tableRecord);
    }
    return recordsById;
  },
);

/** Every record on the phone, unordered. Each list sorts only the records that it shows. */
export const selectRecords = createSelector([selectRecordsById], (recordsById) => [
  ...recordsById.values(),
]);

export function selectRecord(state: RootState, recordId: string): TableRecord | undefined {
  return selectRecordsById(state).get(recordId);
}

export function selectReport(state: RootState, reportId: string): Report | undefined {
  const tableRecord = selectRecord(state, reportId);
  return tableRecord?.table === 'reports' ? tableRecord.record : undefined;
}

export function selectAction(state: RootState, actionId: string): CorrectiveAction | undefined {
  const tableRecord = selectRecord(state, actionId);
  return tableRecord?.table === 'corrective_actions' ? tableRecord.record : undefined;
}

export function selectInspection(state: RootState, inspectionId: string): Inspection | undefined {
  const tableRecord = selectRecord(state, inspectionId);
  return tableRecord?.table === 'inspections' ? tableRecord.record : undefined;
}

const selectActionRecords = createSelector(
  [selectRecords],
  (records) => records.filter((tableRecord) => tableRecord.table === 'corrective_actions'),
  STABLE_LIST,
);

export const selectActionsBySourceId = createSelector([selectActionRecords], (records) => {
  const actionsBySourceId = new Map<string, CorrectiveAction[]>();
  for (const { record } of records) {
    if (record.source_id === null) continue;
    const otherActions = actionsBySourceId.get(record.source_id) ?? [];
    actionsBySourceId.set(record.source_id, [...otherActions, record]);
  }
  for (const actions of actionsBySourceId.values()) actions.sort(compareOldestFirst);
  return actionsBySourceId;
});

const NO_ACTIONS: CorrectiveAction[] = [];

/** The actions raised from a report or an inspection answer, oldest first. */
export function selectLinkedActions(state: RootState, sourceId: string): CorrectiveAction[] {
  return selectActionsBySourceId(state).get(sourceId) ?? NO_ACTIONS;
}
