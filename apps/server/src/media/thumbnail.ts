import { createApiError } from '@toeboard/shared';
import sharp from 'sharp';

const LONG_EDGE_PIXELS = 320;
const JPEG_QUALITY = 70;

/** Bounds the memory that a small file with huge dimensions can claim. */
const MAX_INPUT_PIXELS = 64_000_000;

/** Returns an upright JPEG without the photo's metadata. */
export async function renderThumbnail(photo: Buffer): Promise<Buffer> {
  try {
    return await sharp(photo, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(LONG_EDGE_PIXELS, LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw createApiError(
      'unsupported_media_type',
      `file is not a decodable image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}
