import { createSelector } from '@reduxjs/toolkit';
import type { Actor, Inspection, InspectionInput } from '@toeboard/shared';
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
import { STABLE_LIST } from './lists';
import { selectQueueItemsByRecordId, selectRecordQueueItems } from './queueSelectors';
import { classifyRunConflict, type RunConflict } from './runConflictSelectors';
import { selectUser } from './sessionSelectors';

/** A finished run that the server refused, because its inspection changed meanwhile. */
export interface RefusedRun {
  conflict: RunConflict;
  completionItem: TransitionItem;
  /** The id of the run's draft, or null if an ad hoc inspection has taken that id already. */
  unusedDraftId: string | null;
  adHocInput: InspectionInput;
  /** The run's answers and media, under the id of the refused inspection. */
  result: Inspection;
}

const CONFLICT_ERROR_CODES = ['not_found', 'forbidden', 'record_conflict'];

function isRefusedByConflict(item: QueueItem): boolean {
  return isItemRefused(item) && CONFLICT_ERROR_CODES.includes(item.last_error?.code ?? '');
}

function findCompletion(items: QueueItem[]): TransitionItem | undefined {
  return items.filter((item) => item.op === 'transition').find((item) => 'answers' in item.payload);
}

/** Builds the run as an ad hoc inspection from its completion alone, without the cached copy. */
function buildAdHocRun(
  completionItem: TransitionItem,
  user: Actor,
): Pick<RefusedRun, 'adHocInput' | 'result'> | undefined {
  const { payload, run } = completionItem;
  if (!run || !('answers' in payload)) return undefined;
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
  return completed?.table === 'inspections' ? { adHocInput, result: completed.record } : undefined;
}

export const selectRefusedRuns = createSelector(
  [selectQueueItemsByRecordId, (state: RootState) => state.records.entities, selectUser],
  (itemsByRecordId, serverCopies, user) =>
    [...itemsByRecordId.values()].flatMap((items): RefusedRun[] => {
      // A completion also counts as refused while it waits behind a refused edit of its inspection.
      if (!items.filter(isWriteItem).some(isRefusedByConflict)) return [];
      const completionItem = findCompletion(items);
      const adHocRun = completionItem && buildAdHocRun(completionItem, user);
      if (!adHocRun || completionItem.draft_id === null) return [];
      const { record_id, draft_id } = completionItem;
      const serverCopy = serverCopies[record_id];
      const inspection = serverCopy?.table === 'inspections' ? serverCopy.record : undefined;
      // The server holds these answers already if a restored draft was finished a second time.
      if (inspection?.answers.some(({ id }) => id === adHocRun.result.answers[0]?.id)) return [];

      const isAdHoc = draft_id === record_id || inspection?.kind === 'ad_hoc';
      const conflict = classifyRunConflict(inspection);
      return [{ ...adHocRun, conflict, completionItem, unusedDraftId: isAdHoc ? null : draft_id }];
    }),
  STABLE_LIST,
);

/** The result of a queued run, for a scheduled inspection whose cached copy was lost. */
export const selectQueuedRunResult = createSelector(
  [selectRecordQueueItems, selectUser],
  (items, user): Inspection | undefined => {
    const completionItem = findCompletion(items);
    const result = completionItem && buildAdHocRun(completionItem, user)?.result;
    return result && { ...result, kind: 'scheduled' };
  },
);

export function selectRefusedRun(state: RootState, inspectionId: string): RefusedRun | undefined {
  return selectRefusedRuns(state).find(({ result }) => result.id === inspectionId);
}

export function selectCanSendAsAdHoc(state: RootState, recordId: string): boolean {
  return selectRefusedRun(state, recordId) !== undefined;
}
