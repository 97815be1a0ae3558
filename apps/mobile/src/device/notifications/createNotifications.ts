import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationRequest as NativeRequest,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  ExistingNotification,
  NotificationPermission,
  NotificationRequest,
  Notifications,
  Unsubscribe,
} from '../../store/dependencies';

const CHANNEL_ID = 'reminders';

/** On Android, expo-notifications gives this id to what it did not post, such as a group's summary. */
const FOREIGN_ID_PREFIX = 'expo-notifications://foreign_notifications';

async function setChannelName(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.DEFAULT,
    enableVibrate: true,
  });
}

async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

/**
 * Android reports the status `denied` before its first prompt, and `granted: true` with that status
 * when the settings turn notifications off.
 */
async function classifyPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return status === 'denied' || (await isChannelDisabled()) ? 'denied' : 'granted';
}

async function scheduleNotification({
  id,
  timeMs,
  title,
  body,
  data,
}: NotificationRequest): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger:
      timeMs === null
        ? { channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID, type: SchedulableTriggerInputTypes.DATE, date: timeMs },
  });
}

function convertRequest(request: NativeRequest, isDelivered: boolean): ExistingNotification {
  return { id: request.identifier, data: request.content.data, isDelivered };
}

/** Scheduled ones are read first, so that one that is delivered between the calls is still listed. */
async function listNotifications(): Promise<ExistingNotification[]> {
  const scheduledRequests = await getAllScheduledNotificationsAsync();
  const presentedNotifications = await getPresentedNotificationsAsync();
  return [
    ...scheduledRequests.map((request) => convertRequest(request, false)),
    ...presentedNotifications
      // Removing a group's summary would remove every notification in the group.
      .filter(({ request }) => !request.identifier.startsWith(FOREIGN_ID_PREFIX))
      .map(({ request }) => convertRequest(request, true)),
  ];
}

function subscribeToTaps(listener: (data: unknown) => void): Unsubscribe {
  // Both platforms store a response before they emit it, so the tap that launches the app can
  // arrive by both routes. Reading only the stored response reports it once.
  function consumeLastResponse(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

/** Local notifications only. The app never requests a push token. */
export function createNotifications(): Notifications {
  // Without a handler, a notification whose time comes while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    setChannelName,
    getPermission: async () => classifyPermission(await getPermissionsAsync()),
    requestPermission: async () =>
      classifyPermission(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    scheduleNotification,
    listNotifications,
    removeNotification: ({ id, isDelivered }) =>
      isDelivered ? dismissNotificationAsync(id) : cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}
