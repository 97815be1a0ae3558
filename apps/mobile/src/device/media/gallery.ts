import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Gallery, PickedMedia } from './MediaDevices';

function convertAsset({ type, uri, duration }: ImagePickerAsset): PickedMedia {
  if (type === 'image') return { kind: 'photo', uri };
  if (type === 'video' && duration != null) {
    return { kind: 'video', uri, durationMs: Math.round(duration) };
  }
  return { kind: 'unsupported' };
}

function convertResult(result: ImagePickerResult): PickedMedia[] {
  return result.canceled ? [] : result.assets.map(convertAsset);
}

/** Uses the system photo picker, which needs no permission on either platform. */
export const gallery: Gallery = {
  async pickMedia(selectionLimit) {
    // expo-image-picker reads 0 as "unlimited".
    if (selectionLimit < 1) {
      throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`);
    }
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      // Copies each file without re-encoding it.
      quality: 1,
    });
    return convertResult(result);
  },

  async recoverPendingPick() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`pending pick failed: ${result.code}: ${result.message}`);
    return convertResult(result);
  },
};
