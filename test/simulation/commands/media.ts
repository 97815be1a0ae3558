import { UPLOAD_CHUNK_BYTES, type MediaKind } from '@toeboard/shared';
import fc from 'fast-check';
import { buildMediaBytes } from '../../support/builders';
import type { SessionContext } from './Command';

const MEDIA_TEMPLATES = {
  photo: { kind: 'photo', bytes: buildMediaBytes('photo') },
  video: { kind: 'video', bytes: buildMediaBytes('video') },
  two_chunk_video: { kind: 'video', bytes: buildMediaBytes('video', UPLOAD_CHUNK_BYTES + 1024) },
} as const;

export type MediaName = keyof typeof MEDIA_TEMPLATES;

export const mediaNameArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constant<MediaName>('photo') },
  { weight: 5, arbitrary: fc.constant<MediaName>('video') },
  { weight: 1, arbitrary: fc.constant<MediaName>('two_chunk_video') },
);

/** Creates a temporary file, as the camera does, with bytes that no other file has. */
export function captureMedia(
  { phone, ledger }: SessionContext,
  mediaName: MediaName,
): { uri: string; kind: MediaKind; bytes: Uint8Array } {
  const { kind, bytes: templateBytes } = MEDIA_TEMPLATES[mediaName];
  const bytes = Buffer.from(templateBytes);
  bytes.writeUInt32BE(ledger.generateUniqueNumber(), bytes.length - 4);
  return { uri: phone.device.files.createTemporaryFile(bytes), kind, bytes };
}
