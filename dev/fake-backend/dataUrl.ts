import type { MediaKind } from '@toeboard/shared';

/** Browsers detect the exact format from the bytes, so these also serve PNG and WebM. */
const CONTENT_TYPE_BY_KIND: Record<MediaKind, string> = { photo: 'image/jpeg', video: 'video/mp4' };

/** Keeps each `String.fromCharCode` call under the engine's limit on arguments. */
const SLICE_BYTES = 8192;

export function encodeDataUrl(kind: MediaKind, bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + SLICE_BYTES));
  }
  return `data:${CONTENT_TYPE_BY_KIND[kind]};base64,${btoa(binaryText)}`;
}
