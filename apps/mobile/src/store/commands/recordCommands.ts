import type { RecordTransition, RecordUpsert } from '@toeboard/shared';
import type { QueueOperation } from '../../sync/queueItem';
import {
  buildTransitionOperation,
  buildUploadOperations,
  buildUpsertOperation,
} from '../../sync/queueOperations';
import type { Draft, DraftOfKind } from '../drafts';
import { selectMediaProcessingCount } from '../selectors/draftMediaSelectors';
import { selectDraftWithAnswers, selectIsDraftSubmitted } from '../selectors/draftSelectors';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { deleteDraft, requireDraftOfKind } from './draftCommands';
import { isUnprocessedPhoto } from './draftMediaCommands';
import { enqueueItems } from './queueCommands';

/** `duplicate`: an earlier call queued the same work or is still doing so, and reports the outcome. */
export type SubmitOutcome = 'queued' | 'duplicate';

/**
 * Queues the draft's uploads, then the writes from `buildWrites`, then deletes the draft. If it
 * rejects, the draft is intact and nothing is queued.
 */
export function submitDraft<Kind extends Draft['kind']>(
  draftId: string,
  kind: Kind,
  buildWrites: (draft: DraftOfKind<Kind>, now: string) => QueueOperation[],
): AppThunk<Promise<SubmitOutcome>> {
  return async (dispatch, getState, { getTimestamp }) => {
    const state = getState();
    if (selectIsDraftSubmitted(state, draftId)) return 'duplicate';
    const drafts = selectDraftWithAnswers(state, draftId);
    const hasPendingMedia = drafts.some(
      ({ id, media }) =>
        selectMediaProcessingCount(state, id) > 0 || media.some(isUnprocessedPhoto),
    );
    if (hasPendingMedia) {
      throw new CommandError(
        'media_processing',
        `draft ${draftId} has media that is not attached or processed yet`,
      );
    }
    const writes = buildWrites(requireDraftOfKind(state, draftId, kind), getTimestamp());
    await dispatch(enqueueItems([...drafts.flatMap(buildUploadOperations), ...writes], draftId));
    await dispatch(deleteDraft(draftId));
    return 'queued';
  };
}

/** Queues an upsert that has no draft. For an existing record, pass only the changed fields. */
export function enqueueUpdate(upsert: RecordUpsert): AppThunk<Promise<void>> {
  return async (dispatch) => dispatch(enqueueItems([buildUpsertOperation(upsert)]));
}

/** `transition.status_version` must be the version on screen when the user began the operation. */
export function enqueueTransition(
  recordId: string,
  transition: RecordTransition,
): AppThunk<Promise<SubmitOutcome>> {
  return async (dispatch, getState, { getTimestamp }) => {
    const isDuplicate = Object.values(getState().queue.entities).some(
      ({ op, record_id, payload }) =>
        op === 'transition' &&
        record_id === recordId &&
        payload.transition === transition.transition &&
        payload.status_version === transition.status_version,
    );
    if (isDuplicate) return 'duplicate';
    await dispatch(enqueueItems([buildTransitionOperation(recordId, transition, getTimestamp())]));
    return 'queued';
  };
}
