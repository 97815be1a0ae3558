import { assertMediaSize, createApiError, type MediaKind } from '@toeboard/shared';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';

const CONTENT_TYPES_BY_KIND: Record<MediaKind, string[]> = {
  photo: ['image/jpeg', 'image/png'],
  video: ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm', 'video/3gpp', 'video/3gpp2'],
};

/** The sample that file-type itself takes from a stream. */
const HEADER_BYTES = 4100;

/** Learns a file's size and type as it streams to disk, so that it need not be read back. */
export class FileInspector {
  sizeBytes = 0;
  private header = Buffer.alloc(0);

  /** Passes `content` through, and throws as soon as it exceeds the limit for `kind`. */
  async *inspectContent(
    content: AsyncIterable<Uint8Array>,
    kind: MediaKind,
  ): AsyncIterable<Uint8Array> {
    for await (const chunk of content) {
      const headerPart = chunk.subarray(0, HEADER_BYTES - this.header.length);
      if (headerPart.length > 0) this.header = Buffer.concat([this.header, headerPart]);
      this.sizeBytes += chunk.length;
      assertMediaSize(kind, this.sizeBytes);
      yield chunk;
    }
  }

  detectFileType(): Promise<FileTypeResult | undefined> {
    return fileTypeFromBuffer(this.header);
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
