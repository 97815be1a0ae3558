import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import {
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
} from '../../../../test/support/builders';
import { sendJson } from '../../../../test/support/loopbackServer';
import { createStubClient, STUB_OPTIONS } from '../../../../test/support/stubClient';
import { MEBIBYTE } from '../limits';

const upload = buildMediaUpload();
const result = { id: upload.id, remote_key: 'key', size_bytes: 1024 };
const smallFile = buildMediaFile(buildMediaBytes('photo'));
// Far larger than the socket buffers, so the client's progress follows the server's reads.
const largeFile = buildMediaFile(new Uint8Array(64 * MEBIBYTE));

function createSlowReader(bytesPerSecond: number): RequestListener {
  return async (request, response) => {
    for await (const chunk of request) await setTimeout((1000 * chunk.length) / bytesPerSecond);
    sendJson(response, 200, result);
  };
}

it('sends only the four fields, then the file', async () => {
  let body = '';
  const client = await createStubClient(async (request, response) => {
    body = await text(request);
    sendJson(response, 200, result);
  });
  const queuedUpload = { ...upload, relative_path: 'media/photo.jpg' };

  await client.uploadMedia(queuedUpload, smallFile, STUB_OPTIONS);

  const partNames = [...body.matchAll(/ name="(\w+)"/g)].map(([, name]) => name);
  expect(partNames).toEqual(['id', 'parent_type', 'parent_id', 'kind', 'file']);
});

it('reports the bytes of the file without the multipart overhead', async () => {
  const client = await createStubClient(createSlowReader(MEBIBYTE));
  const progress: number[] = [];

  await client.uploadMedia(upload, smallFile, {
    ...STUB_OPTIONS,
    onProgress: (sentBytes) => progress.push(sentBytes),
  });

  expect(Math.max(...progress)).toBe(smallFile.sizeBytes);
});

it('completes an upload that progresses for longer than the timeout', async () => {
  const client = await createStubClient(createSlowReader(largeFile.sizeBytes / 4), 2000);

  expect(await client.uploadMedia(upload, largeFile, STUB_OPTIONS)).toEqual(result);
});

it('times out when the server stops reading the body', async () => {
  const client = await createStubClient((request) => request.pause(), 500);

  await expect(client.uploadMedia(upload, largeFile, STUB_OPTIONS)).rejects.toMatchObject({
    code: 'timeout',
    message: 'POST /media: no progress for 500 ms',
  });
});
