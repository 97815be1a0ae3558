import type { ExistingNotification, Notifications } from '../store/dependencies';

type NotificationFilter = (notification: ExistingNotification) => boolean;

/** Removes every scheduled and delivered notification for which `shouldKeep` returns false. */
export async function removeNotificationsExcept(
  notifications: Notifications,
  shouldKeep: NotificationFilter,
): Promise<void> {
  const existingNotifications = await notifications.listNotifications();
  await Promise.all(
    existingNotifications
      .filter((notification) => !shouldKeep(notification))
      .map((notification) => notifications.removeNotification(notification)),
  );
}

export function removeAllNotifications(notifications: Notifications): Promise<void> {
  return removeNotificationsExcept(notifications, () => false);
}
