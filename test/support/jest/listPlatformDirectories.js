import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../../apps/mobile/src');
const PLATFORM_BRANCH_PATTERN = /\bPlatform\.(OS|select)\b/;

function hasPlatformBranch(filePath) {
  return PLATFORM_BRANCH_PATTERN.test(readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'));
}

/** The directories, relative to apps/mobile/src, in which a source or test branches on `Platform`. */
export function listPlatformDirectories() {
  const directories = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath) && hasPlatformBranch(filePath))
    .map((filePath) => path.dirname(filePath));
  return [...new Set(directories)].sort();
}
