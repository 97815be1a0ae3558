import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import { useAppSelector } from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { selectHasModule, type ReportDraft } from '../../store';
import { DeleteDraftDialog } from '../drafts/DeleteDraftDialog';
import { CardList } from './CardList';
import { DraftCard } from './DraftCard';
import { EmptyRecordList } from './EmptyRecordList';
import { RecordFilterBar } from './RecordFilterBar';
import { RecordListNotices } from './RecordListNotices';
import { EMPTY_FILTER, filterRecordRows, selectMyRecordRows, type RecordRow } from './recordRows';
import { ReportCard } from './ReportCard';

export function MyRecordsScreen({ navigation }: TabScreenProps<'Records'>): ReactElement {
  const { t } = useTranslation();
  const rows = useAppSelector(selectMyRecordRows);
  const canReport = useAppSelector((state) => selectHasModule(state, 'reports'));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [draftToDelete, setDraftToDelete] = useState<ReportDraft | null>(null);
  const matchingRows = useMemo(() => filterRecordRows(rows, filter), [rows, filter]);

  function renderRow(row: RecordRow): ReactElement {
    switch (row.type) {
      case 'draft':
        return <DraftCard draft={row.draft} onDelete={setDraftToDelete} />;
      case 'report':
        return <ReportCard report={row.report} />;
    }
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
      <EmptyState
        icon="funnel"
        title={t('records.noMatch.title')}
        message={t('records.noMatch.message')}
        action={{ label: t('records.noMatch.action'), onPress: () => setFilter(EMPTY_FILTER) }}
      />
    );

  return (
    <Screen header={<ScreenHeader title={t('records.title')} />} isScrollable={false}>
      <CardList
        rows={matchingRows}
        renderRow={renderRow}
        header={
          <>
            <RecordListNotices onOpenQueue={() => navigation.navigate('Sync')} />
            {rows.length > 0 && <RecordFilterBar filter={filter} onChange={setFilter} />}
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
