import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from './MediaDevices';

export function VideoPlayer({
  source,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(source);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    player.play();
  }, [player]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls
      fullscreenOptions={{ enable: false }}
      // Android's default SurfaceView does not follow a scrolling or fading parent.
      surfaceType="textureView"
      accessibilityLabel={accessibilityLabel}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
