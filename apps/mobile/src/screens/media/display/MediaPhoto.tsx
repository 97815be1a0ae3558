import type { MediaVariant } from '@toeboard/shared';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUnprocessedPhoto } from '../../../store';
import type { MediaItem } from './mediaItem';
import { createPhotoSource } from './mediaRequest';
import { UnavailableMedia, type MediaDisplaySize } from './UnavailableMedia';
import { useMediaLocation } from './useMediaLocation';
import { useRemoteMedia } from './useRemoteMedia';

interface PhotoProps extends Pick<
  ImageProps,
  'onLoad' | 'accessibilityLabel' | 'allowDownscaling'
> {
  displaySize: MediaDisplaySize;
  /** Shown over the photo unless it has failed to load. */
  children?: ReactNode;
}

/** Fills its parent with a photo, or with the reason why it cannot be shown. */
export function MediaPhoto({
  item,
  ...photoProps
}: PhotoProps & { item: MediaItem }): ReactElement {
  const location = useMediaLocation(item);
  // A page is zoomable, so it needs more pixels than its layout size. An unprocessed photo at full
  // size can exceed the largest bitmap that Android draws.
  const isUnprocessed = 'relative_path' in item && isUnprocessedPhoto(item);
  const props = {
    allowDownscaling: photoProps.displaySize !== 'page' || isUnprocessed,
    ...photoProps,
  };
  switch (location.type) {
    case 'local':
      return <LocalPhoto key={item.id} uri={location.uri} {...props} />;
    case 'remote':
      return <RemotePhoto key={item.id} mediaId={item.id} {...props} />;
    case 'unavailable':
      return <UnavailableMedia reason={location.reason} displaySize={props.displaySize} />;
  }
}

function LocalPhoto({ uri, ...props }: PhotoProps & { uri: string }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <UnavailableMedia reason="unreadable" displaySize={props.displaySize} />;
  return (
    <PhotoImage source={uri} cachePolicy="memory" onError={() => setHasFailed(true)} {...props} />
  );
}

function RemotePhoto({ mediaId, ...props }: PhotoProps & { mediaId: string }): ReactElement {
  const { displaySize } = props;
  const variant: MediaVariant = displaySize === 'page' ? 'original' : 'thumbnail';
  const { request, failure, reportError, retryLoad } = useRemoteMedia(mediaId, variant);

  const source = useMemo(
    () => request && createPhotoSource(request, mediaId, variant),
    [request, mediaId, variant],
  );

  if (failure) {
    return <UnavailableMedia reason={failure} displaySize={displaySize} onRetry={retryLoad} />;
  }
  return <PhotoImage source={source} cachePolicy="memory-disk" onError={reportError} {...props} />;
}

/** Without `accessibilityLabel` the photo is decorative, as inside a labelled thumbnail. */
function PhotoImage({
  displaySize,
  accessibilityLabel = '',
  children,
  ...props
}: PhotoProps & ImageProps): ReactElement {
  return (
    <>
      <Image
        accessible={accessibilityLabel !== ''}
        accessibilityLabel={accessibilityLabel}
        contentFit={displaySize === 'page' ? 'contain' : 'cover'}
        style={styles.image}
        {...props}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
});
