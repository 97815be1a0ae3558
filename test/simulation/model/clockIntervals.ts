import type { Clock } from '../../../apps/mobile/src/store';

interface Interval {
  cancelTimer: () => void;
}

/**
 * redux-persist throttles its writes with the global `setInterval`, which would make a run depend on
 * the machine's speed. This moves intervals to `clock`, and returns a function that restores them.
 */
export function moveIntervalsToClock(clock: Clock): () => void {
  const { setInterval, clearInterval } = globalThis;

  function startInterval(callback: () => void, periodMs: number): Interval {
    function handleTimer(): void {
      interval.cancelTimer = clock.setTimer(handleTimer, periodMs);
      callback();
    }
    const interval = { cancelTimer: clock.setTimer(handleTimer, periodMs) };
    return interval;
  }

  Object.assign(globalThis, {
    setInterval: startInterval,
    clearInterval: (interval: Interval) => interval.cancelTimer(),
  });
  return () => Object.assign(globalThis, { setInterval, clearInterval });
}
