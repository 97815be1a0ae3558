import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '../../../components';

interface ScheduleFormSheetProps {
  title: string;
  isSaving: boolean;
  failureMessage: string | null;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function ScheduleFormSheet({ onSave, ...sheetProps }: ScheduleFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveButton = (
    <Button label={t('inspections.form.save')} isLoading={sheetProps.isSaving} onPress={onSave} />
  );
  return <BottomSheet isVisible footer={saveButton} {...sheetProps} />;
}
