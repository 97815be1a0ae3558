import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_APPEARANCE, Screen, ScreenHeader } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails, useFormatters, useTerms } from '../../i18n';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectMyOpenActions, selectReportsToReview } from '../../store';
import { SyncStateLabel } from '../sync/SyncStateLabel';
import { CardList } from './CardList';
import { EmptyRecordList } from './EmptyRecordList';
import { RecordCard } from './RecordCard';
import { RecordListNotices } from './RecordListNotices';
import { ReportCard } from './ReportCard';

function ApprovalList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const reports = useAppSelector(selectReportsToReview);
  return (
    <CardList
      rows={reports.map(({ table, record }) => ({ id: record.id, type: table, report: record }))}
      renderRow={({ report }) => <ReportCard report={report} />}
      header={header}
      emptyState={
        <EmptyRecordList
          icon="checkmark-done"
          tone="success"
          title={t('records.approvals.emptyTitle')}
          message={t('records.approvals.emptyMessage')}
        />
      }
    />
  );
}

function OpenActionList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const { formatDate } = useFormatters();
  const actions = useAppSelector(selectMyOpenActions);
  return (
    <CardList
      rows={actions.map(({ table, record }) => ({ id: record.id, type: table, action: record }))}
      renderRow={({ action }) => (
        <RecordCard
          kind="action"
          title={action.title}
          details={joinDetails([
            getTerm('action'),
            t('records.due', { date: formatDate(action.due_date, { isInline: true }) }),
          ])}
          trailing={<SyncStateLabel recordId={action.id} />}
        />
      )}
      header={header}
      emptyState={
        <EmptyRecordList
          {...RECORD_APPEARANCE.action}
          title={t('records.openActions.emptyTitle', { actions: getInlineTerm('actions') })}
          message={t('records.openActions.emptyMessage')}
        />
      }
    />
  );
}

/** The records behind one of the Dashboard's counts. */
export function RecordListScreen({
  navigation,
  route,
}: RootStackScreenProps<'RecordList'>): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const { title, List } = {
    approvals: { title: t('records.approvals.title'), List: ApprovalList },
    open_actions: {
      title: t('records.openActions.title', { actions: getInlineTerm('actions') }),
      List: OpenActionList,
    },
  }[route.params.list];

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />} isScrollable={false}>
      <List
        header={
          <RecordListNotices onOpenQueue={() => navigation.popTo('Tabs', { screen: 'Sync' })} />
        }
      />
    </Screen>
  );
}
