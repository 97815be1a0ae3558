import type { MediaFile } from '@toeboard/shared';

export function createBlobMediaFile(blob: Blob): MediaFile {
  return {
    sizeBytes: blob.size,
    readChunk: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    toFormPart: async () => blob,
  };
}
