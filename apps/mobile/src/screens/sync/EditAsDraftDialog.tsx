import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { UnlinkedActionsNotice } from './UnlinkedActionsNotice';
import { useQueuedRecordCommands } from './useQueuedRecordCommands';

interface EditAsDraftDialogProps {
  recordId: string;
  onClose: () => void;
}

/** Asks before "Edit as draft" unlinks the actions raised from the report. */
export function EditAsDraftDialog({ recordId, onClose }: EditAsDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  const { editAsDraft } = useQueuedRecordCommands(recordId);

  function confirmEdit(): void {
    onClose();
    void editAsDraft();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('sync.editAsDraft.title')}
      message={t('sync.editAsDraft.message')}
      confirmLabel={t('sync.actions.editAsDraft')}
      onConfirm={confirmEdit}
      onCancel={onClose}
    >
      <UnlinkedActionsNotice recordId={recordId} />
    </ConfirmDialog>
  );
}
