import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components';
import { iconSizes, mediaColors, radii, spacing } from '../../../theme';

/**
 * On Android, expo-camera takes a video's rotation from the portrait-locked display instead of the
 * orientation sensor, so a landscape recording plays rotated by 90 degrees.
 */
export function OrientationHint(): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'android') return null;
  return (
    <View style={styles.hint}>
      <Icon name="phone-portrait-outline" color={mediaColors.selected} size={iconSizes.md} />
      <AppText variant="captionStrong" style={styles.message}>
        {t('media.camera.holdUpright')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    margin: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: mediaColors.overlay,
  },
  message: { flexShrink: 1, color: mediaColors.foreground },
});
