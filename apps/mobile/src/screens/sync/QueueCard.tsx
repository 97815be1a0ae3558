import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Notice } from '../../components';
import { isUploadItem } from '../../sync/queueItem';
import { isItemFailed } from '../../sync/retryPolicy';
import { QueueCardActions } from './QueueCardActions';
import { QueueCardHeader } from './QueueCardHeader';
import { UploadProgressBar } from './UploadProgress';
import { useQueuedRecord } from './useQueuedRecord';
import { useSyncErrorText } from './useSyncErrorText';

interface QueueCardProps {
  recordId: string;
  onDiscard: (recordId: string) => void;
}

export const QueueCard = memo(function QueueCard({
  recordId,
  onDiscard,
}: QueueCardProps): ReactElement {
  const record = useQueuedRecord(recordId);
  const errorText = useSyncErrorText(recordId);
  const { title, items, activeItem } = record;
  return (
    <Card style={styles.card}>
      <QueueCardHeader record={record} />
      {activeItem && isUploadItem(activeItem) && (
        <UploadProgressBar item={activeItem} title={title} />
      )}
      {!activeItem && errorText !== null && (
        <Notice tone={items.some(isItemFailed) ? 'danger' : 'warning'} message={errorText} />
      )}
      <QueueCardActions recordId={recordId} title={title} onDiscard={() => onDiscard(recordId)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
});
