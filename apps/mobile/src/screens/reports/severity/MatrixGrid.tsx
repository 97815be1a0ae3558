import type { SeverityMatrix } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { MAX_GRID_FONT_SCALE } from './SeverityCell';

interface MatrixGridProps {
  matrix: SeverityMatrix;
  /** Must return an element with a key. */
  renderCell: (likelihood: number, consequence: number) => ReactElement | null;
  /** Saves a line by putting both axis titles above the grid. */
  isCompact?: boolean;
}

function listLevels(levelCount: number): number[] {
  return Array.from({ length: levelCount }, (_, index) => index + 1);
}

/** The tenant's matrix, with the highest risk at the top right. */
export function MatrixGrid({
  matrix,
  renderCell,
  isCompact = false,
}: MatrixGridProps): ReactElement {
  const { t } = useTranslation();
  const likelihoods = listLevels(matrix.likelihood_levels).reverse();
  const consequences = listLevels(matrix.consequence_levels);
  const axisProps = {
    'aria-hidden': true,
    variant: 'caption',
    tone: 'neutral',
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  } as const;

  const consequenceTitle = (
    <AppText {...axisProps} variant="captionStrong" style={styles.consequenceTitle}>
      {t('reports.severity.consequence')} →
    </AppText>
  );

  return (
    <View style={styles.grid}>
      <View style={styles.titleRow}>
        <AppText {...axisProps} variant="captionStrong">
          {t('reports.severity.likelihood')} ↑
        </AppText>
        {isCompact && consequenceTitle}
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
      {!isCompact && consequenceTitle}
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
