import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { useAppDispatch, useToast } from '../../hooks';
import { deleteDraft, type Draft } from '../../store';
import { useDraftDescription } from './useDraftDescription';

interface DeleteDraftDialogProps {
  draft: Draft;
  /** Called after either answer. */
  onClose: () => void;
  onDeleted?: () => void;
}

/** Open while it is mounted. Deletes `draft` if the user confirms. */
export function DeleteDraftDialog({
  draft,
  onClose,
  onDeleted,
}: DeleteDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { title, contentSummary } = useDraftDescription(draft);
  const isNewRecord = draft.id === draft.record_id;

  function confirmDeletion(): void {
    void dispatch(deleteDraft(draft.id));
    showToast({ variant: 'info', message: t('drafts.deleted') });
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('drafts.deleteTitle')}
      message={t(isNewRecord ? 'drafts.deleteMessage' : 'drafts.deleteChangesMessage')}
      items={[title, contentSummary].filter(Boolean)}
      confirmLabel={t('drafts.delete')}
      cancelLabel={t('drafts.keep')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
