import { describe, expect, it } from 'vitest';
import {
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
  buildReport,
  buildRuleContext,
  generateId,
} from '../../../../test/support/builders';
import { sendApiError, sendJson, sendPortalPage } from '../../../../test/support/loopbackServer';
import { createStubClient, STUB_OPTIONS } from '../../../../test/support/stubClient';
import { createHttpBackendClient, type BackendClient, type RequestOptions } from '.';

type Call = (client: BackendClient, options: RequestOptions) => Promise<unknown>;

const INVALID_RESPONSE = { name: 'TransportError', code: 'invalid_response' };
const APPROVAL = { table: 'reports', transition: 'approve', status_version: 0 } as const;
const id = generateId();
const upload = buildMediaUpload({ id });
const file = buildMediaFile(buildMediaBytes('photo'));

const USER_CALLS = {
  getConfig: (client, options) => client.getConfig(null, options),
  getManifest: (client, options) => client.getManifest(null, options),
  getWorkingSet: (client, options) => client.getWorkingSet({ ids: [id] }, options),
  getRecord: (client, options) => client.getRecord('reports', id, options),
  upsertRecord: (client, options) =>
    client.upsertRecord({ table: 'reports', id, fields: {} }, options),
  transitionRecord: (client, options) => client.transitionRecord({ id, body: APPROVAL }, options),
  searchRecords: (client, options) => client.searchRecords('reports', {}, options),
  getInsights: (client, options) => client.getInsights({}, options),
  exportCsv: (client, options) => client.exportCsv('reports', {}, options),
  changePassword: (client, options) =>
    client.changePassword({ current_password: generateId(), new_password: generateId() }, options),
  uploadMedia: (client, options) => client.uploadMedia(upload, file, options),
  uploadMediaResumable: (client, options) => client.uploadMediaResumable(upload, file, options),
} satisfies Record<string, Call>;

const ALL_CALLS: Record<string, Call> = {
  ...USER_CALLS,
  signIn: (client) => client.signIn({ email: 'worker@example.com', password: generateId() }),
  refreshSession: (client) => client.refreshSession('refresh-token'),
  signOut: (client) => client.signOut('refresh-token'),
};

describe.each(Object.entries(ALL_CALLS))('%s', (_name, sendCall) => {
  it.each([200, 302, 401, 403, 404, 511])(
    'treats a portal page with status %d as invalid',
    async (status) => {
      const client = await createStubClient((_request, response) =>
        sendPortalPage(response, status),
      );

      await expect(sendCall(client, STUB_OPTIONS)).rejects.toMatchObject(INVALID_RESPONSE);
    },
  );

  it.each([200, 403])('treats JSON of another API with status %d as invalid', async (status) => {
    const client = await createStubClient((_request, response) =>
      sendJson(response, status, { error: 'blocked' }),
    );

    await expect(sendCall(client, STUB_OPTIONS)).rejects.toMatchObject(INVALID_RESPONSE);
  });

  it.each([
    [401, 'invalid_token'],
    [403, 'account_disabled'],
    [503, 'service_unavailable'],
  ])('rejects with an ApiError for %d %s', async (status, code) => {
    const client = await createStubClient((_request, response) =>
      sendApiError(response, status, code),
    );

    await expect(sendCall(client, STUB_OPTIONS)).rejects.toMatchObject({
      name: 'ApiError',
      status,
      code,
    });
  });

  it('rejects with no_response when the connection is cut', async () => {
    const client = await createStubClient((request) => request.socket.destroy());

    await expect(sendCall(client, STUB_OPTIONS)).rejects.toMatchObject({ code: 'no_response' });
  });

  it('rejects with timeout when the server never answers', async () => {
    const client = await createStubClient(() => {}, 50);

    await expect(sendCall(client, STUB_OPTIONS)).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe.each(Object.entries<Call>(USER_CALLS))('%s with a signal', (_name, sendCall) => {
  it('rejects with aborted when the signal aborts during the request', async () => {
    const controller = new AbortController();
    const client = await createStubClient(() => controller.abort());

    const result = sendCall(client, { ...STUB_OPTIONS, signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'aborted' });
  });

  it('rejects with aborted when the signal is already aborted', async () => {
    const client = await createStubClient(() => {});

    const result = sendCall(client, { ...STUB_OPTIONS, signal: AbortSignal.abort() });

    await expect(result).rejects.toMatchObject({ code: 'aborted' });
  });
});

describe('response bodies', () => {
  const record = buildReport(buildRuleContext());

  it.each([
    ['getRecord', { record }],
    ['upsertRecord', { record }],
    [
      'getWorkingSet',
      { reports: [record], inspections: [], corrective_actions: [], next_cursor: null },
    ],
    ['uploadMedia', { id: record.id, remote_key: 'key', size_bytes: file.sizeBytes }],
  ] as const)('rejects a %s response that names another id', async (name, body) => {
    const client = await createStubClient((_request, response) => sendJson(response, 200, body));

    await expect(USER_CALLS[name](client, STUB_OPTIONS)).rejects.toMatchObject({
      ...INVALID_RESPONSE,
      message: expect.stringContaining(`names id ${record.id}`),
    });
  });

  it('rejects a 304 for a request without an ETag', async () => {
    const client = await createStubClient((_request, response) => response.writeHead(304).end());

    await expect(client.getConfig(null, STUB_OPTIONS)).rejects.toMatchObject(INVALID_RESPONSE);
  });

  it('rejects with no_response when the body is cut', async () => {
    const client = await createStubClient((_request, response) => {
      response
        .writeHead(200, { 'Content-Length': 100 })
        .write('{"entries":', () => response.destroy());
    });

    await expect(client.getManifest(null, STUB_OPTIONS)).rejects.toMatchObject({
      code: 'no_response',
    });
  });
});

describe('checkHealth', () => {
  it.each([
    [204, true],
    [200, false],
    [302, false],
    [503, false],
  ])('for status %d resolves to %s', async (status, isHealthy) => {
    const client = await createStubClient((_request, response) => response.writeHead(status).end());

    expect(await client.checkHealth()).toBe(isHealthy);
  });

  it('resolves to false when the server never answers', async () => {
    const client = await createStubClient(() => {}, 50);

    expect(await client.checkHealth()).toBe(false);
  });
});

describe('getMediaUrl', () => {
  it.each([
    ['original', `https://example.com/api/media/${id}`],
    ['thumbnail', `https://example.com/api/media/${id}/thumbnail`],
  ] as const)('keeps the path of baseUrl for the %s', (variant, expectedUrl) => {
    const client = createHttpBackendClient({ baseUrl: 'https://example.com/api/' });

    expect(client.getMediaUrl(id, variant)).toBe(expectedUrl);
  });
});
