import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable, AppText, Icon } from '../../../components';
import { useIsShortWindow } from '../../../hooks';
import { createThemedStyles, iconSizes, radii, sizes, useTheme } from '../../../theme';
import type { SeverityRating } from './findRating';
import { getRatingColors } from './getRatingColors';

interface SeverityCellProps {
  rating: SeverityRating;
  isSelected: boolean;
  onPress: () => void;
}

/** Two digits still fit a 48 pt cell. The row under the grid repeats the selection at full size. */
export const MAX_GRID_FONT_SCALE = 1.5;

const CELL_HEIGHT = 54;
const RING_OFFSET = 4;
const CHECKMARK_SIZE = 20;

export function SeverityCell({ rating, isSelected, onPress }: SeverityCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const theme = useTheme();
  const { foreground, background } = getRatingColors(theme, rating);
  const height = useIsShortWindow() ? sizes.touchTarget : CELL_HEIGHT;
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('reports.severity.cell', { ...rating })}
      onPress={() => onPress()}
      style={[styles.cell, { height, backgroundColor: background }]}
    >
      <AppText
        variant={isSelected ? 'heading' : 'bodyStrong'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={{ color: foreground }}
      >
        {rating.score}
      </AppText>
      {isSelected && (
        <View style={styles.ring}>
          <View style={styles.checkmark}>
            <Icon name="checkmark-sharp" color={theme.colors.onPrimary} size={iconSizes.xs} />
          </View>
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  // Outside the cell, the ring contrasts with the sheet whatever the tenant's band colour is.
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.input + RING_OFFSET,
    pointerEvents: 'none',
  },
  // The dark theme's ring is as light as the cells. At the top left, no later cell covers this badge.
  checkmark: {
    position: 'absolute',
    top: -2 * RING_OFFSET,
    left: -2 * RING_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECKMARK_SIZE,
    height: CHECKMARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
