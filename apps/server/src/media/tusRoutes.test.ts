import { stat } from 'node:fs/promises';
import { LIMITS } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { startPartialPatch } from '../../../../test/support/server/partialRequest';
import {
  buildPatchHeaders,
  createParentReport,
  createTusUpload,
  downloadFile,
  encodeTusMetadata,
  generateVideoBytes,
  getTusOffset,
  headTusUpload,
  listMediaFiles,
  patchTusUpload,
  uploadFile,
  waitForTusBytes,
} from '../../../../test/support/server/testMedia';
import { createTestTenant } from '../../../../test/support/server/testTenant';

const VIDEO = generateVideoBytes(4096);
const FIRST_HALF = VIDEO.subarray(0, 2048);
const SECOND_HALF = VIDEO.subarray(2048);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function startUpload() {
  const { worker, addUser } = await createTestTenant(server);
  const upload = buildMediaUpload({ kind: 'video' });
  await createParentReport(worker, upload);
  const response = await createTusUpload(worker, upload, VIDEO.length);
  return { worker, addUser, upload, id: upload.id, response };
}

describe('creating an upload', () => {
  it('returns 201 with a location that names the media id', async () => {
    const { id, response } = await startUpload();

    expect([response.status, response.headers.get('location')]).toEqual([
      201,
      `/media/uploads/${id}`,
    ]);
  });

  it('returns 409 when repeated', async () => {
    const { worker, upload } = await startUpload();

    const { status, body } = await createTusUpload(worker, upload, VIDEO.length);

    expect([status, body.error.code]).toEqual([409, 'upload_conflict']);
  });

  it('keeps the bytes received when repeated', async () => {
    const { worker, upload, id } = await startUpload();
    await patchTusUpload(worker, id, 0, FIRST_HALF);

    await createTusUpload(worker, upload, VIDEO.length);

    expect(await getTusOffset(worker, id)).toBe(2048);
  });

  it.each([
    ['photo', LIMITS.photoBytes],
    ['video', LIMITS.videoBytes],
  ] as const)('refuses a %s over its limit', async (kind, limit) => {
    const { worker } = await createTestTenant(server);

    const { status, body } = await createTusUpload(worker, buildMediaUpload({ kind }), limit + 1);

    expect([status, body.error.message]).toEqual([413, expect.stringContaining(`${limit}`)]);
  });

  it.each([
    ['upload-metadata', 'not base64 at all', 'upload-metadata'],
    ['upload-metadata', encodeTusMetadata(buildMediaUpload({ id: '../video' })), 'id'],
    ['upload-metadata', encodeTusMetadata({ ...buildMediaUpload(), kind: 'audio' }), 'kind'],
    ['upload-length', '-1', 'upload-length'],
    ['upload-length', '0', 'upload-length'],
    ['upload-length', '9'.repeat(400), 'upload-length'],
    ['tus-resumable', '0.2.2', 'tus-resumable'],
  ])('names the field for an invalid %s (%#)', async (name, value, expectedField) => {
    const { worker } = await createTestTenant(server);

    const { status, body } = await createTusUpload(worker, buildMediaUpload(), 100, {
      [name]: value,
    });

    expect([status, Object.keys(body.error.fields)]).toEqual([400, [expectedField]]);
  });
});

describe('sending chunks', () => {
  it('stores and attaches the file on the final chunk', async () => {
    const { worker, id } = await startUpload();

    const first = await patchTusUpload(worker, id, 0, FIRST_HALF);
    const final = await patchTusUpload(worker, id, 2048, SECOND_HALF);

    expect([first.status, final.status]).toEqual([204, 200]);
    expect(final.body).toEqual({ id, remote_key: expect.any(String), size_bytes: 4096 });
    expect((await downloadFile(worker, id)).bytes).toEqual(VIDEO);
  });

  it('serves nothing before the final chunk', async () => {
    const { worker, id } = await startUpload();

    await patchTusUpload(worker, id, 0, FIRST_HALF);

    expect((await downloadFile(worker, id)).status).toBe(404);
  });

  it('repeats the result for an empty PATCH at the full offset', async () => {
    const { worker, id } = await startUpload();
    const final = await patchTusUpload(worker, id, 0, VIDEO);

    const repeated = await patchTusUpload(worker, id, 4096, Buffer.alloc(0));

    expect([repeated.status, repeated.body]).toEqual([200, final.body]);
  });

  it('returns the first result for an id that POST /media already stored', async () => {
    const { worker, upload, id } = await startUpload();
    const first = await uploadFile(worker, upload, generateVideoBytes(100));

    expect((await patchTusUpload(worker, id, 0, VIDEO)).body).toEqual(first.body);
  });

  it.each(['closed', 'stalled'])('resumes within a chunk after a %s connection', async (state) => {
    const { worker, id } = await startUpload();
    const request = startPartialPatch(worker, id, VIDEO);
    await waitForTusBytes(server, id, 2048);
    if (state === 'closed') request.closeConnection();

    const offset = await getTusOffset(worker, id);
    await patchTusUpload(worker, id, offset, VIDEO.subarray(offset));

    expect(offset).toBe(2048);
    expect((await downloadFile(worker, id)).bytes).toEqual(VIDEO);
  });

  it('returns 409 for a chunk that is delivered twice', async () => {
    const { worker, id } = await startUpload();
    await patchTusUpload(worker, id, 0, FIRST_HALF);

    const { status, body } = await patchTusUpload(worker, id, 0, FIRST_HALF);

    expect([status, body.error.code]).toEqual([409, 'upload_conflict']);
  });

  it('returns 413 for bytes beyond Upload-Length', async () => {
    const { worker, id } = await startUpload();

    expect((await patchTusUpload(worker, id, 0, generateVideoBytes(4097))).status).toBe(413);
  });

  it('returns 415 when the finished file is not a video', async () => {
    const { worker, id } = await startUpload();

    expect((await patchTusUpload(worker, id, 0, Buffer.alloc(4096, 'text'))).status).toBe(415);
  });

  it.each([
    ['upload-offset', '1e3'],
    ['content-type', 'application/json'],
  ])('names an invalid %s header', async (name, value) => {
    const { worker, id } = await startUpload();
    const headers = { ...buildPatchHeaders(0), [name]: value };

    const { body } = await sendRequest(worker, 'PATCH', `/media/uploads/${id}`, { headers });

    expect(Object.keys(body.error.fields)).toEqual([name]);
  });
});

describe('a finished upload', () => {
  it('keeps no second copy on disk', async () => {
    const { worker, id } = await startUpload();

    await patchTusUpload(worker, id, 0, VIDEO);

    const uploadPath = (await listMediaFiles(server, 'uploads')).find((name) => name.endsWith(id));
    const allocatedBytes = (await stat(uploadPath!)).blocks * 512;
    expect(allocatedBytes).toBeLessThan(VIDEO.length);
  });

  it('reports its full offset', async () => {
    const { worker, id } = await startUpload();

    await patchTusUpload(worker, id, 0, VIDEO);

    expect(await getTusOffset(worker, id)).toBe(VIDEO.length);
  });

  it('keeps the stored bytes when it is finished again', async () => {
    const { worker, id } = await startUpload();
    await patchTusUpload(worker, id, 0, VIDEO);

    await patchTusUpload(worker, id, VIDEO.length, Buffer.alloc(0));

    expect((await downloadFile(worker, id)).bytes).toEqual(VIDEO);
  });
});

describe('access to an upload', () => {
  it('returns 404 to another user', async () => {
    const { addUser, id } = await startUpload();
    const supervisor = await addUser('supervisor');

    expect((await headTusUpload(supervisor, id)).status).toBe(404);
    expect((await patchTusUpload(supervisor, id, 0, VIDEO)).status).toBe(404);
  });

  it("keeps two users' uploads of one id apart", async () => {
    const { worker, addUser, upload, id } = await startUpload();
    await patchTusUpload(worker, id, 0, FIRST_HALF);

    const response = await createTusUpload(await addUser('worker'), upload, 100);

    expect([response.status, await getTusOffset(worker, id)]).toEqual([201, 2048]);
  });

  it.each(['GET', 'DELETE'])('has no %s route', async (method) => {
    const { worker, id } = await startUpload();

    expect((await sendRequest(worker, method, `/media/uploads/${id}`)).status).toBe(404);
  });
});
