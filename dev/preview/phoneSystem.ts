import { systemClock } from '../../apps/mobile/src/store/systemClock';
import { FakeNotifications } from '../fakes/runtime/FakeNotifications';

const NOTIFICATIONS_KEY = 'preview.notifications';

/** The stand-in for the operating system, which the page shares with the app's iframe. */
interface PhoneSystem {
  notifications: FakeNotifications;
  isLocked: () => boolean;
  setLocked: (isLocked: boolean) => void;
  subscribeToLock: (listener: () => void) => () => void;
}

declare global {
  interface Window {
    phoneSystem?: PhoneSystem;
  }
}

function loadNotifications(): FakeNotifications {
  const stateJson = localStorage.getItem(NOTIFICATIONS_KEY);
  const notifications = new FakeNotifications(
    systemClock,
    stateJson ? JSON.parse(stateJson) : { permission: 'undetermined', notifications: [] },
  );
  notifications.answerPrompt = () =>
    window.confirm('Allow Toeboard to send you notifications?') ? 'granted' : 'denied';
  notifications.subscribeToState(() =>
    localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications.getState())),
  );
  return notifications;
}

function createPhoneSystem(): PhoneSystem {
  const lockEvents = new EventTarget();
  let isLocked = false;
  return {
    notifications: loadNotifications(),
    isLocked: () => isLocked,
    setLocked: (shouldLock) => {
      isLocked = shouldLock;
      lockEvents.dispatchEvent(new Event('change'));
    },
    subscribeToLock: (listener) => {
      lockEvents.addEventListener('change', listener);
      return () => lockEvents.removeEventListener('change', listener);
    },
  };
}

// Outside an iframe, `window.parent` is `window`.
window.parent.phoneSystem ??= createPhoneSystem();
export const phoneSystem: PhoneSystem = window.parent.phoneSystem;
