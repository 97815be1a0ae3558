import { utimes } from 'node:fs/promises';
import { MEBIBYTE } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../support/builders';
import { startPartialPatch, startPartialUpload } from '../support/server/partialRequest';
import {
  createParentReport,
  createTusUpload,
  downloadFile,
  generateVideoBytes,
  getTusOffset,
  listMediaFiles,
  patchTusUpload,
  waitForTemporaryFileCount,
  waitForTusBytes,
} from '../support/server/testMedia';
import { expectStoredOnce, runWorkloadWithFaults, startDeployment } from './deployment';

const VIDEO = generateVideoBytes(2 * MEBIBYTE);

async function killDuringUpload(route: 'multipart' | 'tus') {
  const deployment = await startDeployment();
  const { worker, environment } = deployment;
  const upload = buildMediaUpload({ kind: 'video' });
  await createParentReport(worker, upload);
  if (route === 'multipart') {
    startPartialUpload(worker, upload, VIDEO);
    await waitForTemporaryFileCount(environment, 1);
  } else {
    await createTusUpload(worker, upload, VIDEO.length);
    startPartialPatch(worker, upload.id, VIDEO);
    await waitForTusBytes(environment, upload.id, MEBIBYTE);
  }
  await deployment.killAndRestart();
  return { ...deployment, id: upload.id };
}

describe('SIGKILL', () => {
  it('loses and duplicates nothing that was acknowledged', async () => {
    const { worker, killAndRestart } = await startDeployment();

    const { submissions, outcomes } = await runWorkloadWithFaults(worker, 3, killAndRestart);

    expect(outcomes).toContain('no_response');
    expect(outcomes).not.toContain(500);
    await expectStoredOnce(worker, submissions);
  });

  it.each(['multipart', 'tus'] as const)(
    'leaves no part of a %s upload readable',
    async (route) => {
      const { worker, environment, id } = await killDuringUpload(route);

      expect((await downloadFile(worker, id)).status).toBe(404);
      expect(await listMediaFiles(environment, 'files')).toEqual([]);
    },
  );

  it('lets a tus upload resume from the bytes that had arrived', async () => {
    const { worker, id } = await killDuringUpload('tus');

    const offset = await getTusOffset(worker, id);
    await patchTusUpload(worker, id, offset, VIDEO.subarray(offset));

    expect(offset).toBe(MEBIBYTE);
    expect((await downloadFile(worker, id)).bytes.equals(VIDEO)).toBe(true);
  });

  it('leaves a temporary file that a later start removes', async () => {
    const { environment, killAndRestart } = await killDuringUpload('multipart');
    const [temporaryPath] = await listMediaFiles(environment, 'temporary');
    await utimes(temporaryPath!, new Date(0), new Date(0));

    await killAndRestart();

    await expect(waitForTemporaryFileCount(environment, 0)).resolves.toBeUndefined();
  });
});
