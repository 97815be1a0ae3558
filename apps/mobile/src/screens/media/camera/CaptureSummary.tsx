import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components';
import { fixedColors, mediaColors, radii, sizes, spacing } from '../../../theme';
import { useDraftMedia } from '../attachment/useDraftMedia';
import { MediaThumbnail } from '../thumbnails/MediaThumbnail';

interface CaptureSummaryProps {
  draftId: string;
  isCapturing: boolean;
}

/** The latest item, the item count and Done, over the lower edge of the viewfinder. */
export function CaptureSummary({ draftId, isCapturing }: CaptureSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media, processingCount } = useDraftMedia(draftId);
  const latestItem = media.at(-1);
  if (!latestItem && processingCount === 0) return null;

  function openViewer(): void {
    // The viewer unmounts the viewfinder, which would lose the capture.
    if (isCapturing) return;
    navigation.navigate('DraftMediaViewer', { draftId, initialIndex: media.length - 1 });
  }

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.thumbnail}>
          {latestItem && (
            <MediaThumbnail
              item={latestItem}
              displaySize="compact"
              label={t('media.camera.review', { count: media.length })}
              onPress={openViewer}
            />
          )}
          {processingCount > 0 && (
            <ActivityIndicator
              aria-label={t('media.processing')}
              color={mediaColors.foreground}
              style={[StyleSheet.absoluteFill, styles.spinner]}
            />
          )}
        </View>
        {latestItem && (
          <View aria-hidden style={styles.badge}>
            <AppText variant="chip" style={styles.count}>
              {media.length}
            </AppText>
          </View>
        )}
      </View>
      <Button
        icon="checkmark"
        label={t('common.done')}
        onPress={navigation.goBack}
        style={styles.doneButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    left: spacing.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  thumbnail: {
    width: sizes.button,
    height: sizes.button,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: mediaColors.foreground,
  },
  spinner: { backgroundColor: mediaColors.overlay },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: 24,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.brandYellow,
    pointerEvents: 'none',
  },
  count: { textAlign: 'center', color: fixedColors.onBrandYellow },
  doneButton: { minWidth: 120 },
});
