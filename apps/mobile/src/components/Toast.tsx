import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconAppearance } from './IconDisc';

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

/** A toast does not scroll, so larger text would reach the main action on a small phone. */
const MAX_FONT_SCALE = 1.5;

/** Appears at the top, because every screen pins its main action at the bottom. */
export function Toast({
  title,
  message,
  variant = 'success',
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE_BY_VARIANT[variant];
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={[styles.toast, onDismiss ? styles.dismissible : styles.passThrough, { top }]}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} />
      </View>
      <View accessible role="alert" style={styles.content}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.title, onDismiss && styles.dismissibleTitle]}
        >
          {title ?? message}
        </AppText>
        {title !== undefined && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        )}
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
    start: spacing.md,
    end: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.chipBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // It takes touches, so it leaves the header's back or close button uncovered.
  dismissible: { start: spacing.xs + sizes.touchTarget },
  passThrough: { pointerEvents: 'none' },
  content: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  icon: { position: 'absolute', top: spacing.md, start: spacing.lg },
  title: { marginStart: 30 },
  dismissibleTitle: { marginEnd: spacing.xl },
  dismissButton: { position: 'absolute', top: 0, end: 0 },
}));
