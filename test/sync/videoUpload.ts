import { createHash, randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakeClock } from '../../dev/fakes/runtime';
import { buildMediaBytes, calculateSha256 } from '../support/builders';
import { downloadFile } from '../support/server/testMedia';
import { getReport, type TestUser } from '../support/server/testTenant';
import { ConnectedApp } from './ConnectedApp';
import { startUploadProxy } from './uploadProxy';

export const VIDEO_SIZE_BYTES = 100_000_000;
const BLOCK_SIZE_BYTES = 100_000;

export interface VideoFile {
  path: string;
  sha256: string;
  remove: () => Promise<void>;
}

export interface Interruption {
  offset: number;
  /** After a cut, the phone reconnects. A restart cuts the connection too. */
  type: 'cut' | 'restart';
}

export async function writeVideoFile(): Promise<VideoFile> {
  const directory = await mkdtemp(join(tmpdir(), 'toeboard-video-'));
  const path = join(directory, 'video.mp4');
  const hash = createHash('sha256');
  function* generateBlocks(): Generator<Uint8Array> {
    for (let offset = 0; offset < VIDEO_SIZE_BYTES; offset += BLOCK_SIZE_BYTES) {
      const block =
        offset === 0 ? buildMediaBytes('video', BLOCK_SIZE_BYTES) : randomBytes(BLOCK_SIZE_BYTES);
      hash.update(block);
      yield block;
    }
  }
  await writeFile(path, generateBlocks());
  return { path, sha256: hash.digest('hex'), remove: () => rm(directory, { recursive: true }) };
}

/** Submits a report with `video` through the app's queue, and interrupts its upload. */
export async function uploadWithInterruptions(
  user: TestUser,
  video: VideoFile,
  interruptions: Interruption[],
  bytesPerSecond?: number,
): Promise<{ resentByteCounts: number[]; serverSha256: string }> {
  const cutOffsets = interruptions.map(({ offset }) => offset);
  const proxy = await startUploadProxy(user.url, cutOffsets, bytesPerSecond);
  const app = await ConnectedApp.signIn({ ...user, url: proxy.url }, new FakeClock());
  try {
    const reportId = await app.submitReport([await app.openVideoFromDisk(video.path)]);
    for (const { type } of interruptions) {
      await proxy.waitForCut();
      if (type === 'restart') {
        await app.restartApp();
      } else {
        app.phone.setNetworkOnline(false);
        app.phone.setNetworkOnline(true);
      }
    }
    await app.waitUntilSynced(reportId);
    const { record } = (await getReport(user, reportId)).body;
    const { bytes } = await downloadFile(user, record.media[0].id);
    return { resentByteCounts: proxy.resentByteCounts, serverSha256: calculateSha256(bytes) };
  } finally {
    app.phone.killApp();
    await proxy.close();
  }
}
