import { getLocalDate } from '@toeboard/shared';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getTimeUntilMidnightMs(): number {
  return dayjs().add(1, 'day').startOf('day').diff();
}

function subscribeToDate(onChange: () => void): () => void {
  let timer = setTimeout(handleChange, getTimeUntilMidnightMs());
  // Timers stop while the app is suspended.
  const subscription = AppState.addEventListener('change', handleChange);

  function handleChange(): void {
    clearTimeout(timer);
    timer = setTimeout(handleChange, getTimeUntilMidnightMs());
    onChange();
  }

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the device's date as `YYYY-MM-DD`. It updates at midnight and on foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () => getLocalDate(Date.now()));
}
