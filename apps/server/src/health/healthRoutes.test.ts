import { rm } from 'node:fs/promises';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer({ logLevel: 'silent' });
  return server.stop;
});

it.each([
  ['GET', '/health'],
  ['HEAD', '/health'],
  ['GET', '/ready'],
  ['HEAD', '/ready'],
])('returns 204 for %s %s without a token', async (method, path) => {
  expect((await sendRequest(server, method, path)).status).toBe(204);
});

it('returns 503 from /ready when the media directory is missing', async () => {
  await rm(server.mediaDirectory, { recursive: true });

  const { status, body } = await sendRequest(server, 'GET', '/ready');

  expect([status, body.error.message]).toEqual([503, 'media directory is not writable']);
});
