import type { InspectionInsights } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from './BarRow';
import { ChartCard, MIN_SCALE_COUNT } from './ChartCard';

interface FailedItemsCardProps {
  items: InspectionInsights['failed_items'];
}

export function FailedItemsCard({ items }: FailedItemsCardProps): ReactElement {
  const { t } = useTranslation();
  const maxCount = Math.max(MIN_SCALE_COUNT, ...items.map((item) => item.fail_count));
  return (
    <ChartCard
      title={t('insights.failedItems.title')}
      subtitle={t(`insights.failedItems.${items.length > 0 ? 'subtitle' : 'none'}`)}
    >
      {items.map((item) => (
        <BarRow
          key={`${item.checklist_id}/${item.item_id}`}
          label={item.item_text}
          caption={item.checklist_name}
          count={item.fail_count}
          maxCount={maxCount}
          tone="danger"
        />
      ))}
    </ChartCard>
  );
}
