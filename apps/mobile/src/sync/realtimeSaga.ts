import type { ConnectionEvent } from '@toeboard/shared';
import { buffers, channel } from 'redux-saga';
import { call, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import { selectCanSync, selectIsForeground } from '../store/selectors/syncSelectors';
import { refreshActions } from '../store/slices/refreshSlice';
import type { SyncContext } from '../store/types';
import { logUnexpectedError } from './logUnexpectedError';
import { runWhile, waitForDelay } from './sagaEffects';

const PING_AFTER_IDLE_MS = 25_000;
const REPLY_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential back-off, scaled to 50-100% by `random` so that phones do not reconnect together. */
export function getReconnectDelayMs(failureCount: number, random: number): number {
  const ceilingMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (ceilingMs * (1 + random)) / 2;
}

/** Handles one connection until it closes or stops answering. Returns whether it became ready. */
function* receiveEvents({ backend, tokens, clock }: SyncContext): SagaGenerator<boolean> {
  const accessToken = yield* call(tokens.getAccessToken);
  const events = channel<ConnectionEvent>(buffers.expanding());
  const connection = backend.connectEvents(accessToken, events.put);
  let isReady = false;
  let isReplyDue = true;
  try {
    while (true) {
      const timeoutMs: number = isReplyDue ? REPLY_TIMEOUT_MS : PING_AFTER_IDLE_MS;
      const { event } = yield* race({
        event: take(events),
        timeout: call(waitForDelay, clock, timeoutMs),
      });
      if (event?.type === 'closed' || (!event && isReplyDue)) return isReady;
      isReplyDue = !event;
      if (!event) connection.sendPing();
      if (event?.type === 'record_changed')
        yield* put(refreshActions.recordChanged(event.record_id));
      if (event?.type === 'ready') {
        isReady = true;
        // Changes made before the socket was ready produced no event.
        yield* put(refreshActions.refreshRequested());
      }
    }
  } finally {
    connection.close();
  }
}

function* reconnectWithBackOff(context: SyncContext): SagaGenerator<void> {
  for (let failureCount = 0; ; failureCount += 1) {
    try {
      if (yield* receiveEvents(context)) {
        failureCount = 0;
        // The server closes the socket of a disabled account; an HTTP call returns that reason.
        yield* put(refreshActions.refreshRequested());
      }
    } catch (error) {
      logUnexpectedError(context, error);
    }
    yield* waitForDelay(context.clock, getReconnectDelayMs(failureCount, context.generateRandom()));
  }
}

/** Keeps a socket open while the app is online and in the foreground. */
export function* maintainRealtimeConnection(context: SyncContext): SagaGenerator<void> {
  yield* runWhile(
    (state) => selectCanSync(state) && selectIsForeground(state),
    () => reconnectWithBackOff(context),
  );
}
