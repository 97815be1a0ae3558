import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { startDatabaseProxy } from '../../../../test/support/server/databaseProxy';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { createTestTenant } from '../../../../test/support/server/testTenant';
import { isDatabaseUnavailableError } from './connectionErrors';
import { checkConnection, openDatabase } from './database';
import { lockRecord } from './locks';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ logLevel: 'silent' });
  return server.stop;
});

it('returns 503 to a request whose statement stays blocked', async () => {
  const { worker } = await createTestTenant(server);

  const { status } = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table reports`.execute(transaction);
    return sendRequest(worker, 'GET', '/mine');
  });

  expect(status).toBe(503);
});

describe('a connection that stops carrying bytes', () => {
  async function connectThroughProxy() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const database = openDatabase(proxy.databaseUrl, { statementTimeoutMs: 1000 });
    onTestFinished(async () => {
      proxy.close();
      await database.destroy();
    });
    await checkConnection(database);
    return { proxy, database };
  }

  it('rejects its query as unavailable', async () => {
    const { proxy, database } = await connectThroughProxy();

    proxy.stallConnections();

    await expect(checkConnection(database)).rejects.toSatisfy(isDatabaseUnavailableError);
  });

  it('is not reused after its BEGIN timed out', async () => {
    const { proxy, database } = await connectThroughProxy();
    proxy.stallConnections();

    await expect(database.transaction().execute(checkConnection)).rejects.toThrow();

    await expect(checkConnection(database)).resolves.toBeUndefined();
  });

  it('releases the locks of its transaction', async () => {
    const { proxy, database } = await connectThroughProxy();

    const stalledWrite = database.transaction().execute(async (transaction) => {
      await lockRecord(transaction, 'record-id');
      proxy.stallConnections();
    });
    await expect(stalledWrite).rejects.toSatisfy(isDatabaseUnavailableError);

    const laterWrite = server.database
      .transaction()
      .execute((transaction) => lockRecord(transaction, 'record-id'));
    await expect(laterWrite).resolves.toBeUndefined();
  });
});
