import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable, AppText, getRecordAppearance, IconDisc } from '../../components';
import { getRecordKind } from '../../store';
import { isUploadItem } from '../../sync/queueItem';
import { sizes, spacing } from '../../theme';
import { useOpenRecord } from '../records/useOpenRecord';
import { QueueCardDetails } from './QueueCardDetails';
import { summarizeChanges } from './queuedChanges';
import { SyncStateLabel } from './SyncStateLabel';
import type { QueuedRecord } from './useQueuedRecord';

export function QueueCardHeader({ record }: { record: QueuedRecord }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { id, title, tableRecord, items, activeItem } = record;
  const hasProgressBar = activeItem !== undefined && isUploadItem(activeItem);
  return (
    <AppPressable
      disabled={!tableRecord}
      onPress={() => tableRecord && openRecord(tableRecord)}
      style={styles.header}
    >
      <IconDisc {...getRecordAppearance(tableRecord && getRecordKind(tableRecord))} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="captionStrong" tone="neutral">
            {summarizeChanges(t, items)}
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
