import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components';
import { formatDuration } from '../../../i18n';
import { iconSizes, mediaColors, spacing } from '../../../theme';
import type { MediaItem } from '../display/mediaItem';
import { UnavailableMedia } from '../display/UnavailableMedia';
import { useMediaLocation } from '../display/useMediaLocation';
import { VideoPosterImage } from '../display/VideoPosterImage';

interface VideoThumbnailProps {
  item: MediaItem;
  displaySize: 'compact' | 'tile';
}

/** The server has no video thumbnails, so only a local file gets a poster. */
export function VideoThumbnail({ item, displaySize }: VideoThumbnailProps): ReactElement {
  const location = useMediaLocation(item);
  if (location.type === 'unavailable') {
    return <UnavailableMedia reason={location.reason} displaySize={displaySize} />;
  }

  return (
    <View style={styles.thumbnail}>
      <Icon
        name="videocam"
        color={mediaColors.foregroundSecondary}
        size={displaySize === 'tile' ? iconSizes.xl : iconSizes.sm}
      />
      {location.type === 'local' && (
        <VideoPosterImage key={location.uri} videoUri={location.uri} contentFit="cover" />
      )}
      <View style={styles.badge}>
        <Icon name="play" color={mediaColors.foreground} size={11} />
        {displaySize === 'tile' && item.duration_ms !== null && (
          <AppText variant="chip" style={styles.duration}>
            {formatDuration(item.duration_ms)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
    backgroundColor: mediaColors.control,
  },
  badge: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    paddingVertical: spacing.xxs,
    borderRadius: 6,
    backgroundColor: mediaColors.overlay,
  },
  duration: { color: mediaColors.foreground },
});
