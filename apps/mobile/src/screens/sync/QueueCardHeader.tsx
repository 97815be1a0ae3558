import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppPressable,
  AppText,
  IconDisc,
  RECORD_APPEARANCE,
  type IconAppearance,
} from '../../components';
import { sizes, spacing } from '../../theme';
import { isUploadItem } from '../../sync/queueItem';
import { QueueCardDetails } from './QueueCardDetails';
import { SyncStateLabel } from './SyncStateLabel';
import type { QueuedRecord } from './useQueuedRecord';

const UNCACHED_RECORD_APPEARANCE: IconAppearance = { icon: 'images', tone: 'neutral' };

export function QueueCardHeader({ record }: { record: QueuedRecord }): ReactElement {
  const navigation = useNavigation();
  const { id, title, report, activeItem } = record;
  const hasProgressBar = activeItem !== undefined && isUploadItem(activeItem);
  return (
    <AppPressable
      disabled={!report}
      onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
      style={styles.header}
    >
      <IconDisc {...(report ? RECORD_APPEARANCE[report.type] : UNCACHED_RECORD_APPEARANCE)} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" tone="neutral">
            <QueueCardDetails record={record} />
          </AppText>
        </View>
        {!hasProgressBar && <SyncStateLabel recordId={id} variant="chip" />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  // On a narrow screen or with large text, the chip wraps under the text.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: 160 },
});
