import { LIMITS, MEBIBYTE, type Media, type MediaVariant } from '@toeboard/shared';
import { selectLocalMediaFile, type AppThunk } from '../../../store';
import { createMediaRequest, createPhotoSource } from '../../media/display/mediaRequest';

export type EmbeddedPhoto =
  { dataUri: string } | { omissionReason: 'not_received' | 'load_failed' | 'size_limit' };

/** Bounds the document, which is held as one string and copied into a web view. */
export const MAX_TOTAL_PHOTO_LENGTH = 6 * MEBIBYTE;

/** The more photos there are, the smaller each is, so that about 150 fit in the limit. */
function getLongEdgePixels(photoCount: number): number {
  if (photoCount <= LIMITS.mediaPerParent) return 1200;
  return photoCount <= 40 ? 640 : 400;
}

function embedPhoto(photo: Media, longEdgePixels: number): AppThunk<Promise<EmbeddedPhoto>> {
  return async (dispatch, getState, { files, sharing }) => {
    async function encodeRemotePhoto(variant: MediaVariant): Promise<string> {
      const request = await dispatch(createMediaRequest(photo.id, variant));
      return sharing.encodePhoto(createPhotoSource(request, photo.id, variant), longEdgePixels);
    }

    const file = selectLocalMediaFile(getState(), photo.id);
    if (!file && photo.upload_state !== 'uploaded') return { omissionReason: 'not_received' };
    // Offline, the image cache usually still has the thumbnail that the detail screen showed.
    const encoding = file
      ? sharing.encodePhoto({ uri: files.getUri(file.relativePath) }, longEdgePixels)
      : encodeRemotePhoto('original').catch(() => encodeRemotePhoto('thumbnail'));
    try {
      return { dataUri: await encoding };
    } catch {
      return { omissionReason: 'load_failed' };
    }
  };
}

/** Decodes one photo at a time, in order, until the size limit is reached or `signal` aborts. */
export function embedPhotos(
  media: Media[],
  signal: AbortSignal,
): AppThunk<Promise<Map<string, EmbeddedPhoto>>> {
  return async (dispatch) => {
    const photos = media.filter(({ kind }) => kind === 'photo');
    const longEdgePixels = getLongEdgePixels(photos.length);
    const photosById = new Map<string, EmbeddedPhoto>(
      photos.map(({ id }) => [id, { omissionReason: 'size_limit' }]),
    );
    let totalLength = 0;
    for (const photo of photos) {
      if (signal.aborted) break;
      const embeddedPhoto = await dispatch(embedPhoto(photo, longEdgePixels));
      if ('dataUri' in embeddedPhoto) totalLength += embeddedPhoto.dataUri.length;
      if (totalLength > MAX_TOTAL_PHOTO_LENGTH) break;
      photosById.set(photo.id, embeddedPhoto);
    }
    return photosById;
  };
}
