import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMediaLabel, type MediaItem } from '../display/mediaItem';
import { MediaGrid } from './MediaGrid';
import { MediaThumbnail } from './MediaThumbnail';

interface ThumbnailGridProps {
  media: MediaItem[];
  onPress: (index: number) => void;
}

export function ThumbnailGrid({ media, onPress }: ThumbnailGridProps): ReactElement | null {
  const { t } = useTranslation();
  if (media.length === 0) return null;
  return (
    <MediaGrid>
      {media.map((item, index) => (
        <MediaThumbnail
          key={item.id}
          item={item}
          label={formatMediaLabel(t, item, index, media.length)}
          onPress={() => onPress(index)}
        />
      ))}
    </MediaGrid>
  );
}
