import type { InspectionInsights } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useTerms } from '../../i18n';
import { BarRow } from './BarRow';
import { ChartCard } from './ChartCard';
import { countDueInspections } from './insightTotals';

export function InspectionsCard({
  inspections,
}: {
  inspections: InspectionInsights;
}): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { completed_count, on_time_count, late_count, overdue_count } = inspections;
  const dueCount = countDueInspections(inspections);
  const adHocCount = completed_count - on_time_count - late_count;
  const subtitle = joinDetails([
    t('insights.inspections.due', { count: dueCount }),
    adHocCount > 0 && t('insights.inspections.adHoc', { count: adHocCount }),
  ]);
  const bars = [
    { label: t('insights.inspections.onTime'), count: on_time_count, tone: 'success' },
    { label: t('insights.inspections.late'), count: late_count, tone: 'warning' },
    { label: t('insights.inspections.overdue'), count: overdue_count, tone: 'danger' },
  ] as const;
  return (
    <ChartCard title={getTerm('inspections')} subtitle={subtitle}>
      {dueCount > 0 && bars.map((bar) => <BarRow key={bar.tone} {...bar} maxCount={dueCount} />)}
    </ChartCard>
  );
}
