import { Paths } from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';
import { secureStore } from './secureStore';

const mockKeychain = new Map<string, { value: string; options: object }>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key)?.value ?? null),
  setItemAsync: jest.fn(async (key, value, options) => mockKeychain.set(key, { value, options })),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

function reinstallApp() {
  for (const entry of Paths.document.list()) entry.delete();
}

beforeEach(() => {
  mockKeychain.clear();
  reinstallApp();
});

it('reads back the latest value', async () => {
  await secureStore.setItem('session', 'first');
  await secureStore.setItem('session', 'second');

  expect(await secureStore.getItem('session')).toBe('second');
});

it('writes entries that a locked phone can read and a backup cannot move', async () => {
  await secureStore.setItem('session', 'token');

  expect(mockKeychain.get('session')?.options).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('deletes a removed entry from the keychain', async () => {
  await secureStore.setItem('session', 'token');

  await secureStore.removeItem('session');

  expect(mockKeychain.size).toBe(0);
});

it('ignores an entry that an earlier installation wrote', async () => {
  await secureStore.setItem('session', 'token');

  reinstallApp();

  expect(await secureStore.getItem('session')).toBeNull();
});

it('rejects when the keychain cannot be read, instead of reporting no entry', async () => {
  await secureStore.setItem('session', 'token');
  jest.mocked(ExpoSecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(secureStore.getItem('session')).rejects.toThrow('keychain is locked');
});
