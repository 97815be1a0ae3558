import type { QueueItem } from '../../sync/queueItem';
import { buildUpsertOperation } from '../../sync/queueOperations';
import { selectDraftWithAnswers } from '../selectors/draftSelectors';
import { selectNextSequenceNumber, selectRecordQueueItems } from '../selectors/queueSelectors';
import { selectRefusedRun, type RefusedRun } from '../selectors/refusedRunSelectors';
import { draftActions } from '../slices/draftsSlice';
import { drainActions } from '../slices/drainSlice';
import { queueActions } from '../slices/queueSlice';
import { refreshActions } from '../slices/refreshSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { finishInspectionRun } from './inspectionRunCommands';
import type { SubmitOutcome } from './recordCommands';

// Both commands give a run's first ad hoc inspection the id of its draft, and replace rows under their
// existing keys in one write. An interruption therefore leaves the whole run on one id or the other,
// and a repeated conversion cannot create a second inspection.

/** Finishes a run as an ad hoc inspection with id `runId`, instead of the one it was started on. */
export function finishRunAsAdHoc(runId: string): AppThunk<Promise<SubmitOutcome>> {
  return (dispatch, getState) => {
    for (const draft of selectDraftWithAnswers(getState(), runId)) {
      dispatch(draftActions.draftSaved({ ...draft, record_id: runId }));
    }
    return dispatch(finishInspectionRun(runId));
  };
}

/** The run's items in their present order, with an upsert inserted before the completion. */
function insertCreationItem(
  runItems: QueueItem[],
  { completionItem, adHocInput }: RefusedRun,
  adHocId: string,
  creationItemId: string,
): QueueItem[] {
  const retriedItem = { ...completionItem, attempts: 0, last_error: null };
  const creationItem = {
    ...retriedItem,
    ...buildUpsertOperation({ table: 'inspections', id: adHocId, fields: adHocInput }),
    id: creationItemId,
  };
  return runItems.flatMap((item) =>
    item.id === completionItem.id ? [creationItem, retriedItem] : [item],
  );
}

/**
 * Moves a refused run's queue items to a new ad hoc inspection, and returns its id. Returns null if
 * the inspection has no refused run. If the write fails, the queue is left as it was.
 */
export function sendAsAdHoc(inspectionId: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { persistence, generateId }) => {
    const refusedRun = selectRefusedRun(getState(), inspectionId);
    if (!refusedRun) return null;
    const { unusedDraftId, completionItem } = refusedRun;
    const adHocId = unusedDraftId ?? generateId();
    const runItems = selectRecordQueueItems(getState(), inspectionId).filter(
      (item) => item.draft_id === completionItem.draft_id,
    );
    const firstSequenceNumber = selectNextSequenceNumber(getState());
    const creationItemId = generateId();
    const movedItems = insertCreationItem(runItems, refusedRun, adHocId, creationItemId).map(
      (item, index) => ({
        ...item,
        record_id: adHocId,
        partition_key: adHocId,
        sequence_number: firstSequenceNumber + index,
      }),
    );

    dispatch(queueActions.itemsEnqueued(movedItems));
    const writeResult = await persistence.commitSlice('queue', (result) => {
      if (result === 'failed') {
        dispatch(queueActions.itemsReplaced(runItems));
        dispatch(queueActions.itemsRemoved([creationItemId]));
      }
      dispatch(drainActions.enqueueFinished(movedItems.map((item) => item.id)));
    });
    if (writeResult === 'failed') {
      throw new CommandError(
        'storage_failed',
        `could not move the queue items of inspection ${inspectionId} to ${adHocId}`,
      );
    }
    // The cached copy of a reassigned inspection was kept only for these items.
    dispatch(refreshActions.recordChanged(inspectionId));
    return adHocId;
  };
}
