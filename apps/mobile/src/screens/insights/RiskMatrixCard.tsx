import type { ReportInsights, SeverityMatrix } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '../../components';
import { joinDetails, useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { MatrixGrid } from '../reports/severity/MatrixGrid';
import { ChartCard } from './ChartCard';
import { buildHeatMap } from './heatMap';
import { RiskCell } from './RiskCell';

interface RiskMatrixCardProps {
  matrix: SeverityMatrix;
  reports: ReportInsights;
}

export function RiskMatrixCard({ matrix, reports }: RiskMatrixCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { total_count, unrated_count, matrix_cells } = reports;
  const title = t('insights.risk.title');
  if (matrix_cells.length === 0)
    return <ChartCard title={title} subtitle={t('insights.risk.noneRated')} />;

  const { getCell, maxCount, bandTotals, offScaleCount } = buildHeatMap(matrix, matrix_cells);
  const subtitle = joinDetails([
    t('insights.risk.rated', { count: total_count - unrated_count - offScaleCount }),
    unrated_count > 0 && t('insights.risk.unrated', { count: unrated_count }),
    offScaleCount > 0 && t('insights.risk.offScale', { count: offScaleCount }),
  ]);
  return (
    <ChartCard title={title} subtitle={subtitle}>
      <MatrixGrid
        matrix={matrix}
        renderCell={(likelihood, consequence) => (
          <RiskCell key={consequence} cell={getCell(likelihood, consequence)} maxCount={maxCount} />
        )}
      />
      <Divider />
      {bandTotals.map(({ band, reportCount }) => (
        <View key={band.min} accessible style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: band.colour }]} />
          <AppText variant="label" style={styles.bandName}>
            {band.label}
            <AppText
              variant="caption"
              tone="neutral"
            >{`  ${t('insights.risk.scores', { min: band.min, max: band.max })}`}</AppText>
          </AppText>
          <AppText variant="bodyStrong">{formatNumber(reportCount)}</AppText>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 16, height: 16, borderRadius: 5 },
  bandName: { flex: 1 },
});
