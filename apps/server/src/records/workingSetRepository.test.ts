import { recordTableSchema, type ManifestEntry, type RecordTable } from '@toeboard/shared';
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  buildFinishedColumns,
  seedAnswer,
  seedRecord,
  seedRecords,
} from '../../../../test/support/server/seedRecords';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';
import { withTenantTransaction } from '../db/tenantTransaction';
import { selectWorkingSetEntries } from './workingSetRepository';

const TABLES = recordTableSchema.options;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

let worker: TestUser;
let colleague: TestUser;
let supervisor: TestUser;
beforeEach(async () => {
  const tenant = await createTestTenant(server);
  worker = tenant.worker;
  colleague = await tenant.addUser('worker');
  supervisor = await tenant.addUser('supervisor');
});

async function getWorkingSetIds(user: TestUser) {
  const { body } = await sendRequest(user, 'GET', '/mine/manifest');
  return body.entries.map(({ id }: ManifestEntry) => id);
}

function seedFinishedRecord(table: RecordTable, dayCount: number, columns = {}) {
  return seedRecord(server, table, worker, {
    ...buildFinishedColumns(table, dayCount),
    ...columns,
  });
}

describe.each(TABLES)('the working set of %s', (table) => {
  it('holds unfinished records and those finished in the last 30 days', async () => {
    const unfinishedId = await seedRecord(server, table, worker);
    const recentId = await seedFinishedRecord(table, 29);
    await seedFinishedRecord(table, 31);

    expect(await getWorkingSetIds(supervisor)).toEqual([unfinishedId, recentId].sort());
  });

  it("holds none of a colleague's records for a worker", async () => {
    await seedRecord(server, table, colleague);
    const ownId = await seedRecord(server, table, worker);

    expect(await getWorkingSetIds(worker)).toEqual([ownId]);
  });
});

describe('a record finished long ago', () => {
  it('is held if it is a report with an unfinished action', async () => {
    const source_id = await seedFinishedRecord('reports', 90);
    await seedRecord(server, 'corrective_actions', worker, { source_type: 'report', source_id });

    expect(await getWorkingSetIds(supervisor)).toContain(source_id);
  });

  it('is held if it is an inspection with an unfinished action', async () => {
    const inspectionId = await seedFinishedRecord('inspections', 90);
    await seedRecord(server, 'corrective_actions', worker, {
      source_type: 'inspection_answer',
      source_id: await seedAnswer(server, worker, inspectionId),
    });

    expect(await getWorkingSetIds(supervisor)).toContain(inspectionId);
  });

  it('is held if it is an action of an unfinished report', async () => {
    const actionId = await seedFinishedRecord('corrective_actions', 90, {
      source_type: 'report',
      source_id: await seedRecord(server, 'reports', worker),
    });

    expect(await getWorkingSetIds(supervisor)).toContain(actionId);
  });

  it('is held if it is an action of an unfinished inspection', async () => {
    const actionId = await seedFinishedRecord('corrective_actions', 90, {
      source_type: 'inspection_answer',
      source_id: await seedAnswer(server, worker, await seedRecord(server, 'inspections', worker)),
    });

    expect(await getWorkingSetIds(supervisor)).toContain(actionId);
  });

  it('is not held for a link to another finished record', async () => {
    const source_id = await seedFinishedRecord('reports', 90);
    await seedFinishedRecord('corrective_actions', 90, { source_type: 'report', source_id });

    expect(await getWorkingSetIds(supervisor)).toEqual([]);
  });

  it('is not revealed to a worker by a link from their action', async () => {
    const actionId = await seedRecord(server, 'corrective_actions', colleague, {
      source_type: 'report',
      source_id: await seedFinishedRecord('reports', 90),
    });

    expect(await getWorkingSetIds(colleague)).toEqual([actionId]);
  });

  it("is held if it is among the user's last 200, counted across tables", async () => {
    const expectedIds = [];
    for (const table of ['reports', 'corrective_actions'] as const) {
      const columns = buildFinishedColumns(table, 90);
      expectedIds.push(...(await seedRecords(server, table, worker, 100, columns)));
    }
    await seedFinishedRecord('inspections', 91);

    expect(await getWorkingSetIds(worker)).toEqual(expectedIds.sort());
  });
});

it.each(['owner_id', 'raised_by'])('holds an action for the worker in its %s', async (column) => {
  const id = await seedRecord(server, 'corrective_actions', colleague, { [column]: worker.id });

  expect(await getWorkingSetIds(worker)).toEqual([id]);
});

it.each([{ modules: [] }, { modules: ['actions' as const] }])(
  'holds no report for a role with the modules $modules',
  async ({ modules }) => {
    const tenant = await createTestTenant(server, { role_modules: { worker: modules } });
    await seedRecord(server, 'reports', tenant.worker);

    expect(await getWorkingSetIds(tenant.worker)).toEqual([]);
  },
);

describe('the cost of the working set', () => {
  async function seedClosedHistory(recordCount: number, dayCount: number) {
    for (const table of TABLES) {
      await seedRecords(server, table, worker, recordCount, buildFinishedColumns(table, dayCount));
    }
    await server.query(`analyze ${TABLES.join(', ')}`);
  }

  function countRowsRead(user: TestUser) {
    const readCount = sql<{ total: number }>`
      select sum(seq_tup_read + idx_tup_fetch)::int as total from pg_stat_xact_user_tables
    `;
    return withTenantTransaction(server.database, user.tenant_id, async (transaction) => {
      const before = await readCount.execute(transaction);
      await selectWorkingSetEntries(transaction, user, TABLES);
      const after = await readCount.execute(transaction);
      return after.rows[0]!.total - before.rows[0]!.total;
    });
  }

  it.each(['worker', 'supervisor'])('does not grow with closed history for a %s', async (role) => {
    const user = role === 'worker' ? worker : supervisor;
    for (const table of TABLES) await seedRecords(server, table, worker, 20);
    await seedClosedHistory(1_000, 60);
    const initialRowCount = await countRowsRead(user);

    await seedClosedHistory(9_000, 120);

    expect(initialRowCount).toBeGreaterThan(0);
    expect(await countRowsRead(user)).toBeLessThanOrEqual(initialRowCount * 1.5);
  });
});
