import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../hooks';
import { subscribeToReminderTaps } from '../store';
import { getReminderNavigation } from './reminderNavigation';

/** Opens the subject of each reminder that the user taps, the one that launched the app included. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  useEffect(
    () =>
      store.dispatch(
        subscribeToReminderTaps((subject) => {
          const routes = navigation.getState()?.routes ?? [];
          const action = getReminderNavigation(subject, routes, store.getState());
          if (action) navigation.dispatch(action);
        }),
      ),
    [navigation, store],
  );
}
