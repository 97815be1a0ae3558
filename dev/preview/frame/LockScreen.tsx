import dayjs from 'dayjs';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakeNotification } from '../../fakes/runtime/FakeNotifications';
import { phoneSystem } from '../phoneSystem';
import { PreviewSwitch } from './PreviewSwitch';

interface NotificationListProps {
  heading: string;
  notifications: FakeNotification[];
}

function openNotification(notification: FakeNotification): void {
  phoneSystem.setLocked(false);
  phoneSystem.notifications.tapNotification(notification);
}

function NotificationList({ heading, notifications }: NotificationListProps): ReactElement {
  return (
    <section aria-label={heading}>
      <h2>{heading}</h2>
      {notifications.length === 0 && <p>None</p>}
      {notifications.map((notification) => (
        <button key={notification.id} onClick={() => openNotification(notification)}>
          <time>{dayjs(notification.timeMs).format('ddd D MMM, HH:mm')}</time>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
        </button>
      ))}
    </section>
  );
}

export function LockScreen(): ReactElement | null {
  const { notifications } = phoneSystem;
  const isLocked = useSyncExternalStore(phoneSystem.subscribeToLock, phoneSystem.isLocked);
  const { permission } = useSyncExternalStore(
    notifications.subscribeToState,
    notifications.getState,
  );
  if (!isLocked) return null;

  return (
    <div className="lock-screen">
      <PreviewSwitch
        label="Allow notifications"
        isOn={permission === 'granted'}
        onChange={(isOn) => notifications.setPermission(isOn ? 'granted' : 'denied')}
      />
      <NotificationList heading="Delivered" notifications={notifications.listDelivered()} />
      <NotificationList heading="Scheduled" notifications={notifications.listScheduled()} />
    </div>
  );
}
