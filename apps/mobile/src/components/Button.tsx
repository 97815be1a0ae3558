import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import {
  getOutlineColor,
  iconSizes,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorPair,
  type Theme,
} from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'tinted' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 pt high instead of 56, for use inside a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  /** Disables a button whose reason the caller shows beside it. */
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const BORDER_WIDTH = 1;

function getVariantColors({ colors, tones }: Theme, variant: ButtonVariant): ColorPair {
  return {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    tinted: tones.info,
    danger: tones.danger,
    text: { foreground: tones.info.foreground, background: 'transparent' },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  disabledReason,
  isDisabled = disabledReason !== undefined,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const colors = isDisabled ? theme.tones.neutral : getVariantColors(theme, variant);
  const { foreground, background } = colors;
  const isTinted = variant === 'tinted' || variant === 'danger';
  // Filled compact buttons come in pairs, whose labels need the room in a narrow window.
  const hasRoomForIcon = !isNarrowWindow || !isCompact || variant === 'text';
  const visibleIcon = hasRoomForIcon && !isLoading ? icon : undefined;

  return (
    <View style={[styles.container, style]}>
      <AppPressable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compactButton,
          variant === 'text' && styles.textButton,
          {
            backgroundColor: background,
            borderColor: isTinted ? getOutlineColor(colors) : background,
          },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
        {visibleIcon && (
          <Icon
            name={visibleIcon}
            color={foreground}
            size={isCompact ? iconSizes.md : iconSizes.lg}
          />
        )}
        <AppText
          variant={isCompact ? 'buttonCompact' : 'button'}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </AppText>
      </AppPressable>
      {disabledReason !== undefined && (
        <AppText variant="caption" tone="neutral" style={styles.label}>
          {disabledReason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  compactButton: { minHeight: sizes.touchTarget },
  textButton: { paddingHorizontal: spacing.xs - BORDER_WIDTH },
  label: { flexShrink: 1, textAlign: 'center' },
});
