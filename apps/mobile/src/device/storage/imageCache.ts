import { Image } from 'expo-image';
import type { ImageCache } from '../../store/dependencies';

export const imageCache: ImageCache = {
  clear: async () => {
    // Android resolves to false instead of rejecting when the app has no activity.
    const results = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    if (results.includes(false)) throw new Error('expo-image did not clear its cache');
  },
};
