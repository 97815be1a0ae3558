import { call, put, race, select, type SagaGenerator } from 'typed-redux-saga';
import type { RootState } from '../store/rootReducer';
import { selectCanSync, selectDueQueueItem } from '../store/selectors/syncSelectors';
import { metadataActions } from '../store/slices/metadataSlice';
import { refreshActions } from '../store/slices/refreshSlice';
import type { SyncContext } from '../store/types';
import { logUnexpectedError } from './logUnexpectedError';
import { isWriteItem } from './queueItem';
import { refreshConfig } from './refreshConfig';
import { loadRecords, refreshRecords } from './refreshRecords';
import { waitForDelay, waitForState } from './sagaEffects';

const REFRESH_RETRY_DELAY_MS = 30_000;

function selectIsRefreshDue(state: RootState): boolean {
  return state.refresh.isDue && selectCanSync(state);
}

function selectChangedRecordIds(state: RootState): string[] {
  return state.refresh.changedRecordIds;
}

/** Each write causes an event, and loading it before the next write would double the round trips. */
function selectCanLoadChangedRecords(state: RootState): boolean {
  if (!selectCanSync(state) || selectChangedRecordIds(state).length === 0) return false;
  const dueItem = selectDueQueueItem(state);
  return !dueItem || !isWriteItem(dueItem);
}

/** Refreshes the configuration and the records whenever a refresh is due, until one succeeds. */
export function* refreshWhenDue(context: SyncContext): SagaGenerator<void> {
  while (true) {
    yield* waitForState(selectIsRefreshDue);
    yield* put(refreshActions.refreshStarted());
    try {
      yield* call(refreshConfig, context);
      yield* call(refreshRecords, context);
      const now = context.getTimestamp();
      yield* put(
        metadataActions.metadataChanged({ records_refreshed_at: now, last_synced_at: now }),
      );
      yield* put(refreshActions.refreshFinished('succeeded'));
    } catch (error) {
      logUnexpectedError(context, error);
      yield* put(refreshActions.refreshFinished('failed'));
      yield* race([
        call(waitForDelay, context.clock, REFRESH_RETRY_DELAY_MS),
        call(waitForState, selectIsRefreshDue),
      ]);
      yield* put(refreshActions.refreshRequested());
    }
  }
}

/** Loads the records that realtime events name. A burst of events becomes one request. */
export function* loadChangedRecords(context: SyncContext): SagaGenerator<void> {
  while (true) {
    yield* waitForState(selectCanLoadChangedRecords);
    const recordIds = yield* select(selectChangedRecordIds);
    yield* put(refreshActions.changedRecordsRequested(recordIds));
    try {
      yield* call(loadRecords, context, recordIds);
    } catch (error) {
      logUnexpectedError(context, error);
      yield* put(refreshActions.refreshRequested());
    }
  }
}
