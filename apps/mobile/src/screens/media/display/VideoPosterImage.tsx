import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPoster } from '../../../device/media/MediaDevices';
import { useAppDispatch, useDevice } from '../../../hooks';
import { logError } from '../../../store';

interface VideoPosterImageProps {
  /** Also pass it as `key`, so that a released poster is never rendered for another video. */
  videoUri: string;
  contentFit: ImageContentFit;
}

export function VideoPosterImage({
  videoUri,
  contentFit,
}: VideoPosterImageProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { createVideoPoster } = useDevice().media;
  const [poster, setPoster] = useState<VideoPoster | null>(null);

  useEffect(() => {
    const posterRequest = createVideoPoster(videoUri).catch((error: unknown) => {
      dispatch(logError(error));
      return null;
    });
    void posterRequest.then(setPoster);
    return () => void posterRequest.then((createdPoster) => createdPoster?.release());
  }, [createVideoPoster, dispatch, videoUri]);

  if (!poster) return null;
  return (
    <Image
      accessibilityLabel=""
      source={poster.source}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
