import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import {
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
  calculateSha256,
} from '../../../../test/support/builders';
import { sendApiError, sendJson, sendPortalPage } from '../../../../test/support/loopbackServer';
import { createStubClient, STUB_OPTIONS } from '../../../../test/support/stubClient';
import { MEBIBYTE } from '../limits';

const upload = buildMediaUpload({ kind: 'video' });
const bytes = buildMediaBytes('video', 2.5 * MEBIBYTE);
const result = { id: upload.id, remote_key: 'key', size_bytes: bytes.length };

interface TusStubOptions {
  storedBytes?: number;
  uploadLength?: number;
  /** Replaces the handling of the PATCH requests with the same index. */
  patchHandlers?: RequestListener[];
}

/** A tus server with one upload, which is missing unless `storedBytes` is given. */
async function createTusStub({
  storedBytes,
  uploadLength = bytes.length,
  patchHandlers = [],
}: TusStubOptions = {}) {
  const chunks: Buffer[] = [];
  const progress: number[] = [];
  let offset = storedBytes;
  let patchCount = 0;

  async function appendChunk(request: IncomingMessage, response: ServerResponse) {
    const chunk = await buffer(request);
    chunks.push(chunk);
    offset = Number(request.headers['upload-offset']) + chunk.length;
    if (offset === bytes.length) sendJson(response, 200, result);
    else response.writeHead(204, { 'Upload-Offset': offset }).end();
  }

  const client = await createStubClient((request, response) => {
    if (request.method === 'PATCH')
      return (patchHandlers[patchCount++] ?? appendChunk)(request, response);
    if (request.method === 'POST') return response.writeHead(201).end();
    if (offset === undefined) return response.writeHead(404).end();
    response.writeHead(200, { 'Upload-Offset': offset, 'Upload-Length': uploadLength }).end();
  });
  const options = { ...STUB_OPTIONS, onProgress: (sentBytes: number) => progress.push(sentBytes) };
  const sendFile = (file = buildMediaFile(bytes)) =>
    client.uploadMediaResumable(upload, file, options);
  return { chunks, progress, sendFile };
}

function createErrorHandler(status: number, code: string): RequestListener {
  return (request, response) =>
    request.resume().on('end', () => sendApiError(response, status, code));
}

it('sends chunks of at most 1 MiB', async () => {
  const { chunks, sendFile } = await createTusStub();

  await sendFile();

  expect(chunks.map(({ length }) => length / MEBIBYTE)).toEqual([1, 1, 0.5]);
});

it('sends only the bytes after the offset that the server holds', async () => {
  const { chunks, sendFile } = await createTusStub({ storedBytes: 1234 });

  await sendFile();

  expect(calculateSha256(Buffer.concat(chunks))).toBe(calculateSha256(bytes.subarray(1234)));
});

it('reports progress from the stored offset to the file size', async () => {
  const { progress, sendFile } = await createTusStub({ storedBytes: 1234 });

  await sendFile();

  expect([progress[0], progress.at(-1)]).toEqual([1234, bytes.length]);
});

it('never reports decreasing progress', async () => {
  const { progress, sendFile } = await createTusStub({ storedBytes: 1234 });

  await sendFile();

  expect(progress).toEqual(progress.toSorted((first, second) => first - second));
});

it('gets the result with an empty PATCH when the server holds every byte', async () => {
  const { chunks, sendFile } = await createTusStub({ storedBytes: bytes.length });

  expect(await sendFile()).toEqual(result);
  expect(chunks.map(({ length }) => length)).toEqual([0]);
});

it.each([
  [409, 'upload_conflict'],
  [404, 'not_found'],
])('asks for the offset again after a PATCH gets %d', async (status, code) => {
  const { sendFile } = await createTusStub({ patchHandlers: [createErrorHandler(status, code)] });

  expect(await sendFile()).toEqual(result);
});

it('stops with a TransportError after five conflicts', async () => {
  const patchHandlers = Array(5).fill(createErrorHandler(409, 'upload_conflict'));
  const { sendFile } = await createTusStub({ patchHandlers });

  await expect(sendFile()).rejects.toMatchObject({ name: 'TransportError' });
});

it.each<[string, RequestListener]>([
  [
    'has no result',
    (_request, response) => response.writeHead(204, { 'Upload-Offset': bytes.length }).end(),
  ],
  ['is a portal page', (_request, response) => sendPortalPage(response, 200)],
  [
    'names another id',
    (_request, response) => sendJson(response, 200, { ...result, id: upload.parent_id }),
  ],
])('rejects a final response that %s', async (_description, handlePatch) => {
  const { sendFile } = await createTusStub({
    storedBytes: bytes.length - 1,
    patchHandlers: [handlePatch],
  });

  await expect(sendFile()).rejects.toMatchObject({ code: 'invalid_response' });
});

it.each([0, 2 * MEBIBYTE])(
  'rejects the offset %d as the answer to the first chunk',
  async (offset) => {
    const sendOffset: RequestListener = (request, response) =>
      request.resume().on('end', () => response.writeHead(204, { 'Upload-Offset': offset }).end());
    const { sendFile } = await createTusStub({ patchHandlers: [sendOffset] });

    await expect(sendFile()).rejects.toMatchObject({ code: 'invalid_response' });
  },
);

it('appends nothing to an upload of another length', async () => {
  const { chunks, sendFile } = await createTusStub({ storedBytes: 10, uploadLength: 20 });

  await expect(sendFile()).rejects.toThrow('upload-length 20');
  expect(chunks).toEqual([]);
});

it('rethrows the error of a file that cannot be read', async () => {
  const { sendFile } = await createTusStub();
  const error = new Error('file does not exist');

  const result = sendFile({ ...buildMediaFile(bytes), readChunk: () => Promise.reject(error) });

  await expect(result).rejects.toBe(error);
});
