import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components';
import { useAppSelector, useAppStore, useQueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import {
  selectConfig,
  selectInspection,
  selectRefusedRun,
  selectUnfinishedRun,
  sendAsAdHoc,
  startInspectionRun,
} from '../../../store';
import type { EditOperation } from '../sheets/EditScheduleSheet';
import type { InspectionOperations } from './inspectionOperations';

const EDIT_OPERATIONS: EditOperation[] = ['reassign', 'reschedule'];

interface InspectionButtonsProps {
  inspectionId: string;
  operations: InspectionOperations;
  onEdit: (operation: EditOperation) => void;
}

export function InspectionButtons({
  inspectionId,
  operations: { runOperation, canEdit },
  onEdit,
}: InspectionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation<RootStackScreenProps<'InspectionDetail'>['navigation']>();
  const store = useAppStore();
  const { runCommand } = useQueueCommand();
  // A new checklist's inspections can arrive before the configuration that lists it.
  const hasChecklist = useAppSelector((state) => {
    const checklistId = selectInspection(state, inspectionId)?.checklist_id;
    return selectConfig(state)?.checklists.some(({ id }) => id === checklistId);
  });

  function startRun(): void {
    const inspection = selectInspection(store.getState(), inspectionId);
    if (!inspection) return;
    navigation.navigate('InspectionRun', {
      draftId: store.dispatch(startInspectionRun(inspection)),
    });
  }

  function continueRun(): void {
    const run = selectUnfinishedRun(store.getState(), inspectionId);
    if (run) navigation.navigate('InspectionRun', { draftId: run.id });
  }

  async function sendRefusedRun(): Promise<void> {
    if (!selectRefusedRun(store.getState(), inspectionId)) return;
    await runCommand(async (dispatch) => {
      const adHocId = await dispatch(sendAsAdHoc(inspectionId));
      if (adHocId) navigation.setParams({ inspectionId: adHocId });
    }, t('inspections.queuedAsAdHoc'));
  }

  return (
    <>
      {canEdit && (
        <ButtonRow>
          {EDIT_OPERATIONS.map((operation) => (
            <Button
              key={operation}
              variant="tinted"
              isCompact={runOperation !== null}
              label={t(`inspections.${operation}.label`)}
              onPress={() => onEdit(operation)}
            />
          ))}
        </ButtonRow>
      )}
      {runOperation === 'start' && (
        <Button
          label={t('inspections.detail.start', { inspection: getInlineTerm('inspection') })}
          disabledReason={hasChecklist ? undefined : t('inspections.detail.missingChecklist')}
          onPress={startRun}
        />
      )}
      {runOperation === 'continue' && (
        <Button label={t('inspections.detail.continue')} onPress={continueRun} />
      )}
      {runOperation === 'send_as_ad_hoc' && (
        <Button
          icon="send"
          label={t('inspections.sendAsAdHoc')}
          onPress={() => void sendRefusedRun()}
        />
      )}
    </>
  );
}
