import { tmpdir } from 'node:os';
import { expect, it, onTestFinished } from 'vitest';
import { generateId } from '../../test/support/builders';
import { findFreePort } from '../../test/support/loopbackServer';
import { createTestEnvironment } from '../../test/support/server';
import { createEmptyDatabase } from '../../test/support/server/testDatabase';
import { listMediaFiles } from '../../test/support/server/testMedia';
import { ALL_DEMO_USERS, CONSTRUCTION_TENANT, DEMO_TENANTS, DEMO_USERS } from '../demo';
import { prepareDatabase } from './prepareDatabase';

async function prepareMissingDatabase() {
  const database = await createEmptyDatabase();
  await database.drop();
  const environment = await createTestEnvironment(database);
  onTestFinished(environment.destroy);
  await prepareDatabase(database.databaseUrl, environment.mediaDirectory);
  return environment;
}

it('creates a missing database with the demo users', async () => {
  const { query } = await prepareMissingDatabase();

  const rows = await query('select email from users');

  expect(new Set(rows)).toEqual(new Set(ALL_DEMO_USERS.map(({ email }) => ({ email }))));
});

it('stores a file for each media item of the demo history', async () => {
  const environment = await prepareMissingDatabase();

  const rows = await environment.query('select upload_state, count(*)::int from media group by 1');

  const files = await listMediaFiles(environment, 'files');
  expect(rows).toEqual([{ upload_state: 'uploaded', count: files.length }]);
});

it('adds the demo history to a tenant that an interrupted run left empty', async () => {
  const { databaseUrl, mediaDirectory, applyTenant, query, destroy } =
    await createTestEnvironment();
  onTestFinished(destroy);
  await applyTenant(CONSTRUCTION_TENANT);

  await prepareDatabase(databaseUrl, mediaDirectory);

  expect(await query('select distinct tenant_id from reports')).toHaveLength(DEMO_TENANTS.length);
});

it('adds no record on the second run', async () => {
  const { databaseUrl, mediaDirectory, query } = await prepareMissingDatabase();
  const listEvents = () => query('select id from status_events order by id');
  const expectedEvents = await listEvents();

  await prepareDatabase(databaseUrl, mediaDirectory);

  expect(await listEvents()).toEqual(expectedEvents);
});

it("keeps a developer's changes on the second run", async () => {
  const { databaseUrl, mediaDirectory, applyTenant, setUserActive, query } =
    await prepareMissingDatabase();
  await applyTenant({ ...CONSTRUCTION_TENANT, name: 'Renamed' });
  const { email } = await setUserActive(DEMO_USERS.worker.email, false);

  await prepareDatabase(databaseUrl, mediaDirectory);

  expect(await query('select name from tenants')).toContainEqual({ name: 'Renamed' });
  expect(await query('select email from users where not active')).toEqual([{ email }]);
});

it('names the address but not the password when PostgreSQL is unreachable', async () => {
  const address = `127.0.0.1:${await findFreePort()}/toeboard_dev`;
  const password = generateId();

  const error = await prepareDatabase(
    `postgres://developer:${password}@${address}`,
    tmpdir(),
  ).catch((reason) => reason);

  expect(error).toMatchObject({ name: 'CommandError', message: expect.stringContaining(address) });
  expect(error.message).not.toContain(password);
});
