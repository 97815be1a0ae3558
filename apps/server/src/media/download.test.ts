import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { MediaKind } from '@toeboard/shared';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  createParentReport,
  downloadFile,
  generatePhotoBytes,
  generateVideoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function createAttachedFile(file: Buffer, kind: MediaKind = 'photo') {
  const tenant = await createTestTenant(server);
  const upload = buildMediaUpload({ kind });
  const { body } = await uploadFile(tenant.worker, upload, file);
  await createParentReport(tenant.worker, upload);
  const filePath = path.join(server.mediaDirectory, 'files', body.remote_key);
  return { ...tenant, id: upload.id, filePath };
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

function getThumbnail(user: TestUser, id: string) {
  return sendRequest(user, 'GET', `/media/${id}/thumbnail`);
}

it.each(['', '/thumbnail'])(
  "serves /media/{id}%s only to its record's audience",
  async (suffix) => {
    const { id, addUser } = await createAttachedFile(await createImage(8, 8).jpeg().toBuffer());
    const users = [
      await addUser('supervisor'),
      await addUser('worker'),
      await (await createTestTenant(server)).addUser('office'),
    ];

    const responses = await Promise.all(
      users.map((user) => sendRequest(user, 'GET', `/media/${id}${suffix}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  },
);

describe('GET /media/{id}', () => {
  it('returns the file with its detected type', async () => {
    const file = generateVideoBytes();
    const { worker, id } = await createAttachedFile(file, 'video');

    const { headers, bytes } = await downloadFile(worker, id);

    expect([headers.get('content-type'), bytes]).toEqual(['video/mp4', file]);
  });

  it.each([
    ['bytes=0-1', 0, 1],
    ['bytes=4000-', 4000, 4095],
    ['bytes=-96', 4000, 4095],
  ])('serves the range %s', async (range, start, end) => {
    const file = generateVideoBytes(4096);
    const { worker, id } = await createAttachedFile(file, 'video');

    const { status, headers, bytes } = await downloadFile(worker, id, { range });

    expect([status, headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/4096`]);
    expect(bytes).toEqual(file.subarray(start, end + 1));
  });

  it('returns 416 with the size for a range beyond the file', async () => {
    const { worker, id } = await createAttachedFile(generatePhotoBytes(100));

    const { status, headers, body } = await downloadFile(worker, id, { range: 'bytes=100-' });

    expect([status, body.error.code]).toEqual([416, 'range_not_satisfiable']);
    expect(headers.get('content-range')).toBe('bytes */100');
  });

  it("does not serve a colleague's file to a worker who lists its id", async () => {
    const { id, addUser } = await createAttachedFile(generatePhotoBytes());
    const colleague = await addUser('worker');

    await createParentReport(colleague, buildMediaUpload({ id }));

    expect((await downloadFile(colleague, id)).status).toBe(404);
  });
});

describe('GET /media/{id}/thumbnail', () => {
  it.each([
    ['a JPEG', createImage(2048, 1536).jpeg(), [320, 240]],
    ['a PNG', createImage(1000, 2000).png(), [160, 320]],
    ['a small photo', createImage(100, 50).jpeg(), [100, 50]],
    ['a rotated photo', createImage(800, 600).withMetadata({ orientation: 6 }).jpeg(), [240, 320]],
  ])('renders %s as an upright JPEG of at most 320 pixels', async (_name, image, expectedSize) => {
    const { worker, id } = await createAttachedFile(await image.toBuffer());

    const { bytes } = await getThumbnail(worker, id);

    const { format, width, height, orientation } = await sharp(bytes).metadata();
    expect([format, [width, height], orientation]).toEqual(['jpeg', expectedSize, undefined]);
  });

  it('serves later requests from disk, without the original', async () => {
    const photo = await createImage(800, 600).jpeg().toBuffer();
    const { worker, id, filePath } = await createAttachedFile(photo);
    const first = await getThumbnail(worker, id);
    await rm(filePath);

    const second = await getThumbnail(worker, id);

    expect([second.status, second.bytes]).toEqual([200, first.bytes]);
  });

  it('returns 415 for a photo that cannot be decoded', async () => {
    const { worker, id } = await createAttachedFile(generatePhotoBytes());

    expect((await getThumbnail(worker, id)).status).toBe(415);
  });

  it('returns 404 for a video', async () => {
    const { worker, id } = await createAttachedFile(generateVideoBytes(), 'video');

    expect((await getThumbnail(worker, id)).status).toBe(404);
  });
});
