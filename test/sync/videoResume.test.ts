import { MEBIBYTE } from '@toeboard/shared';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/server';
import { createTestTenant } from '../support/server/testTenant';
import { uploadWithInterruptions, writeVideoFile } from './videoUpload';

/** Far below the speed of loopback, so the client has sent bytes that a cut then loses. */
const LINK_BYTES_PER_SECOND = 16_000_000;

it('delivers a 100 MB video intact over a slow link, with two cuts and a restart', async () => {
  const server = await startTestServer({ logLevel: 'silent' });
  onTestFinished(server.stop);
  const video = await writeVideoFile();
  onTestFinished(video.remove);
  const { worker } = await createTestTenant(server);
  const interruptions = [
    { offset: 20_000_000, type: 'cut' },
    { offset: 55_000_000, type: 'restart' },
    { offset: 99_999_000, type: 'cut' },
  ];

  const { resentByteCounts, serverSha256 } = await uploadWithInterruptions(
    worker,
    video,
    interruptions,
    LINK_BYTES_PER_SECOND,
  );

  expect(resentByteCounts).toHaveLength(3);
  expect(Math.max(...resentByteCounts)).toBeLessThanOrEqual(MEBIBYTE);
  expect(serverSha256).toBe(video.sha256);
});
