import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { buildReportInput } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  createReport,
  createTestTenant,
  getReport,
  putReport,
} from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function createReportInReview() {
  const { worker, addUser } = await createTestTenant(server);
  const { id } = await createReport(worker, { answers: { cause: 'Wind' } });
  return { id, worker, supervisor: await addUser('supervisor'), addUser };
}

it.each([
  ['with an Idempotency-Key', 'key'],
  ['without an Idempotency-Key', undefined],
])('makes one record and one status event from five parallel PUTs %s', async (_name, key) => {
  const { worker } = await createTestTenant(server);
  const id = randomUUID();
  const input = buildReportInput(worker.config, { media: [{ id: randomUUID(), kind: 'photo' }] });

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => putReport(worker, id, input, key)),
  );

  const { record } = (await getReport(worker, id)).body;
  expect(responses.map(({ body }) => body.record)).toEqual(Array(5).fill(record));
  expect(record.status_events).toHaveLength(1);
  expect(record.field_changes).toEqual([]);
});

it.each([
  ['made a change', 'Rain'],
  ['changed nothing', 'Wind'],
])('does not undo a later edit by replaying a PUT that %s', async (_name, cause) => {
  const { id, supervisor } = await createReportInReview();
  await putReport(supervisor, id, { answers: { cause } }, 'first');
  const latest = await putReport(supervisor, id, { answers: { cause: 'Ice' } }, 'second');

  const replay = await putReport(supervisor, id, { answers: { cause } }, 'first');

  expect([replay.status, replay.body]).toEqual([200, latest.body]);
});

it('lets a corrected request reuse the key of a refused one', async () => {
  const { id, supervisor } = await createReportInReview();
  await putReport(supervisor, id, { likelihood: 2 }, 'key');

  const { body } = await putReport(supervisor, id, { likelihood: 2, consequence: 3 }, 'key');

  expect(body.record.risk_score).toBe(6);
});

it('scopes a key to its user', async () => {
  const { id, supervisor, addUser } = await createReportInReview();
  await putReport(supervisor, id, { answers: { cause: 'Rain' } }, 'key');

  const { body } = await putReport(
    await addUser('office'),
    id,
    { answers: { cause: 'Ice' } },
    'key',
  );

  expect(body.record.answers.cause).toBe('Ice');
});

it('scopes a key to its record', async () => {
  const { id, worker, supervisor } = await createReportInReview();
  const otherReport = await createReport(worker);
  await putReport(supervisor, otherReport.id, { answers: { cause: 'Rain' } }, 'key');

  const { body } = await putReport(supervisor, id, { answers: { cause: 'Rain' } }, 'key');

  expect(body.record.answers.cause).toBe('Rain');
});
