import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { getDevDatabaseUrl } from '../../../../dev/databaseUrl';
import {
  createTestDatabase,
  createTestEnvironment,
  spawnServerProcess,
} from '../../../../test/support/server';
import {
  createEmptyDatabase,
  runMaintenanceStatement,
} from '../../../../test/support/server/testDatabase';
import {
  createReport,
  createTestTenant,
  getReport,
} from '../../../../test/support/server/testTenant';
import { runMigrations } from './migrations';

const MIGRATION_COUNT = readdirSync(new URL('../../migrations', import.meta.url)).length;

/** Creates a role that is not a superuser, and returns a URL that signs in as it. */
async function createOrdinaryRole() {
  const url = new URL(getDevDatabaseUrl());
  url.username = `toeboard_test_${randomBytes(8).toString('hex')}`;
  url.password = randomBytes(16).toString('hex');
  await runMaintenanceStatement(`
    create role ${url.username} login createdb createrole password '${url.password}';
    -- From version 16, CREATEROLE does not extend to a role that someone else created.
    do $$ begin
      if current_setting('server_version_num')::int >= 160000 then
        grant toeboard_app to ${url.username};
      end if;
    exception when undefined_object then null;
    end $$;
  `);
  onTestFinished(() => runMaintenanceStatement(`drop role ${url.username}`));
  return url.href;
}

it('applies nothing to a migrated database', async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);

  expect(await runMigrations(databaseUrl)).toEqual([]);
});

it('applies each migration once when five runs start together', async () => {
  const { databaseUrl, drop } = await createEmptyDatabase();
  onTestFinished(drop);

  const results = await Promise.all(Array.from({ length: 5 }, () => runMigrations(databaseUrl)));

  expect(results.flat()).toHaveLength(MIGRATION_COUNT);
});

it('serves from two processes that start together as a role that is not a superuser', async () => {
  const database = await createEmptyDatabase(await createOrdinaryRole());
  const environment = await createTestEnvironment(database);
  onTestFinished(environment.destroy);

  const [first, second] = await Promise.all([
    spawnServerProcess(environment),
    spawnServerProcess(environment),
  ]);
  onTestFinished(async () => {
    await Promise.all([first.stop(), second.stop()]);
  });
  const { worker } = await createTestTenant({ ...environment, url: first.url });
  const report = await createReport(worker);

  const response = await getReport({ ...worker, url: second.url }, report.id);
  expect(response.body.record).toEqual(report);
});

it('names the address and the cause when the connection handshake fails', async () => {
  // PostgreSQL answers N to a request for TLS that it cannot meet.
  const listener = net.createServer((socket) => socket.once('data', () => socket.end('N')));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  const address = `owner@127.0.0.1:${(listener.address() as AddressInfo).port}/toeboard`;

  await expect(runMigrations(`postgres://${address}?sslmode=verify-full`)).rejects.toThrow(
    `Cannot connect to PostgreSQL at ${address}: The server does not support SSL connections.`,
  );
});
