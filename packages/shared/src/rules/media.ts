import { createApiError, type FieldErrors } from '../errors';
import { LIMITS } from '../limits';
import type { Tenant } from '../schemas/config';
import type {
  Media,
  MediaKind,
  MediaParentType,
  MediaReference,
  MediaUpload,
  MediaUploadResult,
} from '../schemas/media';
import type { RecordTable } from '../schemas/recordBase';
import type { Actor } from './context';
import { assertModule, MODULE_BY_TABLE } from './modules';

/** Who lists a file, and for which parent. */
export type MediaOwner = Pick<Media, 'parent_type' | 'parent_id' | 'uploader_id'>;

export type UploadedFile = MediaUpload & MediaOwner & MediaUploadResult;

export const TABLE_BY_MEDIA_PARENT_TYPE: Record<MediaParentType, RecordTable> = {
  report: 'reports',
  inspection_answer: 'inspections',
  action: 'corrective_actions',
};

export const MAX_BYTES_BY_MEDIA_KIND: Record<MediaKind, number> = {
  photo: LIMITS.photoBytes,
  video: LIMITS.videoBytes,
};

function createPendingMedia(reference: MediaReference, owner: MediaOwner): Media {
  return {
    id: reference.id,
    kind: reference.kind,
    duration_ms: reference.duration_ms ?? null,
    is_completion_evidence: false,
    remote_key: null,
    size_bytes: null,
    upload_state: 'pending',
    ...owner,
  };
}

/** Appends the references that `media` does not list yet, as pending items. */
export function addMedia(media: Media[], references: MediaReference[], owner: MediaOwner): Media[] {
  const listedIds = new Set(media.map(({ id }) => id));
  const newReferences = references.filter(({ id }) => !listedIds.has(id));
  return [...media, ...newReferences.map((reference) => createPendingMedia(reference, owner))];
}

/** Replaces the items of `owner.uploader_id` with `references`, and keeps other users' items. */
export function replaceOwnMedia(
  media: Media[],
  references: MediaReference[],
  owner: MediaOwner,
): Media[] {
  const referencedIds = new Set(references.map(({ id }) => id));
  const remainingMedia = media.filter(
    (item) => item.uploader_id !== owner.uploader_id || referencedIds.has(item.id),
  );
  return addMedia(remainingMedia, references, owner);
}

export function validateMediaCount(media: Media[]): FieldErrors {
  if (media.length <= LIMITS.mediaPerParent) return {};
  return { media: `must have at most ${LIMITS.mediaPerParent} items, received ${media.length}` };
}

/** A file can arrive before its parent, so only the module is checked at upload time. */
export function assertCanUploadMedia(actor: Actor, tenant: Tenant, upload: MediaUpload): void {
  assertModule(tenant, actor.role, MODULE_BY_TABLE[TABLE_BY_MEDIA_PARENT_TYPE[upload.parent_type]]);
}

export function assertMediaSize(kind: MediaKind, sizeBytes: number): void {
  const maxBytes = MAX_BYTES_BY_MEDIA_KIND[kind];
  if (sizeBytes <= maxBytes) return;
  throw createApiError('payload_too_large', `file exceeds the ${kind} limit of ${maxBytes} bytes`);
}

/** A file belongs to a listed item only if the same user uploaded it for the same parent. */
export function isFileForMedia(file: MediaUpload & MediaOwner, media: Media): boolean {
  return (
    file.id === media.id &&
    file.kind === media.kind &&
    file.uploader_id === media.uploader_id &&
    file.parent_type === media.parent_type &&
    file.parent_id === media.parent_id
  );
}

export function markUploaded<Item extends Media>(item: Item, file: UploadedFile): Item {
  const { remote_key, size_bytes } = file;
  return { ...item, remote_key, size_bytes, upload_state: 'uploaded' };
}

/** Returns `media` with each item whose file is among `files` marked as uploaded. */
export function attachFiles(media: Media[], files: UploadedFile[]): Media[] {
  return media.map((item) => {
    const file = files.find((candidate) => isFileForMedia(candidate, item));
    return file ? markUploaded(item, file) : item;
  });
}
