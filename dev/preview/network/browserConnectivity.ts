import type { Connectivity } from '../../../apps/mobile/src/store/dependencies';
import { isAirplaneModeOn, subscribeToAirplaneMode } from './airplaneMode';

/** Offline when the browser is, or when the preview's airplane mode is on. */
export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    let wasOnline: boolean | undefined;

    function notifyOnChange(): void {
      const isOnline = navigator.onLine && !isAirplaneModeOn();
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    }

    const unsubscribeFromAirplaneMode = subscribeToAirplaneMode(notifyOnChange);
    window.addEventListener('online', notifyOnChange);
    window.addEventListener('offline', notifyOnChange);
    notifyOnChange();

    return () => {
      unsubscribeFromAirplaneMode();
      window.removeEventListener('online', notifyOnChange);
      window.removeEventListener('offline', notifyOnChange);
    };
  },
};
