import type { FlashListRef } from '@shopify/flash-list';
import { isReviewer } from '@toeboard/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState, Screen, SectionHeading } from '../../components';
import { useAppSelector, useFocusedSelector, useToday } from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { selectHasModule, selectUser, type Draft } from '../../store';
import { DeleteDraftDialog } from '../drafts/DeleteDraftDialog';
import { ShareCsvSheet } from '../sharing/ShareCsvSheet';
import { CardList } from './CardList';
import { DraftCard } from './DraftCard';
import { EmptyRecordList } from './EmptyRecordList';
import { MyRecordsHeader } from './MyRecordsHeader';
import { NoMatchState } from './NoMatchState';
import { DEFAULT_FILTER, hasSearchCriteria, type RecordFilter } from './recordFilter';
import { RecordFilterBar } from './RecordFilterBar';
import { RecordListNotices } from './RecordListNotices';
import { selectRecordRows } from './recordRows';
import type { ListRow } from './search/combineRows';
import { OlderRecordsFooter } from './search/OlderRecordsFooter';
import { SearchNotice } from './search/SearchNotice';
import { useRecordList } from './search/useRecordList';
import { TableRecordCard } from './TableRecordCard';

export function MyRecordsScreen({ navigation }: TabScreenProps<'Records'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const cachedRows = useFocusedSelector((state) => selectRecordRows(state, today));
  const canReport = useAppSelector((state) => selectHasModule(state, 'reports'));
  const canSeeEveryone = useAppSelector((state) => isReviewer(selectUser(state).role));
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [draftToDelete, setDraftToDelete] = useState<Draft | null>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { rows, status, loadMore } = useRecordList(cachedRows, filter);
  const isSearching = hasSearchCriteria(filter);
  // A user's own latest records are always cached, but other people's may all be older.
  const dependsOnServer = isSearching || (filter.scope === 'everyone' && rows.length === 0);
  const hasFooter = rows.length > 0 && !(isSearching && status === 'offline');
  const hasNoRecords = cachedRows.length === 0 && rows.length === 0 && !isSearching;

  function changeFilter(changes: Partial<RecordFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderRow(row: ListRow): ReactElement {
    if (row.type === 'older_heading') return <SectionHeading title={t('records.older.title')} />;
    if (row.type === 'draft') return <DraftCard draft={row.draft} onDelete={setDraftToDelete} />;
    return <TableRecordCard {...row.tableRecord} />;
  }

  function renderEmptyState(): ReactElement {
    if (dependsOnServer && (status === 'loading' || status === 'partial')) {
      return <LoadingState message={t('records.search.searching')} />;
    }
    if (hasNoRecords) {
      const action = {
        label: t('common.newReport'),
        onPress: () => navigation.navigate('NewReport'),
      };
      return (
        <EmptyRecordList
          icon="documents"
          title={t('records.empty.title')}
          message={t('records.empty.message')}
          action={canReport ? action : undefined}
        />
      );
    }
    return <NoMatchState rows={cachedRows} filter={filter} onChange={changeFilter} />;
  }

  return (
    <Screen
      header={
        <MyRecordsHeader
          scope={filter.scope}
          searchText={filter.searchText}
          onChangeSearchText={(searchText) => changeFilter({ searchText })}
          onShare={() => setIsShareSheetOpen(true)}
        />
      }
      isScrollable={false}
    >
      <CardList
        ref={listRef}
        rows={rows}
        renderRow={renderRow}
        header={
          <>
            <RecordListNotices onOpenQueue={() => navigation.navigate('Sync')} />
            {(!hasNoRecords || canSeeEveryone) && (
              <RecordFilterBar filter={filter} onChange={changeFilter} />
            )}
            {dependsOnServer && <SearchNotice status={status} onRetry={loadMore} />}
          </>
        }
        emptyState={renderEmptyState()}
        footer={
          hasFooter ? <OlderRecordsFooter status={status} onLoadMore={loadMore} /> : undefined
        }
        onEndReached={status === 'partial' ? loadMore : undefined}
      />
      {draftToDelete && (
        <DeleteDraftDialog draft={draftToDelete} onClose={() => setDraftToDelete(null)} />
      )}
      {isShareSheetOpen && (
        <ShareCsvSheet filter={filter} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </Screen>
  );
}
