import { assertMediaSize, createApiError, type MediaKind } from '@toeboard/shared';
import type { FileTypeResult } from 'file-type';

const CONTENT_TYPES_BY_KIND: Record<MediaKind, string[]> = {
  photo: ['image/jpeg', 'image/png'],
  video: ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm', 'video/3gpp', 'video/3gpp2'],
};

/** Passes `content` through, and throws as soon as it exceeds the limit for `kind`. */
export async function* enforceSizeLimit(
  content: AsyncIterable<Uint8Array>,
  kind: MediaKind,
): AsyncIterable<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    assertMediaSize(kind, sizeBytes);
    yield chunk;
  }
}

export function assertFileType(
  fileType: FileTypeResult | undefined,
  kind: MediaKind,
): asserts fileType is FileTypeResult {
  const allowedTypes = CONTENT_TYPES_BY_KIND[kind];
  if (fileType && allowedTypes.includes(fileType.mime)) return;
  const problem = `must be one of ${allowedTypes.join(', ')}, received ${fileType?.mime ?? 'unknown'}`;
  throw createApiError('unsupported_media_type', `file: ${problem}`, { file: problem });
}
