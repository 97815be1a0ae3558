import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharing, PhotoSource } from '../../store/dependencies';
import { renderImage } from '../media/renderImage';
import { CSS_PAGE_MARGINS, PAGE_MARGIN_POINTS, PAGE_SIZE } from './pageLayout';

const JPEG_QUALITY = 0.7;

/** expo-print writes here on both platforms, so deleting it also removes an interrupted PDF. */
function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

/** expo-image sends the bearer header, reads its own cache and decodes at the reduced size. */
async function encodePhoto(source: PhotoSource, longEdgePixels: number): Promise<string> {
  const photo = await Image.loadAsync(source, {
    maxWidth: longEdgePixels,
    maxHeight: longEdgePixels,
  });
  let image: ImageRef | undefined;
  try {
    image = await renderImage(photo);
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    new File(uri).delete();
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    image?.release();
    photo.release();
  }
}

function getPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'android') {
    // Without `textZoom`, the WebView scales the text by the phone's font size setting.
    return { ...PAGE_SIZE, html: html + CSS_PAGE_MARGINS, textZoom: 100 };
  }
  const margin = PAGE_MARGIN_POINTS;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { ...PAGE_SIZE, html, margins };
}

/** A file is kept after sharing, because on Android the receiving app can read it later. */
export const fileSharing: FileSharing = {
  encodePhoto,
  sharePdf: async (fileName, html, signal) => {
    const file = new File((await printToFileAsync(getPrintOptions(html))).uri);
    if (signal.aborted) return file.delete();
    const namedFile = new File(getOutputDirectory(), fileName);
    await file.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
  },
  shareCsv: async (fileName, text) => {
    const file = new File(getOutputDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    // As bytes, so that no native string conversion can drop the byte-order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
  deleteSharedFiles: async () => {
    const directory = getOutputDirectory();
    if (directory.exists) directory.delete();
  },
};
