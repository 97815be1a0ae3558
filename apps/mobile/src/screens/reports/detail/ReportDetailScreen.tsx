import { formatReference } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../../components';
import { useAppSelector, usePullToRefresh } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectReport } from '../../../store';
import { DetailsCard } from './DetailsCard';
import { ReportHistoryCard } from './ReportHistoryCard';
import { SeverityCard } from './SeverityCard';
import { SummaryCard } from './SummaryCard';

export function ReportDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const refreshControl = usePullToRefresh();
  const { reportId } = route.params;
  const report = useAppSelector((state) => selectReport(state, reportId));
  const title = t('reportDetail.title', {
    type: report ? getTerm(report.type) : t('reportDetail.report'),
    reference: formatReference(reportId),
  });

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
    >
      {report ? (
        <>
          <SummaryCard report={report} />
          <SeverityCard report={report} />
          <DetailsCard report={report} />
          <ReportHistoryCard report={report} />
        </>
      ) : (
        <EmptyState
          icon="document-outline"
          title={t('reportDetail.missing.title')}
          message={t('reportDetail.missing.message')}
          action={{ label: t('reportDetail.missing.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
