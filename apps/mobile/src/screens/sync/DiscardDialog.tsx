import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { useAppDispatch, useToast } from '../../hooks';
import { discardRecordItems, logError } from '../../store';
import { describeDiscard } from './describeDiscard';
import { UnlinkedActionsNotice } from './UnlinkedActionsNotice';
import { useQueuedRecord } from './useQueuedRecord';

interface DiscardDialogProps {
  recordId: string;
  onClose: () => void;
}

/** The queue keeps draining while this is open, so its text follows the store. */
export function DiscardDialog({ recordId, onClose }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const record = useQueuedRecord(recordId);
  const isSent = record.items.length === 0;

  useEffect(() => {
    if (!isSent) return;
    onClose();
    showToast({ variant: 'info', message: t('sync.actions.alreadySent') });
  }, [isSent, onClose, showToast, t]);

  async function discardRecord(): Promise<void> {
    onClose();
    try {
      await dispatch(discardRecordItems(recordId));
      showToast({ variant: 'info', message: t('sync.actions.discarded') });
    } catch (error) {
      dispatch(logError(error));
      showToast({ variant: 'error', message: t('sync.actions.discardFailed') });
    }
  }

  return (
    <ConfirmDialog
      {...describeDiscard(t, record)}
      isVisible={!isSent}
      confirmLabel={t('sync.actions.discard')}
      cancelLabel={t('sync.discard.keep')}
      onConfirm={() => void discardRecord()}
      onCancel={onClose}
    >
      <UnlinkedActionsNotice recordId={recordId} />
    </ConfirmDialog>
  );
}
