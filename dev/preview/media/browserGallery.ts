import type { Gallery, PickedMedia } from '../../../apps/mobile/src/device/media/MediaDevices';
import { loadVideoElement } from './browserVideo';

function selectFiles(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,video/*';
  input.multiple = true;
  input.hidden = true;
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function convertFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  if (file.type.startsWith('image/')) return { kind: 'photo', uri };

  const video = await loadVideoElement(uri).catch(() => null);
  if (video) return { kind: 'video', uri, durationMs: Math.round(video.duration * 1000) };

  URL.revokeObjectURL(uri);
  return { kind: 'unsupported' };
}

/**
 * Replaces expo-image-picker, whose browser build reports durations in seconds. A file input has no
 * selection limit, so the store refuses the excess items.
 */
export const browserGallery: Gallery = {
  pickMedia: async () => Promise.all((await selectFiles()).map(convertFile)),
  recoverPendingPick: async () => [],
};
