import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen } from '../../components';
import { useDevice, useQueueCommand, type QueueCommand } from '../../hooks';
import { useAutoGoBack } from '../../navigation/useAutoGoBack';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';

interface EditFormScreenProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  header: ReactElement;
  /** Returns null when `values` change nothing. */
  buildCommand: (values: Values) => QueueCommand | null;
  successTitle: string;
  disabledReason?: string;
  children: ReactNode;
}

/** A form that edits a record without a draft: Save queues the change and goes back. */
export function EditFormScreen<Values extends FieldValues>({
  form,
  header,
  buildCommand,
  successTitle,
  disabledReason,
  children,
}: EditFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { runCommand, isRunning } = useQueueCommand();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  // Leaving waits for the render in which `UnsavedChangesDialog` stops blocking it.
  useAutoGoBack(isSaved);

  async function saveChanges(values: Values): Promise<void> {
    const command = buildCommand(values);
    if (command === null || (await runCommand(command, successTitle))) setIsSaved(true);
  }

  const submitForm = form.handleSubmit(saveChanges, () => haptics.playFeedback('error'));
  const saveButton = (
    <Button
      label={t('forms.saveChanges')}
      isLoading={isRunning || isSaved}
      disabledReason={disabledReason}
      onPress={() => void submitForm()}
    />
  );
  return (
    <>
      <FormScreen submitCount={submitCount} header={header} footer={saveButton}>
        {children}
      </FormScreen>
      <UnsavedChangesDialog
        hasChanges={isDirty && !isSaved}
        title={t('forms.unsaved.title')}
        message={t('forms.unsaved.message')}
        confirmLabel={t('forms.unsaved.discard')}
        cancelLabel={t('forms.unsaved.keep')}
      />
    </>
  );
}
