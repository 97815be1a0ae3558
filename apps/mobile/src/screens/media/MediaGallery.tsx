import { useNavigation } from '@react-navigation/native';
import type { Media } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { ThumbnailGrid } from './thumbnails/ThumbnailGrid';

/** The thumbnails of a submitted record's media. */
export function MediaGallery({ media }: { media: Media[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <ThumbnailGrid
      media={media}
      onPress={(initialIndex) => navigation.navigate('RecordMediaViewer', { media, initialIndex })}
    />
  );
}
