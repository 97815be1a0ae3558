import { beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { runAdmin } from '../../../../test/support/server/adminProcess';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { buildMinimalTenantFile } from '../../../../test/support/server/testTenant';
import { createApiKey } from './apiKeys';

const SLUG = 'example';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.applyTenant(buildMinimalTenantFile({ slug: SLUG }));
  return server.stop;
});

async function getConfigStatus(accessToken: string | undefined) {
  return (await sendRequest({ url: server.url, accessToken }, 'GET', '/config')).status;
}

it('prints a key that the server accepts', async () => {
  const { stdout } = await runAdmin(server, [
    'api-key',
    'create',
    '--tenant',
    SLUG,
    '--name',
    'BI',
  ]);

  expect(await getConfigStatus(stdout.match(/once\): (\S+)/)?.[1])).toBe(200);
});

it("lists a key's id, name and state", async () => {
  const { id, created_at } = await createApiKey(server.database, SLUG, 'Warehouse');

  const { stdout } = await runAdmin(server, ['api-key', 'list', '--tenant', SLUG]);

  expect(stdout.split('\n')).toContain(`${id}  Warehouse  created ${created_at}  active`);
});

it('revokes a key', async () => {
  const { id, key } = await createApiKey(server.database, SLUG, 'Warehouse');

  await runAdmin(server, ['api-key', 'revoke', '--tenant', SLUG, '--id', id]);

  expect(await getConfigStatus(key)).toBe(401);
});

it('refuses a name with a control character', async () => {
  await expect(createApiKey(server.database, SLUG, 'Ware\nhouse')).rejects.toThrow(
    'name: must not contain a control character',
  );
});

it('names a malformed id', async () => {
  const result = await runAdmin(server, ['api-key', 'revoke', '--tenant', SLUG, '--id', '7']);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('id: Invalid') });
});
