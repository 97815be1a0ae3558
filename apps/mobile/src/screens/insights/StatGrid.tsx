import { useNavigation } from '@react-navigation/native';
import type {
  ActionInsights,
  Insights,
  InspectionInsights,
  ReportInsights,
} from '@toeboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RECORD_APPEARANCE } from '../../components';
import { useLabelContext } from '../../hooks';
import type { LabelContext } from '../../i18n/labelContext';
import { formatNumber } from '../../i18n/localeFormats';
import { spacing } from '../../theme';
import { calculateOnTimePercentage, countDueInspections, type ActionTotal } from './insightTotals';
import { StatCard, type Statistic } from './StatCard';

function describeReports({ t, locale }: LabelContext, reports: ReportInsights): Statistic {
  return {
    icon: 'document-text',
    tone: 'info',
    label: t('insights.stats.reports'),
    value: formatNumber(reports.total_count, locale),
    caption: t('insights.stats.inPeriod'),
  };
}

function describeInspections(
  { t, getTerm }: LabelContext,
  inspections: InspectionInsights,
): Statistic {
  const percentage = calculateOnTimePercentage(inspections);
  const counts = {
    onTimeCount: inspections.on_time_count,
    dueCount: countDueInspections(inspections),
  };
  return {
    ...RECORD_APPEARANCE.inspection,
    label: t('insights.stats.onTime', { inspections: getTerm('inspections') }),
    value: percentage === null ? '–' : t('common.percentage', { value: percentage }),
    caption: percentage === null ? t('insights.stats.noneDue') : t('insights.stats.ofDue', counts),
  };
}

/** Includes the actions raised before the period, so that a short period hides no open work. */
function describeActions(
  { t, locale, getInlineTerm }: LabelContext,
  actions: ActionInsights,
  openActionList: (total: ActionTotal) => void,
): Statistic[] {
  const terms = { actions: getInlineTerm('actions') };
  const overdueCount = actions.overdue_count + actions.earlier_overdue_count;
  return [
    {
      ...RECORD_APPEARANCE.action,
      label: t('insights.stats.open', terms),
      value: formatNumber(actions.open_count + actions.earlier_open_count, locale),
      caption: t('insights.stats.earlier', { count: actions.earlier_open_count }),
      onPress: () => openActionList('open'),
    },
    {
      icon: 'alarm',
      tone: overdueCount > 0 ? 'danger' : 'neutral',
      label: t('insights.stats.overdue', terms),
      value: formatNumber(overdueCount, locale),
      caption: t('insights.stats.earlier', { count: actions.earlier_overdue_count }),
      onPress: () => openActionList('overdue'),
    },
  ];
}

interface StatGridProps {
  insights: Insights;
  siteId: string | null;
}

export function StatGrid({ insights, siteId }: StatGridProps): ReactElement {
  const context = useLabelContext();
  const navigation = useNavigation();
  const { reports, actions, inspections } = insights;

  function openActionList(total: ActionTotal): void {
    navigation.navigate('InsightsActions', { total, siteId });
  }

  return (
    <View style={styles.grid}>
      {reports && <StatCard {...describeReports(context, reports)} />}
      {inspections && <StatCard {...describeInspections(context, inspections)} />}
      {actions &&
        describeActions(context, actions, openActionList).map((statistic) => (
          <StatCard key={statistic.label} {...statistic} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
