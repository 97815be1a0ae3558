import type { Insights, Period } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks';
import { selectConfig } from '../../store';
import { ActionsCard } from './ActionsCard';
import { FailedItemsCard } from './FailedItemsCard';
import { InspectionsCard } from './InspectionsCard';
import { RiskMatrixCard } from './RiskMatrixCard';
import { StatGrid } from './StatGrid';
import { WeeklyReportsCard } from './WeeklyReportsCard';
import { buildWeeklySeries } from './weeklySeries';

interface InsightsContentProps {
  insights: Insights;
  period: Period;
  siteId: string | null;
}

export function InsightsContent({ insights, period, siteId }: InsightsContentProps): ReactElement {
  const { today, reports, actions, inspections } = insights;
  const matrix = useAppSelector(selectConfig)?.severity_matrix;
  return (
    <>
      <StatGrid insights={insights} siteId={siteId} />
      {reports && reports.total_count > 0 && (
        <>
          <WeeklyReportsCard {...buildWeeklySeries(reports.weeks, period, today)} />
          {matrix && <RiskMatrixCard matrix={matrix} reports={reports} />}
        </>
      )}
      {actions && <ActionsCard actions={actions} />}
      {inspections && <InspectionsCard inspections={inspections} />}
      {inspections && inspections.completed_count > 0 && (
        <FailedItemsCard items={inspections.failed_items} />
      )}
    </>
  );
}
