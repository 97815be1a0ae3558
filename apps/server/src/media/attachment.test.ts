import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer } from '../../../../test/support/server';
import {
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
  it('attaches every file that races with its record', async () => {
    const uploadStates = new Set();

    for (let index = 0; index < 60; index += 1) {
      const upload = buildMediaUpload();
      await Promise.all([
        uploadFile(worker, upload, generatePhotoBytes()),
        createParentReport(worker, upload),
      ]);
      uploadStates.add(await getUploadState(upload.parent_id));
    }

    expect([...uploadStates]).toEqual(['uploaded']);
  });
});

describe("another user's upload of the same id", () => {
  it('is not attached', async () => {
    const upload = buildMediaUpload();
    await createParentReport(worker, upload);

    await uploadFile(supervisor, upload, generatePhotoBytes());

    expect(await getUploadState(upload.parent_id)).toBe('pending');
  });

  it("does not block the author's later upload", async () => {
    const upload = buildMediaUpload();
    const file = generatePhotoBytes();
    await uploadFile(supervisor, upload, generatePhotoBytes());

    await uploadFile(worker, upload, file);
    await createParentReport(worker, upload);

    expect((await downloadFile(supervisor, upload.id)).bytes).toEqual(file);
  });

  it("does not replace the author's file, even when another report lists it first", async () => {
    const upload = buildMediaUpload();
    const otherUpload = buildMediaUpload({ id: upload.id });
    const file = generatePhotoBytes();
    await uploadFile(worker, upload, file);

    await uploadFile(supervisor, otherUpload, generatePhotoBytes());
    await createParentReport(supervisor, otherUpload);
    await createParentReport(worker, upload);

    expect((await downloadFile(supervisor, upload.id)).bytes).toEqual(file);
  });

  it('is not served in place of a file that is still pending', async () => {
    const upload = buildMediaUpload();
    const otherUpload = buildMediaUpload({ id: upload.id });
    await createParentReport(worker, upload);

    await createParentReport(supervisor, otherUpload);
    await uploadFile(supervisor, otherUpload, generatePhotoBytes());

    expect((await downloadFile(supervisor, upload.id)).status).toBe(404);
  });
});
