import { useNavigation } from '@react-navigation/native';
import { diffAnswers, type Report, type TemplateField } from '@toeboard/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen } from '../../../components';
import { useDevice, useQueueCommand } from '../../../hooks';
import { enqueueUpdate } from '../../../store';
import { UnsavedChangesDialog } from '../../forms';
import { AnswerField } from '../fields/AnswerField';
import { listAnswerValues, parseAnswers, type AnswerFormValues } from '../fields/answerValues';
import { EditHeading } from './EditHeading';
import { useEditDisabledReason } from './useEditDisabledReason';

interface AnswersFormProps {
  /** The report as it was when the form opened. Only the answers that differ from it are sent. */
  initialReport: Report;
  templateFields: TemplateField[];
  header: ReactElement;
}

export function AnswersForm({
  initialReport,
  templateFields,
  header,
}: AnswersFormProps): ReactElement {
  const { id, title, answers: initialAnswers } = initialReport;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics, getDecimalSeparator } = useDevice();
  const { runCommand, isRunning } = useQueueCommand();
  const disabledReason = useEditDisabledReason(id, 'answers');
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<AnswerFormValues>({
    mode: 'onTouched',
    defaultValues: { answers: listAnswerValues(templateFields, initialAnswers) },
  });
  const { isDirty, submitCount } = form.formState;

  // Leaves only after the render that turns off the unsaved-changes dialog.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function enqueueCorrection(values: AnswerFormValues): Promise<void> {
    const parsedAnswers = parseAnswers(templateFields, values.answers, getDecimalSeparator());
    const answers = diffAnswers(initialAnswers, parsedAnswers);
    if (Object.keys(answers).length === 0) return setIsSaved(true);
    const command = enqueueUpdate({ table: 'reports', id, fields: { answers } });
    if (await runCommand(command, t('reportDetail.history.edits.answers'))) setIsSaved(true);
  }

  const saveAnswers = form.handleSubmit(enqueueCorrection, () => haptics.playFeedback('error'));

  return (
    <FormScreen
      submitCount={submitCount}
      header={header}
      footer={
        <Button
          label={t('reports.answers.save')}
          isLoading={isRunning || isSaved}
          disabledReason={disabledReason}
          onPress={() => void saveAnswers()}
        />
      }
    >
      <EditHeading title={title} message={t('reports.answers.message')} />
      <FormProvider {...form}>
        {templateFields.map((field, index) => (
          <AnswerField key={field.key} field={field} index={index} />
        ))}
      </FormProvider>
      <UnsavedChangesDialog hasChanges={isDirty && !isSaved} />
    </FormScreen>
  );
}
