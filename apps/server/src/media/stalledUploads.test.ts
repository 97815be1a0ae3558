import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  startPartialPatch,
  startPartialUpload,
} from '../../../../test/support/server/partialRequest';
import {
  createParentReport,
  createTusUpload,
  generatePhotoBytes,
  uploadFile,
  waitForTemporaryFileCount,
  waitForTusBytes,
} from '../../../../test/support/server/testMedia';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';
import { POOL_SIZE } from '../db/database';

const UPLOAD_COUNT = POOL_SIZE + 1;
const FILE = generatePhotoBytes(100_000);

let server: TestServer;
let worker: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  ({ worker } = await createTestTenant(server));
  return server.stop;
});

async function stallMultipartUploads() {
  const requests = Array.from({ length: UPLOAD_COUNT }, () =>
    startPartialUpload(worker, buildMediaUpload(), FILE),
  );
  await waitForTemporaryFileCount(server, UPLOAD_COUNT);
  return requests;
}

function stallTusUploads() {
  const requests = Array.from({ length: UPLOAD_COUNT }, async () => {
    const upload = buildMediaUpload();
    await createTusUpload(worker, upload, FILE.length);
    const request = startPartialPatch(worker, upload.id, FILE);
    await waitForTusBytes(server, upload.id, FILE.length / 2);
    return request;
  });
  return Promise.all(requests);
}

it.each([
  ['multipart', stallMultipartUploads],
  ['tus', stallTusUploads],
])(
  'syncs a report while more %s uploads stall than the pool has connections',
  async (_route, stallUploads) => {
    const stalledRequests = await stallUploads();
    const photo = buildMediaUpload();

    await uploadFile(worker, photo, FILE);
    const report = await createParentReport(worker, photo);

    for (const request of stalledRequests) request.sendRemainder();
    const responses = await Promise.all(stalledRequests.map((request) => request.response));
    expect(report.media).toMatchObject([{ upload_state: 'uploaded' }]);
    expect(responses).toMatchObject(Array(UPLOAD_COUNT).fill({ status: 200 }));
  },
);
