import { diffAnswers, type Report, type TemplateField } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale, type QueueCommand } from '../../../hooks';
import { enqueueUpdate } from '../../../store';
import { EditFormScreen } from '../../forms';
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
  const { decimalSeparator } = useLocale();
  const disabledReason = useEditDisabledReason(id, 'answers');
  const form = useForm<AnswerFormValues>({
    mode: 'onTouched',
    defaultValues: { answers: listAnswerValues(templateFields, initialAnswers) },
  });

  function buildCommand(values: AnswerFormValues): QueueCommand | null {
    const parsedAnswers = parseAnswers(templateFields, values.answers, decimalSeparator);
    const answers = diffAnswers(initialAnswers, parsedAnswers);
    if (Object.keys(answers).length === 0) return null;
    return enqueueUpdate({ table: 'reports', id, fields: { answers } });
  }

  return (
    <EditFormScreen
      form={form}
      header={header}
      buildCommand={buildCommand}
      successTitle={t('reportDetail.history.edits.answers')}
      disabledReason={disabledReason}
    >
      <EditHeading title={title} message={t('reports.answers.message')} />
      <FormProvider {...form}>
        {templateFields.map((field, index) => (
          <AnswerField key={field.key} field={field} index={index} />
        ))}
      </FormProvider>
    </EditFormScreen>
  );
}
