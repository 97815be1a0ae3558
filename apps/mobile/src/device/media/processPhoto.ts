import { LIMITS } from '@toeboard/shared';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Size } from './MediaDevices';
import { renderImage } from './renderImage';

const JPEG_QUALITY = 0.8;

/** Returns undefined for a photo within the limit, which is never enlarged. */
function getDownscaledSize({ width, height }: Size): Size | undefined {
  const scale = LIMITS.photoLongEdgePixels / Math.max(width, height);
  if (scale >= 1) return undefined;
  const scaleEdge = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** Re-encoding also drops the EXIF block, and with it any GPS position. */
export async function processPhoto(sourceUri: string): Promise<string> {
  // Decoding applies the EXIF orientation, so only the decoded image has reliable dimensions.
  const uprightImage = await renderImage(sourceUri);
  let outputImage: ImageRef | undefined;
  try {
    outputImage = await renderImage(uprightImage, getDownscaledSize(uprightImage));
    const file = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return file.uri;
  } finally {
    outputImage?.release();
    uprightImage.release();
  }
}
