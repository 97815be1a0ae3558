import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable, AppText, getRecordAppearance, IconDisc } from '../../components';
import { getRecordKind } from '../../store';
import { isUploadItem } from '../../sync/queueItem';
import { sizes, spacing } from '../../theme';
import { useOpenRecord } from '../records/useOpenRecord';
import { QueueCardDetails } from './QueueCardDetails';
import { SyncStateLabel } from './SyncStateLabel';
import type { QueuedRecord } from './useQueuedRecord';

export function QueueCardHeader({ record }: { record: QueuedRecord }): ReactElement {
  const openRecord = useOpenRecord();
  const { id, title, tableRecord, activeItem } = record;
  const hasProgressBar = activeItem !== undefined && isUploadItem(activeItem);
  return (
    <AppPressable
      disabled={!tableRecord}
      onPress={() => tableRecord && openRecord(tableRecord)}
      style={styles.header}
    >
      <IconDisc {...getRecordAppearance(tableRecord && getRecordKind(tableRecord))} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {!hasProgressBar && <SyncStateLabel recordId={id} variant="chip" />}
        </View>
        <QueueCardDetails record={record} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  content: { flex: 1 },
  // With large text, the chip wraps under the title.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: 110 },
});
