import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { getModifiedTimeMs, type MediaDirectories } from './mediaStorage';

const HOUR_MS = 60 * 60 * 1000;
const TEMPORARY_FILE_RETENTION_MS = 24 * HOUR_MS;
const UPLOAD_RETENTION_MS = 7 * 24 * HOUR_MS;

async function removeUnmodifiedFiles(directory: string, retentionMs: number): Promise<void> {
  for (const name of await readdir(directory)) {
    const filePath = path.join(directory, name);
    // An upload's `.json` metadata is written once, so it takes the age of the upload's data.
    const dataPath = path.join(directory, path.basename(name, '.json'));
    const modifiedMs = (await getModifiedTimeMs(dataPath)) ?? (await getModifiedTimeMs(filePath));
    if (modifiedMs !== undefined && Date.now() - modifiedMs > retentionMs) {
      await rm(filePath, { force: true });
    }
  }
}

/** Removes resumable uploads that nobody continues, and temporary files that a crash left. */
export async function removeAbandonedFiles(directories: MediaDirectories): Promise<void> {
  await removeUnmodifiedFiles(directories.uploads, UPLOAD_RETENTION_MS);
  await removeUnmodifiedFiles(directories.temporary, TEMPORARY_FILE_RETENTION_MS);
}
