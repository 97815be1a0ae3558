import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectHasRefusedWrite } from '../../store';
import { isUploadItem } from '../../sync/queueItem';
import { cardSpacing } from '../../theme';
import { QueueCardButtons, type ConfirmationRequest } from './QueueCardButtons';
import { QueueCardHeader } from './QueueCardHeader';
import { QueueCardNotice } from './QueueCardNotice';
import { UnsentContent } from './UnsentContent';
import { UploadProgressBar } from './UploadProgress';
import { useQueuedRecord } from './useQueuedRecord';

interface QueueCardProps {
  recordId: string;
  onRequestConfirmation: (request: ConfirmationRequest) => void;
}

export const QueueCard = memo(function QueueCard({
  recordId,
  onRequestConfirmation,
}: QueueCardProps): ReactElement {
  const record = useQueuedRecord(recordId);
  const hasRefusedWrite = useAppSelector((state) => selectHasRefusedWrite(state, recordId));
  const { title, tableRecord, activeItem } = record;
  return (
    <Card style={styles.card}>
      <QueueCardHeader record={record} />
      {activeItem && isUploadItem(activeItem) && (
        <UploadProgressBar item={activeItem} title={title} />
      )}
      {!activeItem && <QueueCardNotice record={record} />}
      {(hasRefusedWrite || !tableRecord) && <UnsentContent record={record} />}
      <QueueCardButtons record={record} onRequestConfirmation={onRequestConfirmation} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: cardSpacing.gap },
});
