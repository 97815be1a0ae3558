import { call, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { Clock } from '../store/dependencies';
import type { RootState } from '../store/rootReducer';

/**
 * Waits until `selector` returns a truthy value, and returns that value. Sagas wait on state rather
 * than on actions, so they cannot miss a trigger that fired while they were busy.
 */
export function* waitForState<Value>(
  selector: (state: RootState) => Value | false | undefined,
): SagaGenerator<Value> {
  while (true) {
    const value = yield* select(selector);
    if (value) return value;
    yield* take('*');
  }
}

export function* waitForDelay(clock: Clock, delayMs: number): SagaGenerator<void> {
  let cancelTimer: (() => void) | undefined;
  const delay = new Promise<void>((resolve) => {
    cancelTimer = clock.setTimer(resolve, delayMs);
  });
  try {
    yield* call(() => delay);
  } finally {
    cancelTimer?.();
  }
}

/** Runs the endless `saga` whenever `selector` is true, and cancels it when that turns false. */
export function* runWhile(
  selector: (state: RootState) => boolean,
  saga: () => SagaGenerator<void>,
): SagaGenerator<void> {
  while (true) {
    yield* waitForState(selector);
    yield* race([call(saga), call(() => waitForState((state) => !selector(state)))]);
  }
}
