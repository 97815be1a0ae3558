import type { MediaUpload } from '@toeboard/shared';
import { buildMediaUpload, buildReportInput } from '../support/builders';
import type { TestResponse } from '../support/server/httpClient';
import {
  createTusUpload,
  generatePhotoBytes,
  generateVideoBytes,
  headTusUpload,
  patchTusUpload,
  uploadFile,
} from '../support/server/testMedia';
import { putReport, type TestUser } from '../support/server/testTenant';
import { waitUntil } from '../support/server/waitUntil';

const CLIENT_COUNT = 6;
const CHUNK_BYTES = 100_000;

export interface Submission {
  reportId: string;
  files: { id: string; bytes: Buffer }[];
}

/** Makes one step of a tus upload: creates it, or sends the next chunk. */
async function advanceTusUpload(user: TestUser, upload: MediaUpload, bytes: Buffer) {
  const head = await headTusUpload(user, upload.id);
  if (head.status === 404) return createTusUpload(user, upload, bytes.length);
  if (head.status !== 200) return head;
  const offset = Number(head.headers.get('upload-offset'));
  return patchTusUpload(user, upload.id, offset, bytes.subarray(offset, offset + CHUNK_BYTES));
}

/**
 * Submits reports with a photo and a video from several clients until stopped. As on a phone, each
 * call is repeated until it is acknowledged, and never after that.
 */
export function startWorkload(user: TestUser) {
  const submissions: Submission[] = [];
  const outcomes = new Set<number | 'no_response'>();
  let isStopping = false;

  function repeatUntilAcknowledged(sendCall: () => Promise<TestResponse>) {
    return waitUntil(async () => {
      const response = await sendCall().catch(() => undefined);
      outcomes.add(response?.status ?? 'no_response');
      return response?.status === 200;
    });
  }

  async function submitReport(): Promise<Submission> {
    const photo = buildMediaUpload();
    const reportId = photo.parent_id;
    const video = buildMediaUpload({ kind: 'video', parent_id: reportId });
    const photoBytes = generatePhotoBytes(2 * CHUNK_BYTES);
    const videoBytes = generateVideoBytes(3 * CHUNK_BYTES);
    const input = buildReportInput(user.config, { media: [photo, video] });
    await Promise.all([
      repeatUntilAcknowledged(() => uploadFile(user, photo, photoBytes)),
      repeatUntilAcknowledged(() => advanceTusUpload(user, video, videoBytes)),
      repeatUntilAcknowledged(() => putReport(user, reportId, input, reportId)),
    ]);
    const files = [
      { id: photo.id, bytes: photoBytes },
      { id: video.id, bytes: videoBytes },
    ];
    return { reportId, files };
  }

  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (!isStopping) submissions.push(await submitReport());
  });

  return {
    submissions,
    outcomes,
    stop: async () => {
      isStopping = true;
      await Promise.all(clients);
    },
  };
}
