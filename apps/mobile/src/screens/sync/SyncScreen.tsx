import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader, StatusNotices } from '../../components';
import { useAppSelector } from '../../hooks';
import { useIsTabScreen } from '../../hooks/useBottomInset';
import { selectFailedRecordIds, selectPendingRecordIds } from '../../store';
import { CardList } from '../records/CardList';
import { ListHeading } from '../records/ListHeading';
import { DiscardDialog } from './DiscardDialog';
import { EditAsDraftDialog } from './EditAsDraftDialog';
import { QueueCard } from './QueueCard';
import type { ConfirmationRequest } from './QueueCardButtons';
import { SyncSummary } from './SyncSummary';

interface QueueRow {
  type: 'record' | 'failed_heading';
  id: string;
}

const FAILED_HEADING_ROW: QueueRow = { type: 'failed_heading', id: 'failed_heading' };

function createRecordRow(id: string): QueueRow {
  return { type: 'record', id };
}

const selectQueueRows = createSelector(
  [selectPendingRecordIds, selectFailedRecordIds],
  (pendingIds, failedIds) => [
    ...pendingIds.map(createRecordRow),
    ...(failedIds.length > 0 ? [FAILED_HEADING_ROW] : []),
    ...failedIds.map(createRecordRow),
  ],
);

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useIsTabScreen() ? undefined : navigation.goBack;
  const rows = useAppSelector(selectQueueRows);
  const [confirmation, setConfirmation] = useState<ConfirmationRequest | null>(null);
  const closeDialog = useCallback(() => setConfirmation(null), []);

  function renderRow({ type, id }: QueueRow): ReactElement {
    if (type === 'record')
      return <QueueCard recordId={id} onRequestConfirmation={setConfirmation} />;
    return <ListHeading title={t('sync.needsAttention')} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('sync.title')} onBack={goBack} />} isScrollable={false}>
      <CardList
        rows={rows}
        renderRow={renderRow}
        header={
          <>
            <StatusNotices />
            <SyncSummary />
          </>
        }
        emptyState={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
      {confirmation?.command === 'discard' && (
        <DiscardDialog recordId={confirmation.recordId} onClose={closeDialog} />
      )}
      {confirmation?.command === 'editAsDraft' && (
        <EditAsDraftDialog recordId={confirmation.recordId} onClose={closeDialog} />
      )}
    </Screen>
  );
}
