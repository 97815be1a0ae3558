/** At up to 4 bytes each, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTER_COUNT = 60;

/** Keeps letters, digits and hyphens in any script, so the name is never a path. */
export function buildFileName(parts: string[], extension: 'pdf' | 'csv'): string {
  const words = parts
    .join(' ')
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')
    .trim();
  return `${Array.from(words).slice(0, MAX_CHARACTER_COUNT).join('').trim()}.${extension}`;
}
