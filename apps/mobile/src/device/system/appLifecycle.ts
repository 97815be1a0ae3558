import { AppState } from 'react-native';
import type { AppLifecycle } from '../../store/dependencies';

/** On iOS the app switcher makes the app `inactive` and can then kill it, so that is not foreground. */
const FOREGROUND_STATE = 'active';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === FOREGROUND_STATE,
  subscribe: (listener) => {
    let wasForeground = appLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === FOREGROUND_STATE;
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
