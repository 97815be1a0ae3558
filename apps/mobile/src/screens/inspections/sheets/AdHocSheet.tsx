import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '../../../components';
import { useAppDispatch } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { startAdHocRun } from '../../../store';
import { ChecklistAndSiteFields } from './scheduleFields';
import { useNewInspectionForm } from './useNewInspectionForm';

export function AdHocSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useNewInspectionForm();

  const startRun = handleSubmit((fields) => {
    onClose();
    navigation.navigate('InspectionRun', { draftId: dispatch(startAdHocRun(fields)) });
  });

  return (
    <BottomSheet
      isVisible
      title={t('inspections.form.adHocTitle', { inspection: getInlineTerm('inspection') })}
      onClose={onClose}
      footer={<Button label={t('inspections.form.start')} onPress={() => void startRun()} />}
    >
      <ChecklistAndSiteFields control={control} />
    </BottomSheet>
  );
}
