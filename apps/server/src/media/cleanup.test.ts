import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { removeAbandonedFiles } from './cleanup';
import { createMediaDirectories, type MediaDirectories } from './mediaStorage';

let directories: MediaDirectories;
beforeEach(async () => {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-cleanup-'));
  directories = await createMediaDirectories(mediaDirectory);
  return () => rm(mediaDirectory, { recursive: true });
});

async function createFile(directory: string, name: string, ageDays: number) {
  const modifiedAt = new Date(Date.now() - ageDays * 24 * 60 * 60 * 1000);
  await writeFile(path.join(directory, name), '');
  await utimes(path.join(directory, name), modifiedAt, modifiedAt);
}

it.each([
  { directory: 'temporary', ageDays: 2, expected: [] },
  { directory: 'temporary', ageDays: 0, expected: ['file'] },
  { directory: 'files', ageDays: 900, expected: ['file'] },
] as const)(
  'leaves $expected in $directory at an age of $ageDays days',
  async ({ directory, ageDays, expected }) => {
    await createFile(directories[directory], 'file', ageDays);

    await removeAbandonedFiles(directories);

    expect(await readdir(directories[directory])).toEqual(expected);
  },
);

it.each([
  { ageDays: 8, expected: [] },
  { ageDays: 6, expected: ['upload', 'upload.json'] },
])(
  'leaves $expected of an old upload last continued $ageDays days ago',
  async ({ ageDays, expected }) => {
    await createFile(directories.uploads, 'upload.json', 30);
    await createFile(directories.uploads, 'upload', ageDays);

    await removeAbandonedFiles(directories);

    expect(await readdir(directories.uploads)).toEqual(expected);
  },
);
