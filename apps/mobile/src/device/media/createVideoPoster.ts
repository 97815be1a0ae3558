import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { VideoPoster } from './MediaDevices';

const POSTER_EDGE_PIXELS = 480;
const LOAD_TIMEOUT_MS = 10_000;

/** On iOS, generateThumbnailsAsync returns an empty list until the player has loaded its source. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      settlePromise(new Error(`video did not load within ${LOAD_TIMEOUT_MS} ms`));
    }, LOAD_TIMEOUT_MS);

    const subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') settlePromise();
      if (status === 'error') settlePromise(new Error(`video failed to load: ${error?.message}`));
    });

    function settlePromise(error?: Error): void {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    }
  });
}

export async function createVideoPoster(videoUri: string): Promise<VideoPoster> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilLoaded(player);
    // Both native modules take a list of times, although the TypeScript type also allows a number.
    const [thumbnail] = await player.generateThumbnailsAsync([0], {
      maxWidth: POSTER_EDGE_PIXELS,
      maxHeight: POSTER_EDGE_PIXELS,
    });
    if (!thumbnail) throw new Error(`generateThumbnailsAsync returned no frame for ${videoUri}`);
    return { source: thumbnail, release: () => thumbnail.release() };
  } finally {
    player.release();
  }
}
