import type { AppLifecycle } from '../../../apps/mobile/src/store/dependencies';

function isForeground(): boolean {
  return document.visibilityState === 'visible';
}

export const browserLifecycle: AppLifecycle = {
  isForeground,
  subscribe: (listener) => {
    const notifyListener = (): void => listener(isForeground());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
