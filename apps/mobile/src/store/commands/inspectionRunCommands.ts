import {
  createValidationError,
  removeUnstorableCharacters,
  type AnswerResult,
  type Inspection,
  type InspectionAnswerInput,
} from '@toeboard/shared';
import type { QueueOperation } from '../../sync/queueItem';
import { buildTransitionOperation, buildUpsertOperation } from '../../sync/queueOperations';
import { buildAdHocInput, buildDraftBase, isAdHocRun, type InspectionRunDraft } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectRecordDraft } from '../selectors/draftSelectors';
import {
  selectRun,
  selectRunAnswers,
  selectRunChecklist,
  selectRunProgress,
  selectUnfinishedRun,
} from '../selectors/inspectionRunSelectors';
import { selectUser } from '../selectors/sessionSelectors';
import { draftActions } from '../slices/draftsSlice';
import { metadataActions } from '../slices/metadataSlice';
import type { AppThunk } from '../types';
import { deleteDraft, flushDrafts, removeEmptyDrafts, updateDraftValues } from './draftCommands';
import { requireLatestChecklist } from './inspectionCommands';
import { submitDraft, type SubmitOutcome } from './recordCommands';

/** Both transitions of an inspection are final, so a planned one always has this version. */
const PLANNED_STATUS_VERSION = 0;

type RunTarget = Pick<Inspection, 'checklist_id' | 'site_id'>;

function createRun({ checklist_id, site_id }: RunTarget, inspectionId?: string): AppThunk<string> {
  return (dispatch, getState, { generateId, getTimestamp }) => {
    const { version } = requireLatestChecklist(getState(), checklist_id);
    const runId = generateId();
    const recordId = inspectionId ?? runId;
    // Answers outlive a run whose row is unreadable. An empty run would be deleted along with them.
    const earlierAnswer = selectRecordDraft(getState(), recordId, 'inspection_answer');
    dispatch(removeEmptyDrafts());
    dispatch(
      draftActions.draftSaved({
        ...buildDraftBase(runId, recordId, getTimestamp()),
        kind: 'inspection_run',
        checklist_id,
        checklist_version: version,
        site_id,
        started_at: earlierAnswer?.updated_at,
      }),
    );
    return runId;
  };
}

/** Returns the id of the inspection's unfinished run, or of a new one on the latest checklist. */
export function startInspectionRun(inspection: Inspection): AppThunk<string> {
  return (dispatch, getState) =>
    selectUnfinishedRun(getState(), inspection.id)?.id ??
    dispatch(createRun(inspection, inspection.id));
}

/** Returns the run's id, which is also the id of the inspection that finishing it creates. */
export function startAdHocRun(target: RunTarget): AppThunk<string> {
  return (dispatch) => {
    const runId = dispatch(createRun(target));
    dispatch(metadataActions.metadataChanged({ last_site_id: target.site_id }));
    return runId;
  };
}

/** Sets an item's result and writes it at once. If the write fails, the answer stays in memory. */
export function answerChecklistItem(
  runId: string,
  itemId: string,
  result: AnswerResult,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { generateId, getTimestamp }) => {
    const run = selectRun(getState(), runId);
    if (!run) return;
    const now = getTimestamp();
    const answer = selectRunAnswers(getState(), runId).get(itemId);
    if (!run.started_at) {
      dispatch(draftActions.draftSaved({ ...run, started_at: now, updated_at: now }));
    }
    dispatch(
      draftActions.draftSaved({
        ...(answer ?? buildDraftBase(generateId(), run.record_id, now)),
        kind: 'inspection_answer',
        item_id: itemId,
        values: { result, note: answer?.values.note ?? '' },
        updated_at: now,
      }),
    );
    await dispatch(flushDrafts());
  };
}

export function updateAnswerNote(answerId: string, note: string): AppThunk {
  // A note of unstorable characters alone would pass here and count as missing on the server.
  return updateDraftValues(answerId, 'inspection_answer', {
    note: removeUnstorableCharacters(note),
  });
}

function listAnswerInputs(state: RootState, runId: string): InspectionAnswerInput[] {
  const { isComplete, answeredCount, itemCount, invalidNoteCount } = selectRunProgress(
    state,
    runId,
  );
  if (!isComplete) {
    throw createValidationError({
      answers: `${answeredCount} of ${itemCount} items are answered, and ${invalidNoteCount} notes are missing or too long`,
    });
  }
  const answersByItemId = selectRunAnswers(state, runId);
  return (selectRunChecklist(state, runId)?.items ?? [])
    .flatMap((item) => answersByItemId.get(item.id) ?? [])
    .map(({ id, item_id, values, media }) => ({ id, item_id, ...values, media }));
}

function buildRunWrites(state: RootState, run: InspectionRunDraft, now: string): QueueOperation[] {
  const transition = buildTransitionOperation(
    run.record_id,
    {
      table: 'inspections',
      transition: 'complete',
      status_version: PLANNED_STATUS_VERSION,
      checklist_version: run.checklist_version,
      answers: listAnswerInputs(state, run.id),
    },
    now,
  );
  const { checklist_id, site_id, started_at = now } = run;
  const completion = { ...transition, run: { checklist_id, site_id, started_at } };
  if (!isAdHocRun(run)) return [completion];
  const fields = buildAdHocInput(run, selectUser(state).id);
  return [buildUpsertOperation({ table: 'inspections', id: run.id, fields }), completion];
}

/** True for a delivered run whose draft came back after a restart because its deletion failed. */
function isRunDelivered(state: RootState, runId: string): boolean {
  const [answer] = selectRunAnswers(state, runId).values();
  return Object.values(state.records.entities).some(
    ({ table, record }) =>
      table === 'inspections' && record.answers.some(({ id }) => id === answer?.id),
  );
}

/** Queues the run's uploads, then an ad hoc run's upsert, then the completion. */
export function finishInspectionRun(runId: string): AppThunk<Promise<SubmitOutcome>> {
  return async (dispatch, getState) => {
    if (isRunDelivered(getState(), runId)) {
      await dispatch(deleteDraft(runId));
      return 'duplicate';
    }
    return dispatch(
      submitDraft(runId, 'inspection_run', (run, now) => buildRunWrites(getState(), run, now)),
    );
  };
}
