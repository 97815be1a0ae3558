import type { Action } from '@reduxjs/toolkit';
import { call, put, race, select, take, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import type { RootState } from '../store/rootReducer';
import { connectionActions } from '../store/slices/connectionSlice';
import { drainActions } from '../store/slices/drainSlice';
import type { SyncContext } from '../store/types';
import { waitForDelay } from './sagaEffects';

const RECHECK_DELAY_MS = 15_000;

function selectConnection(state: RootState): RootState['connection'] {
  return state.connection;
}

function isReconnect(action: Action): boolean {
  return connectionActions.networkChanged.match(action) && action.payload;
}

/** An upload can fill a slow link until the check times out, so its progress counts as an answer. */
function* checkReachability({ backend }: SyncContext): SagaGenerator<boolean> {
  const { isHealthy } = yield* race({
    isHealthy: call(() => backend.checkHealth()),
    progress: take(drainActions.uploadProgressed.type),
  });
  return isHealthy ?? true;
}

/**
 * The server's answer overrides NetInfo's. NetInfo then has no change to report when the override
 * stops being true, so the check repeats for as long as the two disagree.
 */
function* checkHealthUntilConsistent(context: SyncContext): SagaGenerator<void> {
  yield* put(connectionActions.healthChecked(yield* checkReachability(context)));
  while (true) {
    yield* waitForDelay(context.clock, RECHECK_DELAY_MS);
    const { isOnline, isNetworkOnline } = yield* select(selectConnection);
    if (isOnline === isNetworkOnline) return;
    const isReachable = yield* checkReachability(context);
    if (isReachable !== isOnline) yield* put(connectionActions.healthChecked(isReachable));
  }
}

/** A check that began before a reconnect is abandoned, because its answer would be stale. */
function* checkHealthUntilReconnect(context: SyncContext): SagaGenerator<void> {
  yield* race([call(checkHealthUntilConsistent, context), take(isReconnect)]);
}

export function* watchSyncRequests(context: SyncContext): SagaGenerator<void> {
  yield* takeLatest(connectionActions.syncRequested.type, () => checkHealthUntilReconnect(context));
}
