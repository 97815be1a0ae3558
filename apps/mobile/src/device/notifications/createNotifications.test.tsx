import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const CONTENT = { title: '1 action due today', body: 'Open it.', data: { user_id: 'user' } };

beforeEach(() => jest.resetAllMocks());

function buildRequest(identifier: string) {
  return { identifier, content: CONTENT } as never;
}

/** Stores a response until it is cleared, as both native modules do. */
function storeResponse() {
  const response = { notification: { request: buildRequest('due') } } as never;
  library.getLastNotificationResponse.mockReturnValue(response);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  return response;
}

function subscribeToTaps() {
  const receivedData: unknown[] = [];
  createNotifications().subscribeToTaps((data) => receivedData.push(data));
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;
  return { receivedData, emitResponse };
}

it.each([
  ['an allowed app', 'granted', true, true, 'granted'],
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['Android with notifications turned off', 'denied', true, true, 'denied'],
])('classifies the permission of %s', async (_case, status, granted, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);

  expect(await createNotifications().getPermission()).toBe(expected);
});

it('treats a disabled channel as a refusal on Android', async () => {
  const importance = ExpoNotifications.AndroidImportance.NONE;
  library.getPermissionsAsync.mockResolvedValue(GRANTED as never);
  library.getNotificationChannelAsync.mockResolvedValue({ importance } as never);

  expect(await createNotifications().getPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

it('requests alerts and sounds, and no badge', async () => {
  library.requestPermissionsAsync.mockResolvedValue(GRANTED as never);

  await createNotifications().requestPermission();

  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it('creates a channel only on Android', async () => {
  await createNotifications().setChannelName('Recordatorios');

  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['reminders', { name: 'Recordatorios' }]] : [],
  );
});

it.each([
  [1_800_000_000_000, { channelId: 'reminders', type: 'date', date: 1_800_000_000_000 }],
  [null, { channelId: 'reminders' }],
])('schedules a notification with timeMs %s in the channel', async (timeMs, trigger) => {
  await createNotifications().scheduleNotification({ id: 'due', timeMs, ...CONTENT });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'due',
    content: CONTENT,
    trigger,
  });
});

it("lists scheduled and delivered notifications without Android's group summary", async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest('due')]);
  library.getPresentedNotificationsAsync.mockResolvedValue([
    { date: 0, request: buildRequest('new') },
    { date: 0, request: buildRequest('expo-notifications://foreign_notifications?id=1') },
  ]);

  expect(await createNotifications().listNotifications()).toEqual([
    { id: 'due', data: CONTENT.data, isDelivered: false },
    { id: 'new', data: CONTENT.data, isDelivered: true },
  ]);
});

it.each([
  [false, 'cancelScheduledNotificationAsync'],
  [true, 'dismissNotificationAsync'],
] as const)('removes a notification with isDelivered %s through %s', async (isDelivered, name) => {
  await createNotifications().removeNotification({ id: 'due', data: null, isDelivered });

  expect(library[name]).toHaveBeenCalledWith('due');
});

it('lists a notification without a banner while the app is open', async () => {
  createNotifications();
  const [handler] = library.setNotificationHandler.mock.lastCall!;

  expect(
    await handler?.handleNotification({ date: 0, request: buildRequest('due') }),
  ).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
  });
});

it('reports a tap while the app is running', () => {
  const { receivedData, emitResponse } = subscribeToTaps();

  emitResponse(storeResponse());

  expect(receivedData).toEqual([CONTENT.data]);
});

it('reports the tap that launched the app once, even if its event also arrives', () => {
  const response = storeResponse();

  const { receivedData, emitResponse } = subscribeToTaps();
  emitResponse(response);

  expect(receivedData).toEqual([CONTENT.data]);
});
