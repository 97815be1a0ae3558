import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Returns epoch milliseconds, rounded down to a multiple of `intervalMs`. It also updates on
 * foreground, because timers stop while the app is suspended.
 */
export function useCurrentTime(intervalMs = 60_000): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, intervalMs);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / intervalMs) * intervalMs);
}
