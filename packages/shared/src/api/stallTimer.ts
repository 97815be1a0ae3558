export interface StallTimer {
  /** Aborts when the timer expires or the caller's signal aborts. */
  signal: AbortSignal;
  isRunning: () => boolean;
  hasExpired: () => boolean;
  restart: () => void;
  stop: () => void;
}

/** XMLHttpRequest has only a total timeout, which would also end a slow upload that progresses. */
export function startStallTimer(timeoutMs: number, callerSignal?: AbortSignal): StallTimer {
  const controller = new AbortController();
  let state: 'running' | 'expired' | 'stopped' = 'running';

  const abortRequest = (): void => controller.abort();
  const expireTimer = (): void => {
    state = 'expired';
    abortRequest();
  };

  let timeoutId = setTimeout(expireTimer, timeoutMs);
  if (callerSignal?.aborted) abortRequest();
  callerSignal?.addEventListener('abort', abortRequest);

  return {
    signal: controller.signal,
    isRunning: () => state === 'running',
    hasExpired: () => state === 'expired',
    restart: () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(expireTimer, timeoutMs);
    },
    stop: () => {
      state = 'stopped';
      clearTimeout(timeoutId);
      callerSignal?.removeEventListener('abort', abortRequest);
    },
  };
}
