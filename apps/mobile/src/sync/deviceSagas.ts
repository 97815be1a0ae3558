import { buffers, eventChannel } from 'redux-saga';
import { call, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { RootState } from '../store/rootReducer';
import { selectActiveItem } from '../store/selectors/queueSelectors';
import { selectIsForeground } from '../store/selectors/syncSelectors';
import { connectionActions } from '../store/slices/connectionSlice';
import type { SyncContext } from '../store/types';
import { waitForState } from './sagaEffects';

export function* watchConnectivity({ connectivity }: SyncContext): SagaGenerator<void> {
  const changes = eventChannel<boolean>(
    (emit) => connectivity.subscribe(emit),
    buffers.expanding(),
  );
  try {
    while (true) {
      const isOnline = yield* take(changes);
      const wasOnline = yield* select((state: RootState) => state.connection.isNetworkOnline);
      if (isOnline !== wasOnline) yield* put(connectionActions.networkChanged(isOnline));
    }
  } finally {
    changes.close();
  }
}

/** Syncs at start and on foreground, and saves at once on background, where a kill may follow. */
export function* watchLifecycle({ lifecycle, persistence }: SyncContext): SagaGenerator<void> {
  const changes = eventChannel<boolean>((emit) => lifecycle.subscribe(emit), buffers.expanding());
  try {
    yield* put(connectionActions.foregroundChanged(lifecycle.isForeground()));
    yield* put(connectionActions.syncRequested());
    while (true) {
      const isForeground = yield* take(changes);
      yield* put(connectionActions.foregroundChanged(isForeground));
      if (isForeground) yield* put(connectionActions.syncRequested());
      else yield* call(persistence.flushAllSlices);
    }
  } finally {
    changes.close();
  }
}

function selectNeedsWakeLock(state: RootState): boolean {
  const item = selectActiveItem(state);
  return selectIsForeground(state) && item?.op === 'upload_media' && item.payload.kind === 'video';
}

/** A screen lock suspends the app, and with it a long upload. */
export function* holdWakeLockDuringVideoUploads({ wakeLock }: SyncContext): SagaGenerator<void> {
  while (true) {
    yield* waitForState(selectNeedsWakeLock);
    wakeLock.acquire();
    try {
      yield* waitForState((state) => !selectNeedsWakeLock(state));
    } finally {
      wakeLock.release();
    }
  }
}
