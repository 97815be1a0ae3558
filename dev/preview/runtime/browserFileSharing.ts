import { CSS_PAGE_MARGINS } from '../../../apps/mobile/src/device/sharing/pageLayout';
import type { FileSharing } from '../../../apps/mobile/src/store/dependencies';

const PRINT_FRAME_ID = 'print-frame';

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** A PDF opens the browser's print dialog, which can save it. A CSV file is downloaded. */
export const browserFileSharing: FileSharing = {
  encodePhoto: async ({ uri, headers }, longEdgePixels) => {
    const response = await fetch(uri, { headers });
    const bitmap = await createImageBitmap(await response.blob());
    const scale = Math.min(1, longEdgePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(bitmap.width * scale);
    canvas.height = Math.ceil(bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    return canvas.toDataURL('image/jpeg', 0.7);
  },
  sharePdf: async (_fileName, html) => {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = html + CSS_PAGE_MARGINS;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  shareCsv: async (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: async () => removePrintFrame(),
};
