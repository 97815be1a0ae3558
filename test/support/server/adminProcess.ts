import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getNodeArguments } from './entryPoints';
import { REPOSITORY_DIRECTORY } from './serverProcess';

/** Runs the entry point of `npm run admin` as a child process, with `input` as standard input. */
export function runAdmin({ databaseUrl }: { databaseUrl: string }, args: string[], input = '') {
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [...getNodeArguments('admin'), ...args],
      { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin!.end(input);
  });
}

/** Writes a file that is deleted with the test environment, and returns its path. */
export async function writeInputFile(
  environment: { mediaDirectory: string },
  content: string | Buffer,
) {
  const filePath = path.join(environment.mediaDirectory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}
