import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IconDisc, type IconAppearance } from './IconDisc';

type ToastVariant = 'success' | 'info' | 'error' | 'warning';

export interface ToastContent {
  message: string;
  title?: string;
  /** Defaults to `success`. A `warning` stays until the user dismisses it. */
  variant?: ToastVariant;
}

interface ToastProps extends ToastContent {
  /** Adds a dismiss button. Without one, touches pass through to the header beneath. */
  onDismiss?: () => void;
}

const APPEARANCE_BY_VARIANT: Record<ToastVariant, IconAppearance> = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  info: { icon: 'information-circle', tone: 'info' },
  error: { icon: 'alert-circle', tone: 'danger' },
  warning: { icon: 'warning', tone: 'warning' },
};

/** Appears at the top, because every screen pins its main action at the bottom. */
export function Toast({
  title,
  message,
  variant = 'success',
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.toast, !onDismiss && styles.passThrough, { top }]}>
      <IconDisc {...APPEARANCE_BY_VARIANT[variant]} size={40} />
      <View accessible role="alert" style={styles.text}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant={title === undefined ? 'label' : 'caption'}>{message}</AppText>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.chipBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  passThrough: { pointerEvents: 'none' },
  text: { flex: 1 },
  dismissButton: { margin: -spacing.sm },
}));
