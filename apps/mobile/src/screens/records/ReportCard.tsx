import { useNavigation } from '@react-navigation/native';
import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails, useFormatters, useTerms } from '../../i18n';
import { selectSitesById, selectUser, selectUsersById } from '../../store';
import { SyncStateLabel } from '../sync/SyncStateLabel';
import { RecordCard } from './RecordCard';
import { ReportStatusChip } from './ReportStatusChip';
import { useSeverity } from './useSeverity';

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { formatTimeOrDate } = useFormatters();
  const navigation = useNavigation();
  const site = useAppSelector(selectSitesById).get(report.site_id);
  const isAuthor = useAppSelector(selectUser).id === report.author_id;
  const author = useAppSelector(selectUsersById).get(report.author_id);
  const severity = useSeverity(report);
  return (
    <RecordCard
      kind={report.type}
      title={report.title}
      details={joinDetails([
        getTerm(report.type),
        site?.name,
        formatTimeOrDate(report.created_at),
        !isAuthor && author?.name,
      ])}
      chips={
        <>
          <ReportStatusChip status={report.status} />
          {severity && (
            <StatusChip
              label={t('records.severity', { label: severity.label, score: severity.score })}
              bandColor={severity.bandColor}
            />
          )}
        </>
      }
      trailing={<SyncStateLabel recordId={report.id} />}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    />
  );
}
