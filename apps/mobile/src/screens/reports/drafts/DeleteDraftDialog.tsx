import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components';
import { useAppDispatch, useToast } from '../../../hooks';
import { deleteDraft, type ReportDraft } from '../../../store';
import { useDraftDescription } from './useDraftDescription';

interface DeleteDraftDialogProps {
  draft: ReportDraft;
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
  const { title, mediaSummary } = useDraftDescription(draft);

  function confirmDeletion(): void {
    void dispatch(deleteDraft(draft.id));
    showToast({ variant: 'info', message: t('reports.drafts.deleted') });
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('reports.drafts.deleteTitle')}
      message={t('reports.drafts.deleteMessage')}
      items={[title, mediaSummary].filter(Boolean)}
      confirmLabel={t('reports.drafts.delete')}
      cancelLabel={t('reports.drafts.keep')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
