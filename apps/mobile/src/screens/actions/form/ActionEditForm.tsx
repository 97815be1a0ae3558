import { useNavigation } from '@react-navigation/native';
import { canEditAction, type CorrectiveAction } from '@toeboard/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, ScreenHeader } from '../../../components';
import { useAppSelector, useDevice, useQueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import {
  enqueueActionEdit,
  listChangedActionFields,
  selectAction,
  selectHasRefusedWrite,
  selectUser,
  type ActionDraftValues,
  type RootState,
} from '../../../store';
import { UnsavedChangesDialog } from '../../forms';
import { ActionFields } from './ActionFields';

function selectIsEditable(state: RootState, actionId: string): boolean {
  const action = selectAction(state, actionId);
  if (!action || selectHasRefusedWrite(state, actionId)) return false;
  return canEditAction(selectUser(state), action);
}

/** `initialAction` is the action as it was when the form opened. */
export function ActionEditForm({
  initialAction,
}: {
  initialAction: CorrectiveAction;
}): ReactElement {
  const { id, source_id, title, description, owner_id, due_date, site_id } = initialAction;
  const initialValues = { title, description, owner_id, due_date, site_id };
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { runCommand, isRunning } = useQueueCommand();
  const isEditable = useAppSelector((state) => selectIsEditable(state, id));
  const form = useForm<ActionDraftValues>({ defaultValues: initialValues });
  const [isSaved, setIsSaved] = useState(false);
  const terms = { action: getInlineTerm('action') };

  // Leaving waits for the render in which `UnsavedChangesDialog` stops blocking it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  async function saveChanges(values: ActionDraftValues): Promise<void> {
    if (listChangedActionFields(initialValues, values).length === 0) return setIsSaved(true);
    const successTitle = t('actions.edit.success', { action: getTerm('action') });
    const isQueued = await runCommand(enqueueActionEdit(id, initialValues, values), successTitle);
    if (isQueued) setIsSaved(true);
  }

  const submitForm = form.handleSubmit(saveChanges, () => haptics.playFeedback('error'));
  return (
    <>
      <FormScreen
        submitCount={form.formState.submitCount}
        header={
          <ScreenHeader title={t('actions.edit.heading', terms)} onBack={navigation.goBack} />
        }
        footer={
          <Button
            label={t('actions.edit.save')}
            isLoading={isRunning}
            disabledReason={isEditable ? undefined : t('actions.edit.unavailable', terms)}
            onPress={() => void submitForm()}
          />
        }
      >
        <ActionFields form={form} isLinked={source_id !== null} savedDueDate={due_date} />
      </FormScreen>
      <UnsavedChangesDialog hasChanges={form.formState.isDirty && !isSaved} />
    </>
  );
}
