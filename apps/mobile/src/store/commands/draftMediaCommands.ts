import { LIMITS, MAX_BYTES_BY_MEDIA_KIND, type MediaKind } from '@toeboard/shared';
import { getMediaPath } from '../../storage/userPaths';
import type { DraftMedia } from '../drafts';
import { selectDraftRecordMedia } from '../selectors/draftMediaSelectors';
import { selectDraft } from '../selectors/draftSelectors';
import { draftActions } from '../slices/draftsSlice';
import { localMediaActions } from '../slices/localMediaSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { requireDraft } from './draftCommands';

/** A recorder that is told to stop at the limit overshoots it by a few frames. */
const VIDEO_DURATION_TOLERANCE_MS = 999;

/** The file can be HEIC, PNG or JPEG. Image decoders read the format from its bytes. */
const UNPROCESSED_PHOTO_EXTENSION = 'unprocessed';

/** A temporary file from the camera, the gallery or the mark-up editor. */
export interface MediaSource {
  uri: string;
  kind: MediaKind;
  durationMs?: number | null;
  /** Marks a photo that is not a downscaled JPEG yet. It is attached in the processing state. */
  isUnprocessed?: boolean;
}

/** Such a photo must be replaced by its processed copy before its draft is submitted. */
export function isUnprocessedPhoto({ relative_path }: DraftMedia): boolean {
  return relative_path.endsWith(`.${UNPROCESSED_PHOTO_EXTENSION}`);
}

/** iOS chooses a video decoder by the file's extension, so the source's is kept. */
function getFileExtension({ uri, kind, isUnprocessed }: MediaSource): string {
  if (kind === 'photo') return isUnprocessed ? UNPROCESSED_PHOTO_EXTENSION : 'jpg';
  return /\.(mp4|m4v|mov|webm|3gp)$/i.exec(uri)?.[1]?.toLowerCase() ?? 'mp4';
}

function assertWithinLimits({ kind, size_bytes, duration_ms }: DraftMedia): void {
  if (duration_ms !== null && duration_ms > LIMITS.videoDurationMs + VIDEO_DURATION_TOLERANCE_MS) {
    const message = `duration_ms must be at most ${LIMITS.videoDurationMs}, received ${duration_ms}`;
    throw new CommandError('video_too_long', message);
  }
  if (size_bytes > MAX_BYTES_BY_MEDIA_KIND[kind]) {
    const message = `size_bytes must be at most ${MAX_BYTES_BY_MEDIA_KIND[kind]}, received ${size_bytes}`;
    throw new CommandError('file_too_large', message);
  }
}

function changeDraftMedia(
  draftId: string,
  changeList: (media: DraftMedia[]) => DraftMedia[],
): AppThunk {
  return (dispatch, getState, { getTimestamp }) => {
    const draft = requireDraft(getState(), draftId);
    const media = changeList(draft.media);
    const totalCount = selectDraftRecordMedia(getState(), draftId).length + media.length;
    if (media.length > draft.media.length && totalCount > LIMITS.mediaPerParent) {
      throw new CommandError(
        'media_limit_reached',
        `media must have at most ${LIMITS.mediaPerParent} items, received ${totalCount}`,
      );
    }
    dispatch(draftActions.draftMediaChanged({ id: draftId, media, updated_at: getTimestamp() }));
  };
}

/** Moves `source` into the document directory, then lets `insertItem` put it in the draft's list. */
function importDraftMedia(
  draftId: string,
  source: MediaSource,
  insertItem: (media: DraftMedia[], item: DraftMedia) => DraftMedia[],
): AppThunk<Promise<DraftMedia>> {
  return async (dispatch, getState, { files, persistence, generateId }) => {
    const id = generateId();
    const relativePath = getMediaPath(getState().session.user.id, id, getFileExtension(source));
    const file = await files.importFile(source.uri, relativePath).catch((error: unknown) => {
      throw new CommandError('storage_failed', `could not store ${relativePath}: ${String(error)}`);
    });
    const item: DraftMedia = {
      id,
      kind: source.kind,
      duration_ms:
        source.durationMs && Number.isFinite(source.durationMs)
          ? Math.round(source.durationMs)
          : null,
      relative_path: relativePath,
      size_bytes: file.sizeBytes,
    };
    try {
      if (!source.isUnprocessed) assertWithinLimits(item);
      dispatch(changeDraftMedia(draftId, (media) => insertItem(media, item)));
      if (source.isUnprocessed) dispatch(setPhotoProcessing(id, true));
    } finally {
      // An indexed file that nothing refers to is deleted, which disposes of a refused one.
      dispatch(localMediaActions.filesAdded([file]));
    }
    await persistence.flushSlice('drafts');
    return item;
  };
}

export function attachDraftMedia(
  draftId: string,
  source: MediaSource,
): AppThunk<Promise<DraftMedia>> {
  return importDraftMedia(draftId, source, (media, newItem) => [...media, newItem]);
}

/** Puts `source`, under a new id, in the position of `mediaId`. On failure the original stays. */
export function replaceDraftMedia(
  draftId: string,
  mediaId: string,
  source: MediaSource,
): AppThunk<Promise<DraftMedia>> {
  return importDraftMedia(draftId, source, (media, newItem) =>
    media.map((item) => (item.id === mediaId ? newItem : item)),
  );
}

export function removeDraftMedia(draftId: string, mediaId: string): AppThunk {
  return changeDraftMedia(draftId, (media) => media.filter((item) => item.id !== mediaId));
}

/** Runs `task`, which prepares and attaches media. The draft cannot be submitted meanwhile. */
export function trackMediaProcessing<Result>(
  draftId: string,
  task: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    dispatch(localMediaActions.processingCountChanged({ draftId, difference: 1 }));
    try {
      return await task();
    } catch (error) {
      dispatch(recordMediaFailure(draftId));
      throw error;
    } finally {
      dispatch(localMediaActions.processingCountChanged({ draftId, difference: -1 }));
    }
  };
}

export function setPhotoProcessing(mediaId: string, isProcessing: boolean): AppThunk {
  return (dispatch) =>
    void dispatch(localMediaActions.photoProcessingChanged({ mediaId, isProcessing }));
}

/** Call it inside the `trackMediaProcessing` task, so that a waiting Submit sees the failure. */
export function recordMediaFailure(draftId: string): AppThunk {
  return (dispatch) => void dispatch(localMediaActions.attachmentFailed({ draftId }));
}

export function setDraftGalleryOpen(draftId: string, isOpen: boolean): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) dispatch(draftActions.draftSaved({ ...draft, is_gallery_open: isOpen }));
  };
}
