import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

interface ShareTask {
  isRunning: boolean;
  /** Does nothing while another task runs. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => void;
}

/** Aborts the task when its screen loses focus, so that no share sheet opens over another screen. */
export function useShareTask(onError: (error: unknown) => void): ShareTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  const runTask: ShareTask['runTask'] = (task) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsRunning(true);
    task(signal)
      .catch((error: unknown) => {
        if (!signal.aborted) onError(error);
      })
      .finally(() => {
        controllerRef.current = null;
        setIsRunning(false);
      });
  };

  return { isRunning, runTask };
}
