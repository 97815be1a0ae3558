import { LIMITS } from '@toeboard/shared';
import type { CapturedMedia } from '../../../device/media/MediaDevices';
import {
  attachDraftMedia,
  CommandError,
  deleteTemporaryFile,
  getAvailableBytes,
  logError,
  replaceDraftMedia,
  type AppThunk,
  type DraftMedia,
} from '../../../store';

const COMMAND_ERROR_CODES = [
  'media_limit_reached',
  'video_too_long',
  'file_too_large',
  'storage_failed',
] as const;

export type MediaFailure =
  | (typeof COMMAND_ERROR_CODES)[number]
  | 'unreadable'
  | 'processing_failed'
  | 'camera_failed'
  | 'gallery_failed'
  | 'markup_failed';

/** Resolves to true when the largest allowed file would not fit. Never rejects. */
function checkIsStorageFull(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const availableBytes = await dispatch(getAvailableBytes()).catch(() => Infinity);
    return availableBytes < LIMITS.videoBytes;
  };
}

/** On Android, expo-camera returns no file for a recording that fills the storage. */
export function requireRecordingSpace(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!(await dispatch(checkIsStorageFull()))) return;
    throw new CommandError(
      'storage_failed',
      `a recording needs ${LIMITS.videoBytes} available bytes`,
    );
  };
}

/** Logs an error that is not in `COMMAND_ERROR_CODES`. Never rejects. */
export function classifyMediaError(
  error: unknown,
  defaultFailure: MediaFailure,
): AppThunk<Promise<MediaFailure>> {
  return async (dispatch) => {
    const errorCode = COMMAND_ERROR_CODES.find(
      (code) => error instanceof CommandError && error.code === code,
    );
    if (errorCode) return errorCode;

    dispatch(logError(error));
    // The camera, the picker and the image encoder have no error code for a full disk.
    return (await dispatch(checkIsStorageFull())) ? 'storage_failed' : defaultFailure;
  };
}

/** Attaches a photo unprocessed, so that a kill or a failure during its processing cannot lose it. */
export function attachCapturedMedia(
  draftId: string,
  item: CapturedMedia,
): AppThunk<Promise<DraftMedia>> {
  return (dispatch) =>
    dispatch(attachDraftMedia(draftId, { ...item, isUnprocessed: item.kind === 'photo' })).finally(
      () => dispatch(deleteTemporaryFile(item.uri)),
    );
}

/** Replaces `mediaId` with the temporary JPEG at `uri`. On failure the original stays. */
export function replaceDraftPhoto(
  draftId: string,
  mediaId: string,
  uri: string,
): AppThunk<Promise<DraftMedia>> {
  return (dispatch) =>
    dispatch(replaceDraftMedia(draftId, mediaId, { kind: 'photo', uri })).finally(() =>
      dispatch(deleteTemporaryFile(uri)),
    );
}
