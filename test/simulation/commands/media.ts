import { LIMITS, UPLOAD_CHUNK_BYTES, type MediaKind } from '@toeboard/shared';
import fc from 'fast-check';
import {
  attachDraftMedia,
  selectDraft,
  selectDraftWithAnswers,
  trackMediaProcessing,
} from '../../../apps/mobile/src/store';
import { buildMediaBytes } from '../../support/builders';
import type { ExpectedUpload } from '../model/Ledger';
import type { SessionContext } from './Command';
import { catchStorageFailure } from './outcomes';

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
function captureMedia(
  { phone, ledger }: SessionContext,
  mediaName: MediaName,
): { uri: string; kind: MediaKind; bytes: Uint8Array } {
  const { kind, bytes: templateBytes } = MEDIA_TEMPLATES[mediaName];
  const bytes = Buffer.from(templateBytes);
  bytes.writeUInt32BE(ledger.generateUniqueNumber(), bytes.length - 4);
  return { uri: phone.device.files.createTemporaryFile(bytes), kind, bytes };
}

/** Counts what every phone has queued or is attaching, so that no list exceeds the server's limit. */
function isMediaListFull({ simulation, ledger, store }: SessionContext, draftId: string): boolean {
  const { record_id, media } = selectDraft(store.getState(), draftId)!;
  const queuedUploads = ledger.writes
    .flatMap(({ uploads }) => uploads)
    .filter(({ parentId }) => parentId === record_id);
  return queuedUploads.length + media.length + simulation.phones.length > LIMITS.mediaPerParent;
}

/** Resolves to the new media's id, or to null if it was not attached. */
export async function attachMedia(
  context: SessionContext,
  draftId: string,
  mediaName: MediaName,
): Promise<string | null> {
  if (isMediaListFull(context, draftId)) return null;
  const { dispatch } = context.store;
  const source = captureMedia(context, mediaName);
  const command = trackMediaProcessing(draftId, () => dispatch(attachDraftMedia(draftId, source)));
  return (await catchStorageFailure(dispatch(command)))?.value.id ?? null;
}

export function listDraftUploads(
  { store, phone }: SessionContext,
  draftId: string,
): ExpectedUpload[] {
  return selectDraftWithAnswers(store.getState(), draftId).flatMap((draft) =>
    draft.media.map(({ id, relative_path }) => ({
      mediaId: id,
      parentId: draft.kind === 'inspection_answer' ? draft.id : draft.record_id,
      bytes: phone.device.files.documents.get(relative_path)!.bytes,
    })),
  );
}
