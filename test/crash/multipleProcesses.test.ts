import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload } from '../support/builders';
import { spawnServerProcess, startTestServer } from '../support/server';
import { subscribeToEvents } from '../support/server/eventClient';
import {
  createParentReport,
  createTusUpload,
  downloadFile,
  generateVideoBytes,
  patchTusUpload,
} from '../support/server/testMedia';
import { createReport, createTestTenant, type TestUser } from '../support/server/testTenant';
import { waitUntil } from '../support/server/waitUntil';

// One user, addressed to each of two server processes that share a database and a media directory.
let firstClient: TestUser;
let secondClient: TestUser;

beforeAll(async () => {
  const firstServer = await startTestServer();
  const secondServer = await spawnServerProcess(firstServer);
  firstClient = (await createTestTenant(firstServer)).worker;
  secondClient = { ...firstClient, url: secondServer.url };
  return async () => {
    await secondServer.stop();
    await firstServer.stop();
  };
});

it('delivers an event to a socket on another process', async () => {
  const { getChangedIds } = await subscribeToEvents(secondClient);

  const { id } = await createReport(firstClient);

  await waitUntil(() => getChangedIds().length > 0);
  expect(getChangedIds()).toEqual([id]);
});

it('makes one report from identical PUTs to both processes', async () => {
  const id = randomUUID();

  const [first, second] = await Promise.all(
    [firstClient, secondClient].map((client) => createReport(client, { id })),
  );

  expect(second).toEqual(first);
});

it('continues a tus upload on another process', async () => {
  const upload = buildMediaUpload({ kind: 'video' });
  const video = generateVideoBytes();
  await createParentReport(firstClient, upload);
  await createTusUpload(firstClient, upload, video.length);
  await patchTusUpload(firstClient, upload.id, 0, video.subarray(0, 1000));

  await patchTusUpload(secondClient, upload.id, 1000, video.subarray(1000));

  expect((await downloadFile(firstClient, upload.id)).bytes).toEqual(video);
});
