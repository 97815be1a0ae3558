import { randomUUID } from 'node:crypto';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { LIMITS, MEBIBYTE } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload, buildReportInput } from '../../../../test/support/builders';
import { startTestServer } from '../../../../test/support/server';
import { sendRequest, type TestResponse } from '../../../../test/support/server/httpClient';
import {
  encodeForm,
  FORM_HEADERS,
  generatePhotoBytes,
} from '../../../../test/support/server/testMedia';
import {
  createTestTenant,
  putReport,
  type TestUser,
} from '../../../../test/support/server/testTenant';

const REPORT_PATH = `/records/reports/${randomUUID()}`;

let worker: TestUser;
beforeAll(async () => {
  const server = await startTestServer();
  ({ worker } = await createTestTenant(server));
  return server.stop;
});

function expectFieldError({ status, body }: TestResponse, field: string) {
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
}

describe('a malformed request', () => {
  it.each(['{"title":', '', 'null', '[]', '{"title":"\u0000"}', '{"__proto__":{}}'])(
    'names the body for the JSON %j',
    async (body) => {
      const headers = { 'content-type': 'application/json' };

      expectFieldError(await sendRequest(worker, 'PUT', REPORT_PATH, { body, headers }), 'body');
    },
  );

  it.each([
    ['title', 'x'.repeat(121)],
    ['title', '\u0000\u0000\u0000'],
    ['description', 'x'.repeat(20_001)],
    ['template_version', 2 ** 31],
    ['template_version', 7],
    ['occurred_at', '0000-01-01T00:00:00Z'],
    ['occurred_at', '2026-02-30T00:00:00Z'],
    ['site_id', 'depot'],
    ['lat', 1e308],
    ['type', undefined],
  ])('names an invalid %s (%#)', async (field, value) => {
    const input = buildReportInput(worker.config, { [field]: value });

    expectFieldError(await putReport(worker, randomUUID(), input), field);
  });

  it.each([
    ['id', '/records/reports/7F3A-9C21'],
    ['table', `/records/users/${randomUUID()}`],
    ['id', '/media/%00'],
    ['url', '/media/%E0%A4%A'],
    ['cursor', '/mine?cursor=%00'],
    ['cursor', '/mine?cursor=a&cursor=b'],
    ['upgrade', '/events'],
    ['ids.0', '/mine?ids=abc'],
    ['ids', `/mine?ids=${Array.from({ length: 101 }, () => randomUUID())}`],
  ])('names an invalid %s in a GET (%#)', async (field, path) => {
    expectFieldError(await sendRequest(worker, 'GET', path), field);
  });

  it('names an Idempotency-Key that is too long', async () => {
    const response = await putReport(worker, randomUUID(), {}, 'k'.repeat(5000));

    expectFieldError(response, 'idempotency-key');
  });

  it.each([
    ['PUT', REPORT_PATH, 'text/plain'],
    ['PUT', REPORT_PATH, FORM_HEADERS['content-type']],
    ['POST', '/auth/login', 'application/x-www-form-urlencoded'],
    ['POST', '/media', 'application/json'],
  ])('names the Content-Type of %s %s as %s', async (method, path, contentType) => {
    const headers = { 'content-type': contentType };

    const { status, body } = await sendRequest(worker, method, path, { body: '{}', headers });

    expect([status, body.error.message]).toEqual([415, expect.stringContaining('Content-Type')]);
  });

  it("gets the API's JSON error from an unknown route", async () => {
    const { body } = await sendRequest(worker, 'GET', '/unknown');

    expect(body.error.code).toBe('not_found');
  });
});

describe('a body over a limit', () => {
  /** Reads nothing until the whole request is written, as a phone's HTTP client does. */
  async function sendThenRead(requestLine: string, contentType: string, body: Buffer) {
    const { hostname, port } = new URL(worker.url);
    const socket = net.connect(Number(port), hostname);
    const head = [
      `${requestLine} HTTP/1.1`,
      `Host: ${hostname}`,
      `Authorization: Bearer ${worker.accessToken}`,
      `Content-Type: ${contentType}`,
      `Content-Length: ${body.length}`,
      'Connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n`);
    await promisify(socket.write.bind(socket))(body);
    return text(socket);
  }

  it('gets a readable 413 from a JSON route', async () => {
    const body = Buffer.alloc(30 * MEBIBYTE, ' ');

    const response = await sendThenRead(`PUT ${REPORT_PATH}`, 'application/json', body);

    expect(response).toMatch(new RegExp(`^HTTP/1.1 413.*limit of ${LIMITS.jsonBodyBytes}`, 's'));
  });

  it('gets a readable 413 from POST /media', async () => {
    const body = encodeForm({ ...buildMediaUpload(), file: generatePhotoBytes(30 * MEBIBYTE) });

    const response = await sendThenRead('POST /media', FORM_HEADERS['content-type'], body);

    expect(response).toMatch(new RegExp(`^HTTP/1.1 413.*limit of ${LIMITS.photoBytes}`, 's'));
  });
});
