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

it('reads 450 rows in batches of at most 200', async () => {
  const rows = Array.from({ length: 450 }, (_, index) => [`key-${index}`, `${index}`]);
  await cacheStore.multiSet(rows);

  const readRows = await cacheStore.multiGet(rows.map(([key]) => key));

  const batchSizes = jest.mocked(AsyncStorage.multiGet).mock.calls.map(([keys]) => keys.length);
  expect([readRows, batchSizes]).toEqual([rows, [200, 200, 50]]);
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
