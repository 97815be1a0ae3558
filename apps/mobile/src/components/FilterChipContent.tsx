import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, iconSizes, radii, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FilterChipContentProps {
  label: string;
  isSelected: boolean;
  hasChevron?: boolean;
}

/** The visible part of `FilterChip` and `FilterSelect`. Its margin completes the touch target. */
export function FilterChipContent({
  label,
  isSelected,
  hasChevron = false,
}: FilterChipContentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <View
      style={[styles.chip, hasChevron && styles.chevronChip, isSelected && styles.selectedChip]}
    >
      <AppText variant="captionStrong" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={iconSizes.xs} color={color} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.chipBorder,
    backgroundColor: colors.surface,
  },
  // The icon's own margin completes the padding.
  chevronChip: { paddingEnd: 10 },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
