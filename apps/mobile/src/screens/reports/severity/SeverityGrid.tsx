import type { SeverityMatrix } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { useIsShortWindow } from '../../../hooks';
import type { SeverityLevels } from '../../../store';
import { findRating } from './findRating';
import { MAX_GRID_FONT_SCALE, SeverityCell } from './SeverityCell';

interface SeverityGridProps {
  matrix: SeverityMatrix;
  value: SeverityLevels | null;
  onChange: (levels: SeverityLevels) => void;
}

function listLevels(levelCount: number): number[] {
  return Array.from({ length: levelCount }, (_, index) => index + 1);
}

/** The tenant's matrix, with the highest risk at the top right. */
export function SeverityGrid({ matrix, value, onChange }: SeverityGridProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const likelihoods = listLevels(matrix.likelihood_levels).reverse();
  const consequences = listLevels(matrix.consequence_levels);
  const axisProps = {
    'aria-hidden': true,
    variant: 'caption',
    tone: 'neutral',
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  } as const;

  function renderCell(likelihood: number, consequence: number): ReactElement | null {
    const rating = findRating(matrix, { likelihood, consequence });
    if (!rating) return null;
    return (
      <SeverityCell
        key={consequence}
        rating={rating}
        isSelected={value?.likelihood === likelihood && value.consequence === consequence}
        onPress={() => onChange({ likelihood, consequence })}
      />
    );
  }

  const consequenceTitle = (
    <AppText {...axisProps} variant="captionStrong" style={styles.consequenceTitle}>
      {t('reports.severity.consequence')} →
    </AppText>
  );

  return (
    <View role="radiogroup" aria-label={t('reports.severity.title')} style={styles.grid}>
      <View style={styles.titleRow}>
        <AppText {...axisProps} variant="captionStrong">
          {t('reports.severity.likelihood')} ↑
        </AppText>
        {isShortWindow && consequenceTitle}
      </View>
      {likelihoods.map((likelihood) => (
        <View key={likelihood} style={styles.row}>
          <AppText {...axisProps} style={styles.rowLabel}>
            {likelihood}
          </AppText>
          {consequences.map((consequence) => renderCell(likelihood, consequence))}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.rowLabel} />
        {consequences.map((consequence) => (
          <AppText key={consequence} {...axisProps} style={styles.columnLabel}>
            {consequence}
          </AppText>
        ))}
      </View>
      {!isShortWindow && consequenceTitle}
    </View>
  );
}

// With this gap and label width, five cells are each 48 pt wide in a 320 pt window.
const CELL_GAP = 6;

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between' },
  rowLabel: { width: 16 },
  columnLabel: { flex: 1, textAlign: 'center' },
  consequenceTitle: { alignSelf: 'flex-end' },
});
