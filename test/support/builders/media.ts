import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { MediaFile, MediaKind, MediaUpload } from '@toeboard/shared';
import { generateId } from './ids';

export type MediaFixtureName =
  'scaffold-day.jpg' | 'scaffold-dusk.jpg' | 'scaffold.png' | 'scaffold.mp4';

/** The first bytes of a JPEG file and of an MP4 file, from which the server detects the type. */
const SIGNATURE_BY_KIND: Record<MediaKind, Buffer> = {
  photo: Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex'),
  video: Buffer.from('000000186674797069736f6d0000020069736f6d6d703431', 'hex'),
};

/** Resolves from the repository root, the working directory of Vitest, Jest and Playwright. */
export function getMediaFixturePath(name: MediaFixtureName): string {
  return resolve('test/fixtures/media', name);
}

export function readMediaFixture(name: MediaFixtureName): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(getMediaFixturePath(name)));
}

/** A file signature followed by pseudo-random bytes that depend on `seed`. It cannot be decoded. */
export function buildMediaBytes(
  kind: MediaKind,
  sizeBytes = 1024,
  seed = '',
): Uint8Array<ArrayBuffer> {
  const bytes = createHash('shake128', { outputLength: sizeBytes }).update(seed).digest();
  SIGNATURE_BY_KIND[kind].copy(bytes);
  return new Uint8Array(bytes);
}

export function buildMediaFile(bytes: Uint8Array<ArrayBuffer>): MediaFile {
  return {
    sizeBytes: bytes.length,
    readChunk: async (offset, length) => bytes.subarray(offset, offset + length),
    toFormPart: async () => new Blob([bytes]),
  };
}

/** A photo for a report, both with new ids. */
export function buildMediaUpload(overrides: Partial<MediaUpload> = {}): MediaUpload {
  return {
    id: generateId(),
    parent_type: 'report',
    parent_id: generateId(),
    kind: 'photo',
    ...overrides,
  };
}

export function calculateSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
