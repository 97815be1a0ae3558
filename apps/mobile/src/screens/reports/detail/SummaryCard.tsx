import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Notice } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { joinDetails, useFormatters } from '../../../i18n';
import { selectSitesById, selectUsersById } from '../../../store';
import { spacing } from '../../../theme';
import { MediaGallery } from '../../media';
import { ReportStatusChip } from '../../records/ReportStatusChip';
import { SyncFailureNotice } from '../../sync/SyncFailureNotice';
import { SyncStateLabel } from '../../sync/SyncStateLabel';

export function SummaryCard({ report }: { report: Report }): ReactElement {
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
      {report.status === 'rejected' && report.reject_reason !== null && (
        <Notice tone="danger" title={t('reportDetail.rejected')} message={report.reject_reason} />
      )}
      {report.description !== '' && <AppText selectable>{report.description}</AppText>}
      {report.media.length > 0 && <MediaGallery media={report.media} />}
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
  title: { fontSize: 20, lineHeight: 26 },
});
