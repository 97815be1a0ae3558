import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { useAppSelector } from '../../hooks';
import {
  selectCanEditActionAsDraft,
  selectCanEditReportAsDraft,
  selectCanSendAsAdHoc,
} from '../../store';
import { spacing } from '../../theme';
import { useOpenRecord } from '../records/useOpenRecord';
import { QueueButton } from './QueueButton';
import {
  selectCanRetry,
  selectCanSendFirst,
  selectDependentActionCount,
  selectFrontRecordId,
  selectHasConflict,
} from './queueCardSelectors';
import type { QueuedRecord } from './useQueuedRecord';
import { useQueuedRecordCommands } from './useQueuedRecordCommands';

export interface ConfirmationRequest {
  command: 'discard' | 'editAsDraft';
  recordId: string;
}

interface QueueCardButtonsProps {
  record: QueuedRecord;
  onRequestConfirmation: (request: ConfirmationRequest) => void;
}

export function QueueCardButtons({
  record: { id: recordId, title, tableRecord },
  onRequestConfirmation,
}: QueueCardButtonsProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { retryRecord, sendFirst, editAsDraft, convertToAdHoc } = useQueuedRecordCommands(recordId);
  const canRetry = useAppSelector((state) => selectCanRetry(state, recordId));
  const canSendFirst = useAppSelector((state) => selectCanSendFirst(state, recordId));
  const canEditAsDraft = useAppSelector(
    (state) =>
      selectCanEditReportAsDraft(state, recordId) || selectCanEditActionAsDraft(state, recordId),
  );
  const canSendAsAdHoc = useAppSelector((state) => selectCanSendAsAdHoc(state, recordId));
  const hasConflict = useAppSelector((state) => selectHasConflict(state, recordId));
  const hasActions = useAppSelector((state) => selectDependentActionCount(state, recordId) > 0);
  const isAtFront = useAppSelector((state) => selectFrontRecordId(state) === recordId);

  function handleEditPress(): void {
    if (hasActions) onRequestConfirmation({ command: 'editAsDraft', recordId });
    else void editAsDraft();
  }

  return (
    <>
      {canSendFirst && isAtFront && (
        <AppText variant="caption" tone="neutral">
          {t('sync.card.textFirstHint')}
        </AppText>
      )}
      <View style={styles.row}>
        <QueueButton
          command="discard"
          title={title}
          onPress={() => onRequestConfirmation({ command: 'discard', recordId })}
        />
        {canRetry && <QueueButton command="retry" title={title} onPress={retryRecord} />}
        {tableRecord && hasConflict && (
          <QueueButton command="openRecord" title={title} onPress={() => openRecord(tableRecord)} />
        )}
        {canSendFirst && <QueueButton command="sendFirst" title={title} onPress={sendFirst} />}
        {canEditAsDraft && (
          <QueueButton command="editAsDraft" title={title} onPress={handleEditPress} />
        )}
        {canSendAsAdHoc && (
          <QueueButton command="sendAsAdHoc" title={title} onPress={convertToAdHoc} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
