import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  createParentReport,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import { createTestTenant } from '../../../../test/support/server/testTenant';
import { createApiKey, revokeApiKey } from '../admin/apiKeys';

const UPLOAD = buildMediaUpload();
const PHOTO = generatePhotoBytes();
const REPORT_ID = UPLOAD.parent_id;

let server: TestServer;
let client: Awaited<ReturnType<typeof createKeyClient>>;
let otherTenantClient: typeof client;

async function createKeyClient(slug: string) {
  const { id, key } = await createApiKey(server.database, slug, 'Dashboard');
  return { id, slug, url: server.url, accessToken: key };
}

beforeAll(async () => {
  server = await startTestServer();
  const { file, worker } = await createTestTenant(server);
  await uploadFile(worker, UPLOAD, PHOTO);
  await createParentReport(worker, UPLOAD);
  client = await createKeyClient(file.slug);
  otherTenantClient = await createKeyClient(
    (await createTestTenant(server, { name: 'Other' })).file.slug,
  );
  return server.stop;
});

describe.each([
  ['a search', '/records/reports', REPORT_ID],
  ['a record', `/records/reports/${REPORT_ID}`, 'Coupler fell'],
  ['an export', '/exports/reports.csv', REPORT_ID],
  ['insights', '/insights', '"total_count":1'],
  ['the configuration', '/config', 'Example Construction'],
  ['a photo', `/media/${UPLOAD.id}`, PHOTO],
])('a request for %s', (_name, path, expectedContent) => {
  it("gives the data to the tenant's key", async () => {
    expect((await sendRequest(client, 'GET', path)).bytes.includes(expectedContent)).toBe(true);
  });

  it("withholds the data from another tenant's key", async () => {
    expect(
      (await sendRequest(otherTenantClient, 'GET', path)).bytes.includes(expectedContent),
    ).toBe(false);
  });
});

it('refuses a key as a refresh token', async () => {
  const json = { refresh_token: client.accessToken };

  expect((await sendRequest(server, 'POST', '/auth/refresh', { json })).status).toBe(401);
});

it('refuses an unknown key', async () => {
  const unknownClient = { ...client, accessToken: `${client.accessToken}0` };

  expect((await sendRequest(unknownClient, 'GET', '/config')).status).toBe(401);
});

it('refuses a key as soon as it is revoked', async () => {
  const revokedClient = await createKeyClient(client.slug);
  await sendRequest(revokedClient, 'GET', '/config');

  await revokeApiKey(server.database, client.slug, revokedClient.id);

  expect((await sendRequest(revokedClient, 'GET', '/config')).status).toBe(401);
});

it("does not revoke a key under another tenant's slug", async () => {
  await expect(revokeApiKey(server.database, otherTenantClient.slug, client.id)).rejects.toThrow(
    'has no API key',
  );
});

it('does not store the key', async () => {
  const rows = await server.query('select * from api_keys where id = $1', [client.id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(client.accessToken.slice(-16));
});
