import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectHasUnsavedWork } from '../../store';

export function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasWriteFailed = useAppSelector(selectHasUnsavedWork);
  if (!hasWriteFailed) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t('forms.draft.saveFailedTitle')}
      message={t('forms.draft.saveFailedMessage')}
    />
  );
}
