import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { joinDetails, useFormatters } from '../../../i18n';
import { selectSitesById, selectUsersById } from '../../../store';
import { spacing } from '../../../theme';
import { MediaGallery } from '../../media';
import { ReportStatusChip } from '../../records/ReportStatusChip';
import { SyncFailureNotice } from '../../sync/SyncFailureNotice';
import { SyncStateLabel } from '../../sync/SyncStateLabel';
import { RejectionNotice } from '../RejectionNotice';
import { ApprovalProgress } from './ApprovalProgress';

interface SummaryCardProps {
  report: Report;
  onAddMedia?: () => void;
}

export function SummaryCard({ report, onAddMedia }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const author = useAppSelector(selectUsersById).get(report.author_id);
  const site = useAppSelector(selectSitesById).get(report.site_id);
  return (
    <Card style={styles.card}>
      <View style={styles.states}>
        <ReportStatusChip status={report.status} />
        <SyncStateLabel recordId={report.id} />
      </View>
      <View>
        <AppText selectable role="heading" variant="heading" style={styles.title}>
          {report.title}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {joinDetails([author?.name, site?.name, formatDateTime(report.occurred_at)])}
        </AppText>
      </View>
      <SyncFailureNotice recordId={report.id} />
      <RejectionNotice report={report} />
      {report.description !== '' && <AppText selectable>{report.description}</AppText>}
      {report.media.length > 0 && <MediaGallery media={report.media} />}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  states: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  addMediaButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    marginStart: -spacing.xs,
  },
  title: { fontSize: 20, lineHeight: 26 },
});
