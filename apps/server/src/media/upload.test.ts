import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS, MEBIBYTE } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  startPartialRequest,
  startPartialUpload,
} from '../../../../test/support/server/partialRequest';
import {
  encodeForm,
  FORM_HEADERS,
  generatePhotoBytes,
  generateVideoBytes,
  postForm,
  uploadFile,
  waitForTemporaryFileCount,
} from '../../../../test/support/server/testMedia';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

let server: TestServer;
let worker: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  ({ worker } = await createTestTenant(server));
  return server.stop;
});

function readStoredFile(remoteKey: string) {
  return readFile(path.join(server.mediaDirectory, 'files', remoteKey));
}

function selectFileRows(id: string) {
  return server.query('select content_type from media_files where id = $1', [id]);
}

describe('a valid upload', () => {
  it.each([
    ['photo', generatePhotoBytes(300_000)],
    ['video', generateVideoBytes(3 * MEBIBYTE)],
  ] as const)('stores the exact bytes of a %s', async (kind, file) => {
    const upload = buildMediaUpload({ kind });

    const { body } = await uploadFile(worker, upload, file);

    expect(body).toMatchObject({ id: upload.id, size_bytes: file.length });
    expect((await readStoredFile(body.remote_key)).equals(file)).toBe(true);
  });

  it('returns the first result and keeps the first file when its id is repeated', async () => {
    const upload = buildMediaUpload();
    const file = generatePhotoBytes(1000);
    const first = await uploadFile(worker, upload, file);

    const second = await uploadFile(worker, upload, generatePhotoBytes(2000));

    expect(second.body).toEqual(first.body);
    expect(await readStoredFile(first.body.remote_key)).toEqual(file);
  });

  it('stores one file when five different ones race for an id', async () => {
    const upload = buildMediaUpload();
    const files = [100, 200, 300, 400, 500].map((size) => generatePhotoBytes(size));

    const responses = await Promise.all(files.map((file) => uploadFile(worker, upload, file)));

    const storedFile = await readStoredFile(responses[0]!.body.remote_key);
    expect(responses.map(({ body }) => body.size_bytes)).toEqual(Array(5).fill(storedFile.length));
  });
});

describe('the file type', () => {
  it.each([
    ['qt  ', 'video/quicktime'],
    ['3gp4', 'video/3gpp'],
    ['mp42', 'video/mp4'],
  ])('is read from the bytes: brand "%s" is %s', async (brand, content_type) => {
    const upload = buildMediaUpload({ kind: 'video' });
    const file = generateVideoBytes();
    file.write(brand, 8);

    await uploadFile(worker, upload, file);

    expect(await selectFileRows(upload.id)).toEqual([{ content_type }]);
  });

  it.each([
    ['HTML', Buffer.from('<html><script>alert(1)</script></html>')],
    ['a video', generateVideoBytes()],
    ['an empty file', Buffer.alloc(0)],
    ['a bare PNG signature', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['a truncated ZIP header', Buffer.from('504b030414000000', 'hex')],
    ['a truncated WebM header', Buffer.from('1a45dfa3a3', 'hex')],
  ])('refuses %s as a photo with 415', async (_name, file) => {
    const { status, body } = await uploadFile(worker, buildMediaUpload(), file);

    expect([status, Object.keys(body.error.fields ?? {})]).toEqual([415, ['file']]);
  });
});

describe('the size limit', () => {
  it.each([
    [LIMITS.photoBytes, 200],
    [LIMITS.photoBytes + 1, 413],
  ])('for a photo of %i bytes returns %i', async (sizeBytes, expectedStatus) => {
    const response = await uploadFile(worker, buildMediaUpload(), generatePhotoBytes(sizeBytes));

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a video by its Content-Length, before the file arrives', async () => {
    const request = startPartialRequest(worker, {
      method: 'POST',
      path: '/media',
      headers: { ...FORM_HEADERS, 'content-length': String(140 * MEBIBYTE) },
      body: encodeForm({ ...buildMediaUpload({ kind: 'video' }), file: generateVideoBytes() }),
    });

    const response = await request.response;

    request.closeConnection();
    expect(response).toEqual({
      status: 413,
      text: expect.stringContaining(`${LIMITS.videoBytes}`),
    });
  });
});

describe('an invalid form', () => {
  const { kind, ...otherFields } = buildMediaUpload();
  const file = generatePhotoBytes();

  it.each([
    ['a required field after the file', { ...otherFields, file, kind }, 'kind'],
    ['an extra field after the file', { ...otherFields, kind, file, note: 'x' }, 'note'],
    ['a second file', { ...otherFields, kind, file, second: file }, 'second'],
    ['no file', { ...otherFields, kind }, 'file'],
    ['a file under another name', { ...otherFields, kind, photo: file }, 'file'],
    ['an id that is a path', { ...otherFields, id: '../photo', kind, file }, 'id'],
    ['NUL in a field', { ...otherFields, kind: 'photo\u0000', file }, 'kind'],
  ])('names the field for %s', async (_name, parts, expectedField) => {
    const { status, body } = await postForm(worker, encodeForm(parts));

    expect([status, Object.keys(body.error.fields)]).toEqual([400, [expectedField]]);
  });

  it.each([2, 10, 30, 1000])('stores nothing when its last %i bytes are missing', async (count) => {
    const upload = buildMediaUpload();

    const response = await postForm(worker, encodeForm({ ...upload, file }).subarray(0, -count));

    expect(response.status).toBe(400);
    expect(await selectFileRows(upload.id)).toEqual([]);
  });

  it('leaves no file when the connection closes midway', async () => {
    const upload = buildMediaUpload();
    const request = startPartialUpload(worker, upload, generatePhotoBytes(100_000));
    await waitForTemporaryFileCount(server, 1);

    request.closeConnection();

    await waitForTemporaryFileCount(server, 0);
    expect(await selectFileRows(upload.id)).toEqual([]);
  });
});
