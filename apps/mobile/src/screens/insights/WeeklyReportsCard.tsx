import type { ReportType } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc, RECORD_APPEARANCE } from '../../components';
import { useFormatters, useTerms } from '../../i18n';
import { spacing } from '../../theme';
import { ChartCard, MAX_CHART_FONT_SCALE } from './ChartCard';
import { sumCounts } from './insightTotals';
import { TrendLine } from './TrendLine';
import type { WeeklySeries } from './weeklySeries';

/** Each type has its own line and scale, so that many observations do not flatten a few incidents. */
export function WeeklyReportsCard({
  weekStarts,
  series,
  endsWithCurrentWeek,
}: WeeklySeries): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { formatCalendarDate, formatNumber } = useFormatters();
  const weekLabels = weekStarts.map((weekStart) => formatCalendarDate(weekStart));
  const lastLabel = endsWithCurrentWeek ? t('insights.weekly.currentWeek') : weekLabels.at(-1);
  const axisLabels = weekLabels.length > 1 ? [weekLabels[0], lastLabel] : [lastLabel];

  function renderSeries({ type, counts }: { type: ReportType; counts: number[] }): ReactElement {
    const totalCount = sumCounts(counts);
    const description = [
      t('insights.weekly.total', { type: getTerm(type), count: totalCount }),
      ...counts.flatMap((count, index) =>
        count > 0 ? t('insights.weekly.week', { date: weekLabels[index], count }) : [],
      ),
    ].join('. ');
    return (
      <View key={type} accessible role="img" aria-label={description}>
        <View style={styles.seriesHeader}>
          <IconDisc {...RECORD_APPEARANCE[type]} size={28} />
          <AppText variant="label" style={styles.seriesName}>
            {getTerm(type)}
          </AppText>
          <AppText variant="heading">{formatNumber(totalCount)}</AppText>
        </View>
        <TrendLine counts={counts} tone={RECORD_APPEARANCE[type].tone} />
      </View>
    );
  }

  return (
    <ChartCard
      title={t('insights.weekly.title')}
      subtitle={t('insights.weekly.subtitle', { count: weekStarts.length })}
    >
      <View style={styles.seriesList}>{series.map(renderSeries)}</View>
      <View aria-hidden style={[styles.axis, axisLabels.length === 1 && styles.centeredAxis]}>
        {axisLabels.map((label) => (
          <AppText
            key={label}
            variant="caption"
            tone="neutral"
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {label}
          </AppText>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  seriesList: { gap: spacing.xl },
  seriesHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  seriesName: { flex: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.sm },
  centeredAxis: { justifyContent: 'center' },
});
