import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { createVideoPoster } from './createVideoPoster';
import { resolveVideoSource } from './resolveVideoSource';
import { VideoPlayer } from './VideoPlayer';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(),
  VideoView: () => null,
}));

const VIDEO_URI = 'file:///documents/clip.mp4';

/** Like the iOS player, it has no frames until its source has loaded. */
function installPlayer(initialStatus = 'loading') {
  const emitter = new EventEmitter<{ statusChange: (event: object) => void }>();
  const frame = { isReleased: false, release: () => (frame.isReleased = true) };
  const player = {
    status: initialStatus,
    isPlaying: false,
    isReleased: false,
    addListener: emitter.addListener.bind(emitter),
    generateThumbnailsAsync: jest.fn(async () => (player.status === 'readyToPlay' ? [frame] : [])),
    play: () => (player.isPlaying = true),
    release: () => (player.isReleased = true),
    setStatus(status: string, error?: { message: string }) {
      player.status = status;
      emitter.emit('statusChange', { status, error });
    },
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  (useVideoPlayer as jest.Mock).mockReturnValue(player);
  return { player, frame };
}

afterEach(() => jest.useRealTimers());

describe('createVideoPoster', () => {
  it('returns the frame once the source has loaded', async () => {
    const { player, frame } = installPlayer();

    const posterRequest = createVideoPoster(VIDEO_URI);
    player.setStatus('readyToPlay');

    expect((await posterRequest).source).toBe(frame);
  });

  it('requests a small image of the first frame', async () => {
    const { player } = installPlayer('readyToPlay');

    await createVideoPoster(VIDEO_URI);

    expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([0], {
      maxWidth: 480,
      maxHeight: 480,
    });
  });

  it('releases the player and keeps the frame', async () => {
    const { player, frame } = installPlayer('readyToPlay');

    await createVideoPoster(VIDEO_URI);

    expect([player.isReleased, frame.isReleased]).toEqual([true, false]);
  });

  it('releases the frame with the poster', async () => {
    const { frame } = installPlayer('readyToPlay');

    (await createVideoPoster(VIDEO_URI)).release();

    expect(frame.isReleased).toBe(true);
  });

  it('releases the player when the video fails to load', async () => {
    const { player } = installPlayer();

    const posterRequest = createVideoPoster(VIDEO_URI);
    player.setStatus('error', { message: 'unsupported codec' });

    await expect(posterRequest).rejects.toThrow('unsupported codec');
    expect(player.isReleased).toBe(true);
  });

  it('rejects when loading times out', async () => {
    jest.useFakeTimers();
    installPlayer();

    const posterRequest = createVideoPoster(VIDEO_URI);
    jest.advanceTimersByTime(10_000);

    await expect(posterRequest).rejects.toThrow('did not load within 10000 ms');
  });
});

describe('resolveVideoSource', () => {
  it('sends the access token as a header, outside the URL', async () => {
    expect(await resolveVideoSource('https://example.com/media/1', 'token')).toEqual({
      uri: 'https://example.com/media/1',
      headers: { Authorization: 'Bearer token' },
    });
  });
});

describe('VideoPlayer', () => {
  function renderPlayer() {
    const { player } = installPlayer();
    const onError = jest.fn();
    render(
      <VideoPlayer source={{ uri: VIDEO_URI }} accessibilityLabel="Video" onError={onError} />,
    );
    return { player, onError };
  }

  it('plays its source when it mounts', () => {
    const { player } = renderPlayer();

    expect(useVideoPlayer).toHaveBeenLastCalledWith({ uri: VIDEO_URI });
    expect(player.isPlaying).toBe(true);
  });

  it.each([
    ['error', 1],
    ['readyToPlay', 0],
  ])('reports the status %s as %i errors', (status, expectedCount) => {
    const { player, onError } = renderPlayer();

    player.setStatus(status);

    expect(onError).toHaveBeenCalledTimes(expectedCount);
  });
});
