import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cardSpacing, createThemedStyles, radii, shadows, spacing } from '../theme';
import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return <AppPressable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: cardSpacing.paddingVertical,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
