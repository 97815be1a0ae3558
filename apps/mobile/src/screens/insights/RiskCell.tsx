import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { getBandColors, radii, useTheme } from '../../theme';
import { MAX_CHART_FONT_SCALE } from './ChartCard';
import type { HeatMapCell } from './heatMap';

interface RiskCellProps {
  cell: HeatMapCell;
  maxCount: number;
}

/** The smallest fill, as a percentage of the cell, that still holds its number. */
const MIN_FILL_PERCENTAGE = 60;

/** A tint of the band's colour. A solid fill grows with the number of reports. */
export function RiskCell({ cell, maxCount }: RiskCellProps): ReactElement {
  const { likelihood, consequence, reportCount: count, band } = cell;
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { foreground, background } = band ? getBandColors(band.colour) : tones.neutral;
  const tint = <View style={[styles.tint, { backgroundColor: background }]} />;
  if (count === 0) return <View style={styles.cell}>{tint}</View>;

  const size =
    `${MIN_FILL_PERCENTAGE + ((100 - MIN_FILL_PERCENTAGE) * count) / maxCount}%` as const;
  const label = band?.label ?? t('records.unlabelledSeverity');
  return (
    <View
      accessible
      role="img"
      aria-label={t('insights.risk.cell', { likelihood, consequence, label, count })}
      style={styles.cell}
    >
      {tint}
      <View style={[styles.fill, { minWidth: size, height: size, backgroundColor: background }]}>
        <AppText
          variant={maxCount < 100 ? 'bodyStrong' : 'chip'}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={{ color: foreground }}
        >
          {count}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: 46 },
  tint: { position: 'absolute', inset: 0, borderRadius: radii.input, opacity: 0.2 },
  fill: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
