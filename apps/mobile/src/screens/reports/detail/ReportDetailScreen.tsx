import { formatReference } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectReport } from '../../../store';
import { SharePdfButton } from '../../sharing/SharePdfButton';
import { MissingReportState } from '../MissingReportState';
import { ReportDetail } from './ReportDetail';

export function ReportDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { reportId } = route.params;
  const report = useAppSelector((state) => selectReport(state, reportId));
  const title = t('reportDetail.title', {
    type: report ? getTerm(report.type) : t('reportDetail.report'),
    reference: formatReference(reportId),
  });
  const header = (
    <ScreenHeader
      title={title}
      onBack={navigation.goBack}
      trailing={<SharePdfButton recordId={reportId} />}
    />
  );

  if (report) return <ReportDetail key={reportId} report={report} header={header} />;
  return (
    <Screen header={header}>
      <MissingReportState />
    </Screen>
  );
}
