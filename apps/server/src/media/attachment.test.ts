import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import {
  buildUpload,
  createParentReport,
  downloadFile,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import {
  createTestTenant,
  getReport,
  type TestUser,
} from '../../../../test/support/server/testTenant';

let worker: TestUser;
let supervisor: TestUser;
beforeAll(async () => {
  const server = await startTestServer();
  const tenant = await createTestTenant(server);
  worker = tenant.worker;
  supervisor = await tenant.addUser('supervisor');
  return server.stop;
});

async function getUploadState(reportId: string) {
  return (await getReport(worker, reportId)).body.record.media[0].upload_state;
}

describe('arrival order', () => {
  it('attaches a file that arrived before its record', async () => {
    const upload = buildUpload();
    const { body } = await uploadFile(worker, upload, generatePhotoBytes());

    const report = await createParentReport(worker, upload);

    expect(report.media).toMatchObject([{ ...body, upload_state: 'uploaded' }]);
  });

  it('attaches a file that arrived after its record', async () => {
    const upload = buildUpload();
    await createParentReport(worker, upload);

    const { body } = await uploadFile(worker, upload, generatePhotoBytes());

    const { record } = (await getReport(worker, upload.parent_id)).body;
    expect(record.media).toMatchObject([{ ...body, upload_state: 'uploaded' }]);
  });

  it('advances updated_at when a listed file arrives', async () => {
    const upload = buildUpload();
    const report = await createParentReport(worker, upload);

    await uploadFile(worker, upload, generatePhotoBytes());

    const { record } = (await getReport(worker, report.id)).body;
    expect(Date.parse(record.updated_at)).toBeGreaterThan(Date.parse(report.updated_at));
  });

  it('attaches every file that races with its record', async () => {
    const uploadStates = new Set();

    for (let index = 0; index < 60; index += 1) {
      const upload = buildUpload();
      await Promise.all([
        uploadFile(worker, upload, generatePhotoBytes()),
        createParentReport(worker, upload),
      ]);
      uploadStates.add(await getUploadState(upload.parent_id));
    }

    expect([...uploadStates]).toEqual(['uploaded']);
  });

  it('does not attach a file that was uploaded for another parent', async () => {
    const upload = buildUpload();
    await uploadFile(worker, { ...upload, parent_id: randomUUID() }, generatePhotoBytes());

    await createParentReport(worker, upload);

    expect(await getUploadState(upload.parent_id)).toBe('pending');
  });
});

describe("another user's upload of the same id", () => {
  it('is not attached', async () => {
    const upload = buildUpload();
    await createParentReport(worker, upload);

    await uploadFile(supervisor, upload, generatePhotoBytes());

    expect(await getUploadState(upload.parent_id)).toBe('pending');
  });

  it("does not block the author's later upload", async () => {
    const upload = buildUpload();
    const file = generatePhotoBytes();
    await uploadFile(supervisor, upload, generatePhotoBytes());

    await uploadFile(worker, upload, file);
    await createParentReport(worker, upload);

    expect((await downloadFile(supervisor, upload.id)).bytes).toEqual(file);
  });

  it("does not replace the author's file, even when another report lists it first", async () => {
    const upload = buildUpload();
    const otherUpload = buildUpload({ id: upload.id });
    const file = generatePhotoBytes();
    await uploadFile(worker, upload, file);

    await uploadFile(supervisor, otherUpload, generatePhotoBytes());
    await createParentReport(supervisor, otherUpload);
    await createParentReport(worker, upload);

    expect((await downloadFile(supervisor, upload.id)).bytes).toEqual(file);
  });

  it('is not served in place of a file that is still pending', async () => {
    const upload = buildUpload();
    const otherUpload = buildUpload({ id: upload.id });
    await createParentReport(worker, upload);

    await createParentReport(supervisor, otherUpload);
    await uploadFile(supervisor, otherUpload, generatePhotoBytes());

    expect((await downloadFile(supervisor, upload.id)).status).toBe(404);
  });
});
