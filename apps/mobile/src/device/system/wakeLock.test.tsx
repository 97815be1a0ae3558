import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logError } from './logError';
import { wakeLock } from './wakeLock';

const mockActiveTags = new Set<string>();

jest.mock('./logError');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => mockActiveTags.add(tag)),
  deactivateKeepAwake: jest.fn(async (tag) => mockActiveTags.delete(tag)),
}));

beforeEach(() => mockActiveTags.clear());

it('keeps the screen on once acquired', () => {
  wakeLock.acquire();

  expect(mockActiveTags.size).toBe(1);
});

it('releases only its own lock', () => {
  mockActiveTags.add('another-tag');
  wakeLock.acquire();

  wakeLock.release();

  expect([...mockActiveTags]).toEqual(['another-tag']);
});

it.each([
  ['acquire', activateKeepAwakeAsync],
  ['release', deactivateKeepAwake],
] as const)('logs a failure to %s instead of throwing', async (method, nativeFunction) => {
  const error = new Error('The current activity is no longer available');
  jest.mocked(nativeFunction).mockRejectedValueOnce(error);

  wakeLock[method]();

  await waitFor(() => expect(jest.mocked(logError).mock.lastCall?.[0]).toBe(error));
});
