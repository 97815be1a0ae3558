import { createSelector } from '@reduxjs/toolkit';
import type { Inspection, InspectionInput } from '@toeboard/shared';
import { applyQueueItem } from '../../sync/applyQueueItem';
import {
  isWriteItem,
  type QueueItem,
  type TransitionItem,
  type UpsertItem,
} from '../../sync/queueItem';
import { isItemRefused } from '../../sync/retryPolicy';
import { buildAdHocInput } from '../drafts';
import type { RootState } from '../rootReducer';
import { classifyRunConflict, type RunConflict } from './inspectionRunSelectors';
import { selectQueueItemsByRecordId } from './queueSelectors';
import { selectUser } from './sessionSelectors';

/** A finished run that the server refused, because its inspection changed meanwhile. */
export interface RefusedRun {
  conflict: RunConflict;
  completionItem: TransitionItem;
  /** The id of the run's draft, or that of its completion if the refused inspection has that id. */
  adHocId: string;
  adHocInput: InspectionInput;
  /** The run's answers and media, under the id of the refused inspection. */
  result: Inspection;
}

const CONFLICT_ERROR_CODES = ['not_found', 'forbidden', 'record_conflict'];

function isRefusedByConflict(item: QueueItem): boolean {
  return isItemRefused(item) && CONFLICT_ERROR_CODES.includes(item.last_error?.code ?? '');
}

/** A completion also counts as refused while it waits behind a refused edit of its inspection. */
function findRefusedCompletion(items: QueueItem[]): TransitionItem | undefined {
  if (!items.filter(isWriteItem).some(isRefusedByConflict)) return undefined;
  return items.filter((item) => item.op === 'transition').find((item) => 'answers' in item.payload);
}

export const selectRefusedRuns = createSelector(
  [selectQueueItemsByRecordId, (state: RootState) => state.records.entities, selectUser],
  (itemsByRecordId, serverCopies, user) =>
    [...itemsByRecordId.values()].flatMap((items): RefusedRun[] => {
      const completionItem = findRefusedCompletion(items);
      if (!completionItem) return [];
      const { record_id, draft_id, payload, run } = completionItem;
      if (!run || !('answers' in payload) || draft_id === null) return [];
      const adHocId = draft_id === record_id ? completionItem.id : draft_id;
      const serverCopy = serverCopies[record_id];
      const inspection = serverCopy?.table === 'inspections' ? serverCopy.record : undefined;
      // The server holds these answers already if a restored draft was finished a second time.
      if (inspection?.answers.some(({ id }) => id === payload.answers[0]?.id)) return [];

      const { checklist_version } = payload;
      const adHocInput = buildAdHocInput({ ...run, checklist_version }, user.id);
      const creationItem: UpsertItem = {
        ...completionItem,
        op: 'upsert',
        table: 'inspections',
        payload: adHocInput,
      };
      const planned = applyQueueItem(creationItem, undefined, user, null);
      const completed = applyQueueItem(completionItem, planned, user, null);
      if (completed?.table !== 'inspections') return [];
      const conflict = classifyRunConflict(inspection);
      return [{ conflict, completionItem, adHocId, adHocInput, result: completed.record }];
    }),
);

export function selectRefusedRun(state: RootState, inspectionId: string): RefusedRun | undefined {
  return selectRefusedRuns(state).find(({ result }) => result.id === inspectionId);
}

export function selectCanSendAsAdHoc(state: RootState, recordId: string): boolean {
  return selectRefusedRun(state, recordId) !== undefined;
}
