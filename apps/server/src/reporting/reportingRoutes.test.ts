import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS, SEARCH_PAGE_SIZE, searchFilterSchema } from '@toeboard/shared';
import fc from 'fast-check';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  spawnServerProcess,
  startTestServer,
  type TestServer,
} from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { seedRecord, seedRecords } from '../../../../test/support/server/seedRecords';
import {
  createReport,
  createTestTenant,
  type TestUser,
} from '../../../../test/support/server/testTenant';
import { encodeCursor } from '../http/cursor';

const EDGE_VALUES = [
  ...['', '\0', "'", '\\', 'true', '-1', '1e400', '2147483648', 'overdue', randomUUID()],
  ...['0000-01-01', '1000-01-01', '9999-12-30', '9999-12-31'],
  ...['0000', '1000', '9999'].map((year) =>
    encodeCursor({ time: `${year}-01-01T00:00:00.000000Z`, id: randomUUID() }),
  ),
  'x'.repeat(LIMITS.textLength),
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function searchReports(user: TestUser, query: Record<string, string> = {}) {
  return (await sendRequest(user, 'GET', `/records/reports?${new URLSearchParams(query)}`)).body;
}

function generateChineseText(length: number) {
  return String.fromCodePoint(...Array.from({ length }, () => randomInt(0x4e00, 0x9fa5)));
}

it.each([
  '/records/reports',
  '/records/inspections',
  '/exports/corrective_actions.csv',
  '/insights',
])('returns 200 or 400 for any query to %s', async (path) => {
  const office = await (await createTestTenant(server)).addUser('office');
  const name = fc.constantFrom('cursor', ...Object.keys(searchFilterSchema.shape));
  const value = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(name, value), { minLength: 1, maxLength: 2 }),
      async (entries) => {
        const { status } = await sendRequest(
          office,
          'GET',
          `${path}?${new URLSearchParams(entries)}`,
        );
        expect([200, 400]).toContain(status);
      },
    ),
  );
});

it.each(['min_risk_score', 'max_risk_score', 'severity_label'])(
  'refuses a blank %s',
  async (name) => {
    const { worker } = await createTestTenant(server);

    const { error } = await searchReports(worker, { [name]: '' });

    expect(error.fields).toHaveProperty(name);
  },
);

it('refuses a misspelt filter by name', async () => {
  const { worker } = await createTestTenant(server);

  const { error } = await searchReports(worker, { startdate: '2027-01-01' });

  expect(error.message).toContain('startdate');
});

it.each(['/records/users', '/exports/users.csv'])('refuses the table in %s', async (path) => {
  const { worker } = await createTestTenant(server);

  expect((await sendRequest(worker, 'GET', path)).body.error.fields).toHaveProperty('table');
});

it('finds a report by its own description, whatever the characters', async () => {
  const { worker } = await createTestTenant(server);
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: 'binary' }),
  );

  await fc.assert(
    fc.asyncProperty(text, async (suffix) => {
      const description = `word ${suffix}`;
      const report = await createReport(worker, { description });
      expect((await searchReports(worker, { search_text: description })).records).toContainEqual(
        report,
      );
    }),
    { numRuns: SEARCH_PAGE_SIZE },
  );
});

it('indexes the start of a report that has more words than a tsvector holds', async () => {
  const keys = Array.from({ length: LIMITS.templateFieldCount }, (_, index) => `field_${index}`);
  const near_miss = keys.map((key) => ({ key, label: key, kind: 'text' as const }));
  const { worker } = await createTestTenant(server, {
    form_templates: { incident: [], near_miss, observation: [] },
  });
  const answers = Object.fromEntries(
    keys.map((key) => [key, generateChineseText(LIMITS.textLength)]),
  );

  const { id } = await createReport(worker, { answers });

  expect((await searchReports(worker, { search_text: 'coupler' })).records).toMatchObject([{ id }]);
});

it('reveals no hidden record through next_cursor', async () => {
  const { worker, addUser } = await createTestTenant(server);
  const otherTenant = await createTestTenant(server);
  await seedRecords(server, 'reports', worker, SEARCH_PAGE_SIZE + 1);

  for (const user of [await addUser('worker'), await otherTenant.addUser('office')]) {
    expect(await searchReports(user)).toEqual({ records: [], next_cursor: null });
  }
});

it('indexes the records that have no search terms when a server starts', async () => {
  const { worker } = await createTestTenant(server);
  const id = await seedRecord(server, 'reports', worker, { search_terms: null });

  const serverProcess = await spawnServerProcess(server);
  onTestFinished(async () => void (await serverProcess.stop()));

  await expect
    .poll(() => searchReports(worker, { search_text: 'coupler' }))
    .toMatchObject({ records: [{ id }] });
});
