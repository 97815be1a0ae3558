import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable, AppText, Icon, type IconName } from '../../../components';
import { mediaColors, radii, sizes, spacing } from '../../../theme';

interface ControlButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A secondary button on a black background. */
export function ControlButton({ icon, label, onPress }: ControlButtonProps): ReactElement {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={mediaColors.foreground} />
      <AppText variant="button" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: mediaColors.control,
  },
  label: { flexShrink: 1, color: mediaColors.foreground },
});
