import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/storeHooks';
import { selectIsOffline, selectQueuedRecordCount } from '../store';
import { fixedColors, iconSizes, radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ConnectivityBannerProps {
  onPress?: () => void;
}

export function ConnectivityBanner({ onPress }: ConnectivityBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const count = useAppSelector(selectQueuedRecordCount);
  if (!isOffline) return null;

  const content = (
    <>
      <Icon name="cloud-offline" color={fixedColors.onBrandYellow} />
      <AppText aria-live="polite" variant="bodyStrong" style={styles.text}>
        {count === 0 ? t('common.offline.idle') : t('common.offline.waiting', { count })}
      </AppText>
    </>
  );

  if (!onPress) return <View style={styles.banner}>{content}</View>;
  return (
    <AppPressable onPress={() => onPress()} style={styles.banner}>
      {content}
      <Icon name="chevron-forward" size={iconSizes.sm} color={fixedColors.onBrandYellow} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: fixedColors.brandYellow,
  },
  text: { flex: 1, color: fixedColors.onBrandYellow },
});
