import { expect, it, onTestFinished } from 'vitest';
import { generateId } from '../../test/support/builders';
import { findFreePort } from '../../test/support/loopbackServer';
import { createTestEnvironment } from '../../test/support/server';
import { createEmptyDatabase } from '../../test/support/server/testDatabase';
import { ALL_DEMO_USERS, CONSTRUCTION_TENANT, DEMO_USERS } from '../demo';
import { prepareDatabase } from './prepareDatabase';

async function prepareMissingDatabase() {
  const database = await createEmptyDatabase();
  await database.drop();
  const environment = await createTestEnvironment(database);
  onTestFinished(environment.destroy);
  await prepareDatabase(database.databaseUrl);
  return environment;
}

it('creates a missing database with the demo users', async () => {
  const { query } = await prepareMissingDatabase();

  const rows = await query('select email from users');

  expect(new Set(rows)).toEqual(new Set(ALL_DEMO_USERS.map(({ email }) => ({ email }))));
});

it("keeps a developer's changes on the second run", async () => {
  const { databaseUrl, applyTenant, setUserActive, query } = await prepareMissingDatabase();
  await applyTenant({ ...CONSTRUCTION_TENANT, name: 'Renamed' });
  const { email } = await setUserActive(DEMO_USERS.worker.email, false);

  await prepareDatabase(databaseUrl);

  expect(await query('select name from tenants')).toContainEqual({ name: 'Renamed' });
  expect(await query('select email from users where not active')).toEqual([{ email }]);
});

it('names the address but not the password when PostgreSQL is unreachable', async () => {
  const address = `127.0.0.1:${await findFreePort()}/toeboard_dev`;
  const password = generateId();

  const error = await prepareDatabase(`postgres://developer:${password}@${address}`).catch(
    (reason) => reason,
  );

  expect(error).toMatchObject({ name: 'CommandError', message: expect.stringContaining(address) });
  expect(error.message).not.toContain(password);
});
