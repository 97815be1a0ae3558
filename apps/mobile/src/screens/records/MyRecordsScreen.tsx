import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useAppSelector, useToday } from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { selectConfig, selectHasModule, type Draft } from '../../store';
import { DeleteDraftDialog } from '../drafts/DeleteDraftDialog';
import { CardList } from './CardList';
import { DraftCard } from './DraftCard';
import { EmptyRecordList } from './EmptyRecordList';
import { MyRecordsHeader } from './MyRecordsHeader';
import { NoMatchState } from './NoMatchState';
import { DEFAULT_FILTER, filterRecordRows, type RecordFilter } from './recordFilter';
import { RecordFilterBar } from './RecordFilterBar';
import { RecordListNotices } from './RecordListNotices';
import { selectRecordRows, type RecordRow } from './recordRows';
import { TableRecordCard } from './TableRecordCard';

export function MyRecordsScreen({ navigation }: TabScreenProps<'Records'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const rows = useAppSelector((state) => selectRecordRows(state, today));
  const canReport = useAppSelector((state) => selectHasModule(state, 'reports'));
  const listRef = useRef<FlashListRef<RecordRow>>(null);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [draftToDelete, setDraftToDelete] = useState<Draft | null>(null);
  const config = useAppSelector(selectConfig);
  const matchingRows = useMemo(
    () => filterRecordRows(rows, filter, config),
    [rows, filter, config],
  );

  function changeFilter(changes: Partial<RecordFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderRow(row: RecordRow): ReactElement {
    if (row.type === 'draft') return <DraftCard draft={row.draft} onDelete={setDraftToDelete} />;
    return <TableRecordCard {...row.tableRecord} />;
  }

  const newReportAction = {
    label: t('common.newReport'),
    onPress: () => navigation.navigate('NewReport'),
  };
  const emptyState =
    rows.length === 0 ? (
      <EmptyRecordList
        icon="documents"
        title={t('records.empty.title')}
        message={t('records.empty.message')}
        action={canReport ? newReportAction : undefined}
      />
    ) : (
      <NoMatchState rows={rows} filter={filter} onChange={changeFilter} />
    );

  return (
    <Screen
      header={
        <MyRecordsHeader
          searchText={filter.searchText}
          onChangeSearchText={(searchText) => changeFilter({ searchText })}
        />
      }
      isScrollable={false}
    >
      <CardList
        ref={listRef}
        rows={matchingRows}
        renderRow={renderRow}
        header={
          <>
            <RecordListNotices onOpenQueue={() => navigation.navigate('Sync')} />
            {rows.length > 0 && <RecordFilterBar filter={filter} onChange={changeFilter} />}
          </>
        }
        emptyState={emptyState}
      />
      {draftToDelete && (
        <DeleteDraftDialog draft={draftToDelete} onClose={() => setDraftToDelete(null)} />
      )}
    </Screen>
  );
}
