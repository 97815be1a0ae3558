import { MEBIBYTE } from '@toeboard/shared';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/server';
import { createTestTenant } from '../support/server/testTenant';
import { uploadWithInterruptions, writeVideoFile } from './videoUpload';

it('resumes a 100 MB video after two cuts and a restart, and delivers it intact', async () => {
  const server = await startTestServer({ logLevel: 'silent' });
  onTestFinished(server.stop);
  const video = await writeVideoFile();
  onTestFinished(video.remove);
  const { worker } = await createTestTenant(server);

  const { resentByteCounts, serverSha256 } = await uploadWithInterruptions(worker, video, [
    { offset: 20_000_000, type: 'cut' },
    { offset: 55_000_000, type: 'restart' },
    { offset: 99_999_000, type: 'cut' },
  ]);

  expect(resentByteCounts).toHaveLength(3);
  expect(Math.max(...resentByteCounts)).toBeLessThanOrEqual(MEBIBYTE);
  expect(serverSha256).toBe(video.sha256);
}, 120_000);
