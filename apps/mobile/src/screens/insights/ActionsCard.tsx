import type { ActionInsights } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../i18n';
import { BarRow } from './BarRow';
import { ChartCard } from './ChartCard';

export function ActionsCard({ actions }: { actions: ActionInsights }): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { raised_count, open_count, overdue_count } = actions;
  const bars = [
    { label: t('insights.actions.closed'), count: raised_count - open_count, tone: 'success' },
    { label: t('insights.actions.open'), count: open_count - overdue_count, tone: 'accent' },
    { label: t('insights.actions.overdue'), count: overdue_count, tone: 'danger' },
  ] as const;
  return (
    <ChartCard
      title={getTerm('actions')}
      subtitle={t('insights.actions.raised', { count: raised_count })}
    >
      {raised_count > 0 &&
        bars.map((bar) => <BarRow key={bar.tone} {...bar} maxCount={raised_count} />)}
    </ChartCard>
  );
}
