import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, stat, truncate, unlink } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Chunks that arrive during a write are written together, up to this size. */
const WRITE_BUFFER_BYTES = 512 * 1024;

/** Subdirectories of the media directory. They share a file system, so a rename is atomic. */
export interface MediaDirectories {
  /** Complete files, by `remote_key`. */
  files: string;
  thumbnails: string;
  /** Resumable uploads. */
  uploads: string;
  temporary: string;
}

export async function createMediaDirectories(mediaDirectory: string): Promise<MediaDirectories> {
  const directories = {
    files: path.resolve(mediaDirectory, 'files'),
    thumbnails: path.resolve(mediaDirectory, 'thumbnails'),
    uploads: path.resolve(mediaDirectory, 'uploads'),
    temporary: path.resolve(mediaDirectory, 'temporary'),
  };
  for (const directory of Object.values(directories)) await mkdir(directory, { recursive: true });
  return directories;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Writes and fsyncs `content`, then runs `operation`. Deletes the file unless it was published. */
export async function withTemporaryFile<Result>(
  directories: MediaDirectories,
  content: AsyncIterable<Uint8Array> | Uint8Array,
  operation: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = path.join(directories.temporary, randomUUID());
  try {
    const file = await open(temporaryPath, 'wx');
    await pipeline(
      content instanceof Uint8Array ? [content] : content,
      file.createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES, flush: true }),
    );
    return await operation(temporaryPath);
  } finally {
    await unlink(temporaryPath).catch(ignoreMissingFile);
  }
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot fsync a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Moves a complete file to `targetPath`, atomically and durably. */
export async function publishFile(temporaryPath: string, targetPath: string): Promise<void> {
  const directory = path.dirname(targetPath);
  const createdDirectory = await mkdir(directory, { recursive: true });
  if (createdDirectory) await syncDirectory(path.dirname(directory));
  await rename(temporaryPath, targetPath);
  await syncDirectory(directory);
}

/** Frees a file's disk space but keeps its length. A reader that has it open is not affected. */
export function replaceWithSparseFile(
  directories: MediaDirectories,
  filePath: string,
  sizeBytes: number,
): Promise<void> {
  return withTemporaryFile(directories, new Uint8Array(0), async (temporaryPath) => {
    await truncate(temporaryPath, sizeBytes);
    await rename(temporaryPath, filePath);
  });
}

/** Returns undefined when `filePath` does not exist. */
export async function getModifiedTimeMs(filePath: string): Promise<number | undefined> {
  return (await stat(filePath).catch(ignoreMissingFile))?.mtimeMs;
}

export function isStorageWritable(directories: MediaDirectories): Promise<boolean> {
  return withTemporaryFile(directories, new Uint8Array(1), async () => true).catch(() => false);
}
