import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, SectionHeading } from '../../components';
import { useFocusedSelector, useToday } from '../../hooks';
import { EmptyRecordList } from '../records/EmptyRecordList';
import { selectUpNextItems } from './upNextItems';
import { UpNextRow } from './UpNextRow';

const PAGE_SIZE = 5;

export function UpNextList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const items = useFocusedSelector((state) => selectUpNextItems(state, today));
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (items.length === 0) {
    return (
      <EmptyRecordList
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
