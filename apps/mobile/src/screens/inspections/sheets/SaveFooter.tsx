import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';

interface SaveFooterProps {
  isRunning: boolean;
  failureMessage: string | null;
  onSave: () => void;
}

export function SaveFooter({ isRunning, failureMessage, onSave }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
      <Button label={t('inspections.form.save')} isLoading={isRunning} onPress={onSave} />
    </>
  );
}
