import sharp from 'sharp';

export interface GalleryFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface PhotoOptions {
  width: number;
  height: number;
  format?: 'jpeg' | 'png';
  exifOrientation?: number;
}

/** Top left, top right, bottom left, bottom right. */
const QUADRANTS = [
  { color: 'red', rgb: [255, 0, 0] },
  { color: 'green', rgb: [0, 255, 0] },
  { color: 'blue', rgb: [0, 0, 255] },
  { color: 'white', rgb: [255, 255, 255] },
];

/** Stores the pixels of `QUADRANTS`. `exifOrientation` only sets the tag. */
export async function buildPhoto({
  width,
  height,
  format = 'jpeg',
  exifOrientation = 1,
}: PhotoOptions): Promise<GalleryFile> {
  const pixels = Buffer.from(QUADRANTS.flatMap(({ rgb }) => rgb));
  const buffer = await sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation: exifOrientation })
    .toFormat(format)
    .toBuffer();
  return { name: `photo.${format}`, mimeType: `image/${format}`, buffer };
}

function findColorName(pixel: Buffer): string | undefined {
  // Rounding each channel removes the error of JPEG compression.
  const roundedPixel = pixel.map((value) => (value < 128 ? 0 : 255));
  return QUADRANTS.find(({ rgb }) => Buffer.from(rgb).equals(roundedPixel))?.color;
}

/** Describes the stored pixels, without applying the EXIF orientation. */
export async function describePhoto(file: Buffer) {
  const { format, width, height, orientation = 1 } = await sharp(file).metadata();
  const pixels = await sharp(file).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const quadrantColors = [0, 3, 6, 9].map((offset) =>
    findColorName(pixels.subarray(offset, offset + 3)),
  );
  return { format, width, height, exifOrientation: orientation, quadrantColors };
}
