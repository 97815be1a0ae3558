import { expect, it } from 'vitest';
import { z } from 'zod';
import { FakeKeyValueStore } from '../../../../dev/fakes/runtime';
import { createEntityStorage } from './entityStorage';

function createTestStorage(store = new FakeKeyValueStore()) {
  const readResults = [];
  const storage = createEntityStorage({
    store,
    keyPrefix: 'notes/',
    entitySchema: z.object({ text: z.string() }),
    onRead: (result) => readResults.push(result),
    onWrite: () => undefined,
    logError: () => undefined,
  });
  return {
    store,
    storage,
    readResults,
    writeEntities: (entities) => storage.setItem('', { entities }),
  };
}

const first = { text: 'first' };
const second = { text: 'second' };

it('reads back what it wrote', async () => {
  const { store, writeEntities } = createTestStorage();
  await writeEntities({ first, second });
  expect(await createTestStorage(store).storage.getItem()).toEqual({ entities: { first, second } });
});

it('writes only the entities whose reference changed', async () => {
  const { store, writeEntities } = createTestStorage();
  await writeEntities({ first });
  store.rows.clear();
  await writeEntities({ first, second });
  expect([...store.rows.keys()]).toEqual(['notes/second']);
});

it('removes the row of a dropped entity', async () => {
  const { store, writeEntities } = createTestStorage();
  await writeEntities({ first, second });
  await writeEntities({ second });
  expect([...store.rows.keys()]).toEqual(['notes/second']);
});

it('keeps the rows that a failed read did not load', async () => {
  const { store, writeEntities } = createTestStorage();
  await writeEntities({ first });
  const reopened = createTestStorage(store);
  store.injectFailure('getAllKeys');
  await reopened.storage.getItem();
  await reopened.writeEntities({ second });
  expect([...store.rows.keys()]).toEqual(['notes/first', 'notes/second']);
});

it.each([
  ['is not JSON', '{'],
  ['fails its schema', '{"format_version":1,"entity":{"text":1}}'],
  ['has a later format', '{"format_version":999,"entity":{"text":""}}'],
  ['is too large to read', 'x'.repeat(3_000_000)],
])('loads the other rows when one %s', async (_description, row) => {
  const { store, writeEntities } = createTestStorage();
  await writeEntities({ first });
  store.rows.set('notes/unreadable', row);
  const { storage, readResults } = createTestStorage(store);
  expect(await storage.getItem()).toEqual({ entities: { first } });
  expect(readResults).toEqual([{ hasFailed: false, unreadableRowCount: 1 }]);
});

it.each([
  ['multiSet', 'failed'],
  ['multiRemove', 'removal_failed'],
] as const)('reports a %s failure as %s', async (operation, expectedResult) => {
  const { store, writeEntities } = createTestStorage();
  await writeEntities({ first });
  store.injectFailure(operation);
  expect(await writeEntities({ second })).toBe(expectedResult);
});

it('repeats a failed write on flush', async () => {
  const { store, storage, writeEntities } = createTestStorage();
  store.injectFailure('multiSet', 1);
  await writeEntities({ first });
  await storage.flush();
  expect([...store.rows.keys()]).toEqual(['notes/first']);
});

it('writes nothing after close', async () => {
  const { store, storage, writeEntities } = createTestStorage();
  await storage.close();
  await writeEntities({ first });
  expect(store.rows.size).toBe(0);
});
