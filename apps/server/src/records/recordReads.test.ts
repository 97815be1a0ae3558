import { randomUUID } from 'node:crypto';
import { listPageRecords, recordTableSchema } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  buildFinishedColumns,
  seedAnswer,
  seedRecord,
  seedRecords,
} from '../../../../test/support/server/seedRecords';
import {
  createReport,
  createTestTenant,
  type TestUser,
} from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function getPage(user: TestUser, query = '') {
  const { body } = await sendRequest(user, 'GET', `/mine?${query}`);
  return { ids: listPageRecords(body).map(({ record }) => record.id), cursor: body.next_cursor };
}

describe('GET /records/{table}/{id}', () => {
  it.each(recordTableSchema.options)(
    'shows a row of %s to its own user and reviewers only',
    async (table) => {
      const { worker, addUser } = await createTestTenant(server);
      const id = await seedRecord(server, table, worker);
      const getStatus = async (user: TestUser) =>
        (await sendRequest(user, 'GET', `/records/${table}/${id}`)).status;

      expect({
        participant: await getStatus(worker),
        supervisor: await getStatus(await addUser('supervisor')),
        office: await getStatus(await addUser('office')),
        otherWorker: await getStatus(await addUser('worker')),
        otherTenant: await getStatus(await (await createTestTenant(server)).addUser('office')),
      }).toEqual({
        participant: 200,
        supervisor: 200,
        office: 200,
        otherWorker: 404,
        otherTenant: 404,
      });
    },
  );

  it('returns the same error for a hidden record as for a missing one', async () => {
    const { worker, addUser } = await createTestTenant(server);
    const id = randomUUID();
    const missing = await sendRequest(worker, 'GET', `/records/reports/${id}`);
    await createReport(await addUser('worker'), { id });

    const hidden = await sendRequest(worker, 'GET', `/records/reports/${id}`);

    expect(hidden.body).toEqual(missing.body);
  });

  it('returns an inspection with its answers and its calendar date', async () => {
    const { worker } = await createTestTenant(server);
    const id = await seedRecord(server, 'inspections', worker);
    const answerId = await seedAnswer(server, worker, id);

    const { body } = await sendRequest(worker, 'GET', `/records/inspections/${id}`);

    expect(body.record).toMatchObject({
      scheduled_for: '2026-03-15',
      answers: [{ id: answerId, item_id: 'rungs', result: 'fail' }],
    });
  });
});

describe('GET /mine', () => {
  it('returns each record of the working set once across its pages', async () => {
    const { worker } = await createTestTenant(server);
    const expectedIds = [
      ...(await seedRecords(server, 'reports', worker, 100)),
      ...(await seedRecords(server, 'inspections', worker, 50)),
      ...(await seedRecords(server, 'corrective_actions', worker, 50)),
    ];

    const firstPage = await getPage(worker);
    const secondPage = await getPage(worker, `cursor=${firstPage.cursor}`);

    expect([...firstPage.ids, ...secondPage.ids].sort()).toEqual(expectedIds.sort());
    expect(secondPage.cursor).toBeNull();
  });

  it('returns a visible record by id although it is outside the working set', async () => {
    const { worker, addUser } = await createTestTenant(server);
    const supervisor = await addUser('supervisor');
    const id = await seedRecord(server, 'reports', worker, buildFinishedColumns('reports', 400));

    expect((await getPage(supervisor, `ids=${id}`)).ids).toEqual([id]);
  });

  it('omits hidden and unknown ids', async () => {
    const { worker, addUser } = await createTestTenant(server);
    const ownId = await seedRecord(server, 'corrective_actions', worker);
    const colleagueId = await seedRecord(server, 'reports', await addUser('worker'));
    const foreignId = await seedRecord(server, 'reports', (await createTestTenant(server)).worker);

    const page = await getPage(worker, `ids=${[ownId, colleagueId, foreignId, randomUUID()]}`);

    expect(page.ids).toEqual([ownId]);
  });
});

describe('GET /mine/manifest', () => {
  async function getConditionalHeaders(user: TestUser) {
    const { headers } = await sendRequest(user, 'GET', '/mine/manifest');
    return { 'if-none-match': headers.get('etag')! };
  }

  it("lists each record's table, id and updated_at", async () => {
    const { worker } = await createTestTenant(server);
    const { id, updated_at } = await createReport(worker);

    const { body } = await sendRequest(worker, 'GET', '/mine/manifest');

    expect(body).toEqual({ entries: [{ table: 'reports', id, updated_at }] });
  });

  it('returns 200 after the working set changes', async () => {
    const { worker } = await createTestTenant(server);
    const headers = await getConditionalHeaders(worker);
    await createReport(worker);

    expect((await sendRequest(worker, 'GET', '/mine/manifest', { headers })).status).toBe(200);
  });
});
