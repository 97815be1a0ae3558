import { LIMITS } from '@toeboard/shared';
import type { CapturedMedia, MediaDevices } from '../../../device/media/MediaDevices';
import {
  CommandError,
  deleteTemporaryFile,
  getAvailableBytes,
  logError,
  type AppThunk,
  type MediaSource,
} from '../../../store';

const REFUSAL_CODES = [
  'media_limit_reached',
  'video_too_long',
  'file_too_large',
  'storage_failed',
] as const;

export type MediaFailure =
  | (typeof REFUSAL_CODES)[number]
  | 'unreadable'
  | 'camera_failed'
  | 'gallery_failed'
  | 'markup_failed';

/** Logs an error that is not one of the store's refusals. Never rejects. */
export function classifyMediaError(
  error: unknown,
  defaultFailure: MediaFailure,
): AppThunk<Promise<MediaFailure>> {
  return async (dispatch) => {
    const refusal = REFUSAL_CODES.find(
      (code) => error instanceof CommandError && error.code === code,
    );
    if (refusal) return refusal;

    dispatch(logError(error));
    // The camera, the picker and the image encoder have no error code for a full disk.
    const availableBytes = await dispatch(getAvailableBytes()).catch(() => Infinity);
    return availableBytes < LIMITS.videoBytes ? 'storage_failed' : defaultFailure;
  };
}

/** Processes `item` if it is a photo, runs `storeSource`, and leaves no temporary file behind. */
export function storeCapturedMedia(
  item: CapturedMedia,
  processPhoto: MediaDevices['processPhoto'],
  storeSource: (source: MediaSource) => AppThunk<Promise<unknown>>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const temporaryUris = new Set([item.uri]);
    try {
      const uri = item.kind === 'photo' ? await processPhoto(item.uri) : item.uri;
      temporaryUris.add(uri);
      await dispatch(storeSource({ ...item, uri }));
    } finally {
      for (const uri of temporaryUris) void dispatch(deleteTemporaryFile(uri));
    }
  };
}
