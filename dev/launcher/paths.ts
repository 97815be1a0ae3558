import { fileURLToPath } from 'node:url';

export function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export const MEDIA_DIRECTORY = resolveRepositoryPath('.data/media');
