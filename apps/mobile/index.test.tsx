import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
  addExpirationListener: () => ({ remove: () => undefined }),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: jest.fn(() => ({
    ...require('@react-native-async-storage/async-storage'),
    getItemSync: () => null,
  })),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
}));
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:3000';
  require('./index');
});

it('defines a background task that runs with no component mounted', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;

  expect(await runTask({} as TaskManagerTaskBody)).toBe(BackgroundTaskResult.Success);
});

it('opens a fresh installation on the sign-in screen', async () => {
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
