import {
  LIMITS,
  MEBIBYTE,
  type MediaUpload,
  type MediaVariant,
  type UploadOptions,
} from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import {
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
  calculateSha256,
  generateId,
  readMediaFixture,
} from '../support/builders';
import { BACKENDS, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

const PHOTO_BYTES = readMediaFixture('scaffold-day.jpg');

function createParentReport(user: SignedInUser, { id, kind, parent_id }: MediaUpload) {
  return user.reports.create({ id: parent_id, media: [{ id, kind }] });
}

describe.each(BACKENDS)('media on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  async function downloadFile(user: SignedInUser, id: string, variant: MediaVariant = 'original') {
    const headers = { Authorization: `Bearer ${user.options.accessToken}` };
    const response = await fetch(backend.client.getMediaUrl(id, variant), { headers });
    const sha256 = calculateSha256(new Uint8Array(await response.arrayBuffer()));
    return { contentType: response.headers.get('Content-Type'), sha256 };
  }

  describe.each(['uploadMedia', 'uploadMediaResumable'] as const)('%s', (methodName) => {
    function uploadFile(options: UploadOptions, upload: MediaUpload, bytes = PHOTO_BYTES) {
      return backend.client[methodName](upload, buildMediaFile(bytes), options);
    }

    it('attaches a file that arrives before its report', async () => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      const { remote_key } = await uploadFile(worker.options, upload);

      const { media } = await createParentReport(worker, upload);

      expect(media).toMatchObject([
        { ...upload, remote_key, size_bytes: PHOTO_BYTES.length, upload_state: 'uploaded' },
      ]);
    });

    it('attaches a file that arrives after its report', async () => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      const report = await createParentReport(worker, upload);

      const result = await uploadFile(worker.options, upload);

      const { media } = await worker.reports.get(report.id);
      expect(media).toMatchObject([{ ...result, upload_state: 'uploaded' }]);
    });

    it("advances a report's updated_at when its file arrives", async () => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      const report = await createParentReport(worker, upload);

      await uploadFile(worker.options, upload);

      const { updated_at } = await worker.reports.get(report.id);
      expect(Date.parse(updated_at)).toBeGreaterThan(Date.parse(report.updated_at));
    });

    it.each([
      ['a JPEG', 'photo', PHOTO_BYTES],
      ['a PNG', 'photo', readMediaFixture('scaffold.png')],
      ['an MP4', 'video', readMediaFixture('scaffold.mp4')],
      ['a video of exactly 2 MiB', 'video', buildMediaBytes('video', 2 * MEBIBYTE)],
      ['a video of 2 MiB and one byte', 'video', buildMediaBytes('video', 2 * MEBIBYTE + 1)],
    ] as const)('serves %s unchanged', async (_description, kind, bytes) => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload({ kind });
      await createParentReport(worker, upload);

      await uploadFile(worker.options, upload, bytes);

      expect((await downloadFile(worker, upload.id)).sha256).toBe(calculateSha256(bytes));
    });

    it("serves a photo's thumbnail as a JPEG", async () => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      await createParentReport(worker, upload);

      await uploadFile(worker.options, upload);

      expect((await downloadFile(worker, upload.id, 'thumbnail')).contentType).toBe('image/jpeg');
    });

    it('returns the first result and keeps the first file when an id is uploaded again', async () => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      await createParentReport(worker, upload);
      const firstResult = await uploadFile(worker.options, upload);

      const result = await uploadFile(
        worker.options,
        upload,
        buildMediaBytes('photo', PHOTO_BYTES.length),
      );

      expect(result).toEqual(firstResult);
      expect((await downloadFile(worker, upload.id)).sha256).toBe(calculateSha256(PHOTO_BYTES));
    });

    it('leaves an item pending when another user uploaded its id', async () => {
      const { worker, addUser } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      await uploadFile((await addUser('supervisor')).options, upload);

      const { media } = await createParentReport(worker, upload);

      expect(media).toMatchObject([{ upload_state: 'pending', remote_key: null }]);
    });

    it('leaves an item pending when its id was uploaded for another parent', async () => {
      const { worker } = await createTestTenant(backend);
      const upload = buildMediaUpload();
      await uploadFile(worker.options, { ...upload, parent_id: generateId() });

      const { media } = await createParentReport(worker, upload);

      expect(media).toMatchObject([{ upload_state: 'pending', remote_key: null }]);
    });

    it('reports the file size as the last progress', async () => {
      const { worker } = await createTestTenant(backend);
      const progress: number[] = [];
      const onProgress = (sentBytes: number) => progress.push(sentBytes);

      await uploadFile({ ...worker.options, onProgress }, buildMediaUpload());

      expect(progress.at(-1)).toBe(PHOTO_BYTES.length);
    });

    it('returns a 413 that names the limit for an oversized photo', async () => {
      const { worker } = await createTestTenant(backend);

      const result = uploadFile(
        worker.options,
        buildMediaUpload(),
        buildMediaBytes('photo', LIMITS.photoBytes + 10 * MEBIBYTE),
      );

      await expect(result).rejects.toMatchObject({
        status: 413,
        message: expect.stringContaining(String(LIMITS.photoBytes)),
      });
    });

    it('returns 401 for a large file with an invalid token', async () => {
      const bytes = buildMediaBytes('photo', 10 * MEBIBYTE);

      const result = uploadFile({ accessToken: 'malformed' }, buildMediaUpload(), bytes);

      await expect(result).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
    });

    it('returns account_disabled for a disabled user', async () => {
      const { worker } = await createTestTenant(backend);
      await backend.admin.setUserActive(worker.email, false);

      const result = uploadFile(worker.options, buildMediaUpload());

      await expect(result).rejects.toMatchObject({ status: 403, code: 'account_disabled' });
    });

    it("returns module_disabled when the tenant lacks the parent's module", async () => {
      const { worker } = await createTestTenant(backend, { modules: ['reports'] });

      const result = uploadFile(worker.options, buildMediaUpload({ parent_type: 'action' }));

      await expect(result).rejects.toMatchObject({ status: 403, code: 'module_disabled' });
    });

    it('returns a 400 that names an invalid parent_id', async () => {
      const { worker } = await createTestTenant(backend);

      const result = uploadFile(worker.options, buildMediaUpload({ parent_id: 'not-a-uuid' }));

      await expect(result).rejects.toMatchObject({
        status: 400,
        fields: { parent_id: expect.any(String) },
      });
    });
  });
});
