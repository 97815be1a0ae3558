import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, iconSizes, radii, sizes } from '../theme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={iconSizes.xl} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
