import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { joinDetails, useFormatters } from '../../../i18n';
import { selectSitesById, selectUsersById } from '../../../store';
import { spacing } from '../../../theme';
import { MediaGallery } from '../../media';
import { RecordSummaryCard } from '../../records/RecordSummaryCard';
import { ReportStatusChip } from '../../records/ReportStatusChip';
import { RejectionNotice } from '../RejectionNotice';
import { ApprovalProgress } from './ApprovalProgress';

interface ReportSummaryCardProps {
  report: Report;
  onAddMedia?: () => void;
}

export function ReportSummaryCard({ report, onAddMedia }: ReportSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const author = useAppSelector(selectUsersById).get(report.author_id);
  const site = useAppSelector(selectSitesById).get(report.site_id);
  return (
    <RecordSummaryCard
      recordId={report.id}
      statusChip={<ReportStatusChip status={report.status} />}
      title={report.title}
      details={joinDetails([author?.name, site?.name, formatDateTime(report.occurred_at)])}
    >
      <RejectionNotice report={report} />
      {report.description !== '' && <AppText selectable>{report.description}</AppText>}
      <MediaGallery media={report.media} />
      {onAddMedia && (
        <Button
          variant="text"
          icon="camera-outline"
          label={t('reportDetail.addMedia')}
          onPress={onAddMedia}
          style={styles.addMediaButton}
        />
      )}
      <ApprovalProgress report={report} />
    </RecordSummaryCard>
  );
}

const styles = StyleSheet.create({
  addMediaButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    marginStart: -spacing.xs,
  },
});
