import { useNavigation } from '@react-navigation/native';
import type { Media } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatItemLabel } from './display/mediaItem';
import { MediaGrid } from './thumbnails/MediaGrid';
import { MediaThumbnail } from './thumbnails/MediaThumbnail';

/** The thumbnails of a submitted record's media. */
export function MediaGallery({ media }: { media: Media[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (media.length === 0) return null;

  return (
    <MediaGrid>
      {media.map((item, index) => (
        <MediaThumbnail
          key={item.id}
          item={item}
          label={formatItemLabel(t, item, index, media.length)}
          onPress={() => navigation.navigate('RecordMediaViewer', { media, initialIndex: index })}
        />
      ))}
    </MediaGrid>
  );
}
