import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../components';
import { formatDuration } from '../../../i18n';
import { createThemedStyles, mediaColors } from '../../../theme';
import type { MediaItem } from '../display/mediaItem';
import { MediaPhoto } from '../display/MediaPhoto';
import { useMediaLocation } from '../display/useMediaLocation';
import { VideoThumbnail } from './VideoThumbnail';

interface MediaThumbnailProps {
  item: MediaItem;
  /** Read by screen readers, before the duration and the availability. */
  label: string;
  displaySize?: 'compact' | 'tile';
  isSelected?: boolean;
  onPress: () => void;
}

export function MediaThumbnail({
  item,
  label,
  displaySize = 'tile',
  isSelected,
  onPress,
}: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const location = useMediaLocation(item);

  const labelParts = [label];
  if (item.duration_ms !== null) labelParts.push(formatDuration(item.duration_ms));
  if (location.type === 'unavailable') {
    labelParts.push(t(`media.unavailable.${location.reason}.label`));
  }

  return (
    <AppPressable
      aria-label={labelParts.join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles[displaySize]}
    >
      {item.kind === 'photo' ? (
        <MediaPhoto item={item} displaySize={displaySize} />
      ) : (
        <VideoThumbnail item={item} displaySize={displaySize} />
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  compact: { flex: 1, backgroundColor: mediaColors.control },
  tile: { flex: 1, backgroundColor: tones.neutral.background },
}));
