import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createHttpBackendClient, MEBIBYTE, UPLOAD_CHUNK_BYTES } from '@toeboard/shared';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import {
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
  buildReportInput,
  calculateSha256,
  generateId,
} from '../support/builders';
import { startFaultProxy, type FaultSelector, type ProxyFault } from '../support/faultProxy';
import { createTestTenant, setUpRealServer } from './backends';

const VIDEO_BYTES = buildMediaBytes('video', 4.5 * MEBIBYTE);
const backend = setUpRealServer();

/** Signs in a worker whose calls pass through a fault proxy. */
async function connectThroughProxy(selectFault?: FaultSelector) {
  const server = backend.admin;
  const proxy = await startFaultProxy(server.url, selectFault);
  onTestFinished(proxy.close);
  const client = createHttpBackendClient({ baseUrl: proxy.url, WebSocket });
  const { worker } = await createTestTenant({ client, admin: server });
  const upload = buildMediaUpload({ kind: 'video' });
  const idempotencyKey = generateId();
  return {
    proxy,
    client,
    worker,
    submitReport: () =>
      worker.reports.upsert(upload.parent_id, buildReportInput(worker.config), idempotencyKey),
    uploadVideo: (methodName: 'uploadMedia' | 'uploadMediaResumable' = 'uploadMediaResumable') =>
      client[methodName](upload, buildMediaFile(VIDEO_BYTES), worker.options),
    selectRows: (table: 'reports' | 'status_events' | 'media_files') =>
      server.query(`select id from ${table} where tenant_id = $1`, [worker.tenant_id]),
  };
}

async function hashStoredFile(remoteKey: string) {
  return calculateSha256(
    await readFile(path.join(backend.admin.mediaDirectory, 'files', remoteKey)),
  );
}

it('acceptance 12: a retry after a response lost following the write leaves one record', async () => {
  const { proxy, submitReport, selectRows } = await connectThroughProxy();
  proxy.injectFault('PUT /records', { type: 'drop_response' });
  await expect(submitReport()).rejects.toMatchObject({ code: 'no_response' });
  expect(await selectRows('reports')).toHaveLength(1);

  const { id } = await submitReport();

  expect(await selectRows('reports')).toEqual([{ id }]);
  expect(await selectRows('status_events')).toHaveLength(1);
});

it('stores one status event for a PUT that is delivered twice', async () => {
  const { proxy, submitReport, selectRows } = await connectThroughProxy();
  proxy.injectFault('PUT /records', { type: 'duplicate' });

  await submitReport();

  expect(await selectRows('status_events')).toHaveLength(1);
});

it.each<[ProxyFault, string]>([
  [{ type: 'drop_request' }, 'no_response'],
  [{ type: 'cut', afterBytes: 0 }, 'no_response'],
  [{ type: 'cut', afterBytes: 50 }, 'no_response'],
  [{ type: 'captive_portal', status: 403 }, 'invalid_response'],
  [{ type: 'status', status: 429 }, 'rate_limited'],
])('stores no report after %j, and rejects with %s', async (fault, code) => {
  const { proxy, submitReport, selectRows } = await connectThroughProxy();
  proxy.injectFault('PUT /records', fault);

  await expect(submitReport()).rejects.toMatchObject({ code });

  expect(await selectRows('reports')).toEqual([]);
});

it.each<ProxyFault>([{ type: 'drop_response' }, { type: 'cut', afterBytes: MEBIBYTE }])(
  'stores one intact file when a multipart upload is retried after %j',
  async (fault) => {
    const { proxy, uploadVideo, selectRows } = await connectThroughProxy();
    proxy.injectFault('POST /media', fault);
    await expect(uploadVideo('uploadMedia')).rejects.toMatchObject({ code: 'no_response' });

    const { id, remote_key } = await uploadVideo('uploadMedia');

    expect(await selectRows('media_files')).toEqual([{ id }]);
    expect(await hashStoredFile(remote_key)).toBe(calculateSha256(VIDEO_BYTES));
  },
);

it.each<[ProxyFault, number]>([
  [{ type: 'cut', afterBytes: MEBIBYTE / 2 }, 3],
  [{ type: 'drop_response' }, 3],
  [{ type: 'drop_response' }, 5],
])(
  'resumes an upload after %j in chunk %d of 5, resending at most one chunk',
  async (fault, chunkNumber) => {
    let patchCount = 0;
    const { proxy, uploadVideo } = await connectThroughProxy((requestLine) =>
      requestLine.startsWith('PATCH') && ++patchCount === chunkNumber ? fault : undefined,
    );
    await expect(uploadVideo()).rejects.toMatchObject({ code: 'no_response' });

    const { remote_key } = await uploadVideo();

    expect(await hashStoredFile(remote_key)).toBe(calculateSha256(VIDEO_BYTES));
    expect(proxy.getForwardedBodyBytes()).toBeGreaterThanOrEqual(VIDEO_BYTES.length);
    expect(proxy.getForwardedBodyBytes()).toBeLessThan(VIDEO_BYTES.length + UPLOAD_CHUNK_BYTES);
  },
);

it.each(['POST /media/uploads', 'PATCH'])(
  'stores an intact file when its %s is delivered twice',
  async (requestLinePrefix) => {
    const { proxy, uploadVideo } = await connectThroughProxy();
    proxy.injectFault(requestLinePrefix, { type: 'duplicate' });

    const { remote_key } = await uploadVideo();

    expect(await hashStoredFile(remote_key)).toBe(calculateSha256(VIDEO_BYTES));
  },
);

it('opens an event connection through the proxy', async () => {
  const { client, worker } = await connectThroughProxy();

  const event = await new Promise((resolve) =>
    client.connectEvents(worker.options.accessToken, resolve),
  );

  expect(event).toEqual({ type: 'ready' });
});
