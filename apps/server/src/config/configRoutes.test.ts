import { beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function getConfig(user: TestUser, etag = '') {
  return sendRequest(user, 'GET', '/config', { headers: { 'if-none-match': etag } });
}

async function getEtag(user: TestUser) {
  return (await getConfig(user)).headers.get('etag')!;
}

it('returns the configuration of the tenant file', async () => {
  const { worker, file } = await createTestTenant(server, { terminology: { site: 'Yard' } });

  expect(worker.config).toMatchObject({
    tenant: { slug: file.slug, modules: file.modules, terminology: { site: 'Yard' } },
    sites: [{ ...file.sites[0], active: true }],
    severity_matrix: file.severity_matrix,
    checklists: [{ key: 'ladder', version: 1, items: [{ id: 'rungs', order: 1 }], active: true }],
  });
});

it("lists only the tenant's own users, without contact details", async () => {
  await createTestTenant(server);
  const { worker } = await createTestTenant(server);

  const expectedUser = { id: worker.id, name: 'worker', role: 'worker', active: true };
  expect(worker.config.users).toEqual([expectedUser]);
});

it.each(['', 'W/'])('returns 304 to a current ETag with the prefix "%s"', async (prefix) => {
  const { worker } = await createTestTenant(server);

  expect((await getConfig(worker, prefix + (await getEtag(worker)))).status).toBe(304);
});

it('sends the security headers with a body, and not with a 304', async () => {
  const { worker } = await createTestTenant(server);

  const responses = [await getConfig(worker), await getConfig(worker, await getEtag(worker))];

  const headerValues = responses.map(({ headers }) => headers.get('x-content-type-options'));
  expect(headerValues).toEqual(['nosniff', null]);
});

it.each([
  `update sites set name = 'Renamed'`,
  `update users set role = 'office'`,
  `update form_templates set fields = '[]'`,
  `update severity_matrices set likelihood_levels = 4`,
  `update approval_chains set steps = '["office"]'`,
  `update checklists set active = false`,
  `update checklist_versions set name = 'Renamed'`,
])('serves a change made in SQL at once: %s', async (statement) => {
  const { worker } = await createTestTenant(server);
  const etag = await getEtag(worker);

  await server.query(`${statement} where tenant_id = $1`, [worker.tenant_id]);

  expect((await getConfig(worker, etag)).status).toBe(200);
});
