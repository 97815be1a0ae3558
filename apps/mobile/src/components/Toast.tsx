import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing, toastColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

type ToastVariant = 'success' | 'info' | 'error' | 'warning';

export interface ToastContent {
  message: string;
  title?: string;
  /** Defaults to `success`. A `warning` stays until the user dismisses it. */
  variant?: ToastVariant;
}

interface ToastProps extends ToastContent {
  /** The height of the controls between the toast and the home indicator or the keyboard. */
  clearance: number;
  onDismiss: () => void;
}

const ICON_BY_VARIANT: Record<ToastVariant, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
  warning: 'warning',
};

/** A toast does not scroll, so larger text would reach the header on a small phone. */
const MAX_FONT_SCALE = 1.5;

export function Toast({
  title,
  message,
  variant = 'success',
  clearance,
  onDismiss,
}: ToastProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, style: styles.text };
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.toast, { bottom: insets.bottom + clearance + spacing.sm }]}
    >
      <View style={styles.icon}>
        <Icon name={ICON_BY_VARIANT[variant]} color={toastColors[variant]} />
      </View>
      <View accessible role="alert" style={styles.content}>
        <AppText variant="label" {...textProps}>
          {title ?? message}
        </AppText>
        {title !== undefined && (
          <AppText variant="caption" {...textProps}>
            {message}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        color={toastColors.foreground}
        onPress={onDismiss}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: toastColors.border,
    backgroundColor: toastColors.background,
    boxShadow: shadows.floating,
  },
  icon: { paddingTop: 13, paddingStart: spacing.md, paddingEnd: spacing.sm },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: 14 },
  text: { color: toastColors.foreground },
});
