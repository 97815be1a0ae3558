import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheStore } from './cacheStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads back a written row', async () => {
  await cacheStore.multiSet([['config', '{}']]);

  expect(await cacheStore.multiGet(['config'])).toEqual([['config', '{}']]);
});

it('removes only the given keys', async () => {
  await cacheStore.multiSet([
    ['first', '1'],
    ['second', '2'],
  ]);

  await cacheStore.multiRemove(['first']);

  expect(await cacheStore.getAllKeys()).toEqual(['second']);
});

it('skips an empty write, which AsyncStorage refuses', async () => {
  await cacheStore.multiSet([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it('rejects when a write fails', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(cacheStore.multiSet([['config', '{}']])).rejects.toThrow('disk is full');
});
