import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable, AppText } from '../../../components';
import { useIsShortWindow } from '../../../hooks';
import { createThemedStyles, radii, sizes, useTheme } from '../../../theme';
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

export function SeverityCell({ rating, isSelected, onPress }: SeverityCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { foreground, background } = getRatingColors(useTheme(), rating);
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
      {isSelected && <View style={styles.ring} />}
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
}));
