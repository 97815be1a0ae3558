import { all, call, type SagaGenerator } from 'typed-redux-saga';
import { reconcileRemindersOnChange } from '../reminders/reminderSaga';
import type { SyncContext } from '../store/types';
import { holdWakeLockDuringVideoUploads, watchConnectivity, watchLifecycle } from './deviceSagas';
import { drainQueue } from './drainSaga';
import { watchSyncRequests } from './healthCheckSaga';
import { cleanUpLocalMedia } from './mediaCleanupSaga';
import { maintainRealtimeConnection } from './realtimeSaga';
import { loadChangedRecords, refreshWhenDue } from './refreshSaga';
import { waitForDelay } from './sagaEffects';

type SyncSaga = (context: SyncContext) => SagaGenerator<void>;

const RESTART_DELAY_MS = 5_000;

const SYNC_SAGAS: SyncSaga[] = [
  watchSyncRequests,
  watchConnectivity,
  watchLifecycle,
  drainQueue,
  refreshWhenDue,
  loadChangedRecords,
  maintainRealtimeConnection,
  holdWakeLockDuringVideoUploads,
  cleanUpLocalMedia,
  reconcileRemindersOnChange,
];

/** Without this, an uncaught error in one saga would cancel all of them and stop the queue. */
function* restartOnError(saga: SyncSaga, context: SyncContext): SagaGenerator<void> {
  while (true) {
    try {
      return yield* call(saga, context);
    } catch (error) {
      context.logError(error);
      yield* waitForDelay(context.clock, RESTART_DELAY_MS);
    }
  }
}

export function* runSyncSagas(context: SyncContext): SagaGenerator<void> {
  yield* all(SYNC_SAGAS.map((saga) => call(restartOnError, saga, context)));
}
