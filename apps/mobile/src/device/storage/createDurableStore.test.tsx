import { createDurableStore } from './createDurableStore';

const mockRowsByDatabase = new Map<string, Map<string, string>>();
let mockIsDiskFull = false;

// Like the real store, this fake rejects a call that overlaps another.
jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: jest.fn((databaseName: string) => {
    const rows = new Map<string, string>();
    mockRowsByDatabase.set(databaseName, rows);
    let isLocked = false;

    async function runTransaction(operation: () => unknown) {
      if (isLocked) throw new Error('database is locked');
      isLocked = true;
      await new Promise((resolve) => setTimeout(resolve));
      isLocked = false;
      if (mockIsDiskFull) throw new Error('database or disk is full');
      return operation();
    }

    return {
      getAllKeys: () => runTransaction(() => [...rows.keys()]),
      multiGet: (keys: string[]) =>
        runTransaction(() => keys.map((key) => [key, rows.get(key) ?? null])),
      multiSet: (entries: [string, string][]) =>
        runTransaction(() => entries.forEach((entry) => rows.set(...entry))),
      multiRemove: (keys: string[]) =>
        runTransaction(() => keys.forEach((key) => rows.delete(key))),
    };
  }),
}));

beforeEach(() => {
  mockIsDiskFull = false;
});

it('writes to the database that installed apps already use', async () => {
  await createDurableStore().multiSet([['queue', '1']]);

  expect(mockRowsByDatabase.get('toeboard-durable')?.get('queue')).toBe('1');
});

it('applies concurrent calls one at a time, in order', async () => {
  const store = createDurableStore();

  const [, , , keys, entries] = await Promise.all([
    store.multiSet([['draft', '1']]),
    store.multiSet([['queue', '2']]),
    store.multiRemove(['draft']),
    store.getAllKeys(),
    store.multiGet(['queue']),
  ]);

  expect({ keys, entries }).toEqual({ keys: ['queue'], entries: [['queue', '2']] });
});

it('rejects when a write fails', async () => {
  mockIsDiskFull = true;

  await expect(createDurableStore().multiSet([['queue', '1']])).rejects.toThrow('disk is full');
});

it('accepts a write after a failed one', async () => {
  const store = createDurableStore();
  mockIsDiskFull = true;
  await Promise.allSettled([store.multiSet([['first', '1']])]);
  mockIsDiskFull = false;

  await store.multiSet([['second', '2']]);

  expect(await store.getAllKeys()).toEqual(['second']);
});
