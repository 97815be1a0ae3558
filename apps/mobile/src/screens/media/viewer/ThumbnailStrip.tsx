import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { mediaColors, radii, sizes, spacing } from '../../../theme';
import { formatMediaLabel, type MediaItem } from '../display/mediaItem';
import { MediaThumbnail } from '../thumbnails/MediaThumbnail';
import { useLayoutSize } from '../useLayoutSize';

interface ThumbnailStripProps {
  media: MediaItem[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

const BORDER_WIDTH = 3;
const CELL_SIZE = sizes.touchTarget + 2 * BORDER_WIDTH;

export function ThumbnailStrip({
  media,
  currentIndex,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [viewport, onLayout] = useLayoutSize();

  useEffect(() => {
    const cellCenterX = spacing.md + (currentIndex + 0.5) * CELL_SIZE;
    scrollRef.current?.scrollTo({ x: Math.max(0, cellCenterX - viewport.width / 2) });
  }, [currentIndex, viewport]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {media.map((item, index) => (
        <View key={item.id} style={[styles.cell, index === currentIndex && styles.currentCell]}>
          <MediaThumbnail
            item={item}
            displaySize="compact"
            label={formatMediaLabel(t, item, index, media.length)}
            isSelected={index === currentIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.input,
    borderColor: mediaColors.background,
  },
  currentCell: { borderColor: mediaColors.selected },
});
