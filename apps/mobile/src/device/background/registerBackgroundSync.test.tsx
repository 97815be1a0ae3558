import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { logError } from '../system/logError';
import { registerBackgroundSync } from './registerBackgroundSync';

const mockTasksByName = new Map<string, () => Promise<BackgroundTaskResult>>();
const mockExpirationListeners = new Set<() => void>();

jest.mock('../system/logError');
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn((name, task) => mockTasksByName.set(name, task)),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  addExpirationListener: (listener: () => void) => {
    mockExpirationListeners.add(listener);
    return { remove: () => mockExpirationListeners.delete(listener) };
  },
}));

function runRegisteredTask() {
  const [taskName] = jest.mocked(registerTaskAsync).mock.lastCall!;
  return mockTasksByName.get(taskName)!();
}

it('registers the task with an interval of 15 minutes', () => {
  registerBackgroundSync(async () => undefined);

  expect(registerTaskAsync).toHaveBeenLastCalledWith('toeboard-sync', { minimumInterval: 15 });
});

it('reports success when the sync resolves', async () => {
  registerBackgroundSync(async () => undefined);

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the sync rejects', async () => {
  registerBackgroundSync(() => Promise.reject(new Error('keychain is locked')));

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});

it('aborts only the run during which the background time expires', async () => {
  const signals: AbortSignal[] = [];
  registerBackgroundSync(async (signal) => signals.push(signal));
  await runRegisteredTask();

  const expiringRun = runRegisteredTask();
  mockExpirationListeners.forEach((listener) => listener());
  await expiringRun;
  await runRegisteredTask();

  expect(signals.map(({ aborted }) => aborted)).toEqual([false, true, false]);
});

it('logs a failed registration instead of throwing', async () => {
  const error = new Error('Background tasks are not configured');
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);

  registerBackgroundSync(async () => undefined);

  await waitFor(() => expect(logError).toHaveBeenCalledWith(error));
});
