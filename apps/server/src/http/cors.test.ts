import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { createTusUpload } from '../../../../test/support/server/testMedia';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

const ALLOWED_ORIGIN = 'https://app.example.test';

let worker: TestUser;
beforeAll(async () => {
  const server = await startTestServer({ corsOrigins: [ALLOWED_ORIGIN] });
  ({ worker } = await createTestTenant(server));
  return server.stop;
});

const REQUESTS = {
  preflight: (origin: string) =>
    sendRequest({ url: worker.url }, 'OPTIONS', '/media/uploads', {
      headers: { origin, 'access-control-request-method': 'POST' },
    }),
  config: (origin: string) => sendRequest(worker, 'GET', '/config', { headers: { origin } }),
  unauthenticated: (origin: string) =>
    sendRequest({ url: worker.url }, 'GET', '/config', { headers: { origin } }),
  tus: (origin: string) => createTusUpload(worker, buildMediaUpload(), 100, { origin }),
};

it.each(Object.entries(REQUESTS))('allows a listed origin: %s', async (_name, sendFromOrigin) => {
  const { headers } = await sendFromOrigin(ALLOWED_ORIGIN);

  expect(headers.get('access-control-allow-origin')).toBe(ALLOWED_ORIGIN);
});

it.each(Object.entries(REQUESTS))(
  'sends another origin no CORS header: %s',
  async (_name, sendFromOrigin) => {
    const { headers } = await sendFromOrigin('https://other.example.test');

    expect([...headers.keys()].filter((name) => name.startsWith('access-control'))).toEqual([]);
  },
);

it.each([
  ['methods', ['PUT', 'PATCH', 'HEAD']],
  ['headers', ['Authorization', 'If-None-Match', 'Idempotency-Key', 'Upload-Metadata']],
])('allows the %s that the app sends', async (kind, expectedValues) => {
  const { headers } = await REQUESTS.preflight(ALLOWED_ORIGIN);

  const values = headers.get(`access-control-allow-${kind}`)!.split(', ');
  expect(values).toEqual(expect.arrayContaining(expectedValues));
});

it('exposes the response headers that the app reads', async () => {
  const { headers } = await REQUESTS.tus(ALLOWED_ORIGIN);

  const names = headers.get('access-control-expose-headers')!.split(', ');
  expect(names).toEqual(expect.arrayContaining(['ETag', 'Tus-Resumable', 'Upload-Offset']));
});
