import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconDisc,
  ListCard,
  ListRow,
  LoadingState,
  SectionHeading,
} from '../../components';
import { useAppSelector } from '../../hooks';
import { selectIsRefreshing, selectMetadata, type RootState } from '../../store';
import { useUpNextItems } from './useUpNextItems';

function selectIsFirstRefreshRunning(state: RootState): boolean {
  return selectMetadata(state).last_synced_at === undefined && selectIsRefreshing(state);
}

export function UpNextList(): ReactElement {
  const { t } = useTranslation();
  const items = useUpNextItems();
  const isFirstRefreshRunning = useAppSelector(selectIsFirstRefreshRunning);

  if (items.length === 0 && isFirstRefreshRunning) return <LoadingState />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t('dashboard.upNext.emptyTitle')}
        message={t('dashboard.upNext.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t('dashboard.upNext.title')} />
      <ListCard>
        {items.map(({ key, appearance, isUrgent, ...rowProps }) => (
          <ListRow
            key={key}
            {...rowProps}
            leading={<IconDisc {...appearance} />}
            subtitleTone={isUrgent ? 'danger' : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
