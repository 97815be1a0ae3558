import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, LoadingState, SectionHeading } from '../../components';
import { useAppSelector, useFocusedSelector, useToday } from '../../hooks';
import { selectIsRefreshing, selectMetadata, type RootState } from '../../store';
import { selectUpNextItems } from './upNextItems';
import { UpNextRow } from './UpNextRow';

const PAGE_SIZE = 5;

function selectIsFirstRefreshRunning(state: RootState): boolean {
  return selectMetadata(state).last_synced_at === undefined && selectIsRefreshing(state);
}

export function UpNextList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const items = useFocusedSelector((state) => selectUpNextItems(state, today));
  const isFirstRefreshRunning = useAppSelector(selectIsFirstRefreshRunning);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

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
        {items.slice(0, visibleCount).map((item) => (
          <UpNextRow key={item.recordId} item={item} />
        ))}
      </ListCard>
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('dashboard.upNext.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
