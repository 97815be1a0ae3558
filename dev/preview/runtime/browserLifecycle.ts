import type { AppLifecycle } from '../../../apps/mobile/src/store/dependencies';
import { phoneSystem } from '../phoneSystem';

function isForeground(): boolean {
  return document.visibilityState === 'visible' && !phoneSystem.isLocked();
}

export const browserLifecycle: AppLifecycle = {
  isForeground,
  subscribe: (listener) => {
    const notifyListener = (): void => listener(isForeground());
    document.addEventListener('visibilitychange', notifyListener);
    const unsubscribeFromLock = phoneSystem.subscribeToLock(notifyListener);
    return () => {
      document.removeEventListener('visibilitychange', notifyListener);
      unsubscribeFromLock();
    };
  },
};
