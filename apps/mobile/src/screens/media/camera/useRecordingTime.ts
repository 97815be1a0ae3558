import { LIMITS } from '@toeboard/shared';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 200;

/** Returns the milliseconds recorded so far. The recorder itself enforces the duration limit. */
export function useRecordingTime(isRecording: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRecording) return;
    const startTimeMs = performance.now();
    const timer = setInterval(() => {
      setElapsedMs(Math.min(performance.now() - startTimeMs, LIMITS.videoDurationMs));
    }, UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setElapsedMs(0);
    };
  }, [isRecording]);

  return elapsedMs;
}
