import type { MediaVariant } from '@toeboard/shared';
import { getRemoteMediaRequest, type AppThunk, type PhotoSource } from '../../../store';

export interface MediaRequest {
  url: string;
  /** Null when no token could be obtained. The image cache can still serve a photo. */
  accessToken: string | null;
}

export function createMediaRequest(
  mediaId: string,
  variant: MediaVariant,
  rejectedToken?: string,
): AppThunk<Promise<MediaRequest>> {
  return (dispatch, _getState, { backend }) =>
    dispatch(getRemoteMediaRequest(mediaId, variant, rejectedToken)).catch(() => ({
      url: backend.getMediaUrl(mediaId, variant),
      accessToken: null,
    }));
}

export function createPhotoSource(
  { url, accessToken }: MediaRequest,
  mediaId: string,
  variant: MediaVariant,
): PhotoSource {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
  return { uri: url, headers, cacheKey: `${mediaId}-${variant}` };
}
