import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable, AppText, Icon } from '../../../components';
import { useDevice } from '../../../hooks';
import { iconSizes, mediaColors, radii, sizes, spacing } from '../../../theme';

export function MicrophoneNotice(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  return (
    <AppPressable onPress={() => openSettings()} style={styles.notice}>
      <Icon name="mic-off" color={mediaColors.selected} size={iconSizes.md} />
      <AppText variant="captionStrong" style={styles.message}>
        {t('media.camera.microphoneDenied')}
      </AppText>
      <Icon name="chevron-forward" color={mediaColors.foreground} size={iconSizes.sm} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    margin: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: mediaColors.overlay,
  },
  message: { flex: 1, color: mediaColors.foreground },
});
