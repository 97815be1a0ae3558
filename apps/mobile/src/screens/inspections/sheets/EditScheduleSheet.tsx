import type { Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useQueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { enqueueUpdate, type ScheduleFields } from '../../../store';
import { AssigneeField, ScheduledDateField } from './scheduleFields';
import { ScheduleFormSheet } from './ScheduleFormSheet';

const FIELD_BY_OPERATION = {
  reassign: { name: 'assignee_id', Field: AssigneeField },
  reschedule: { name: 'scheduled_for', Field: ScheduledDateField },
} as const;

export type EditOperation = keyof typeof FIELD_BY_OPERATION;

interface EditScheduleSheetProps {
  inspection: Inspection;
  operation: EditOperation;
  onClose: () => void;
}

/** Queues one field only, so that a colleague's concurrent edit of the other survives. */
export function EditScheduleSheet({
  inspection,
  operation,
  onClose,
}: EditScheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { runCommand, isRunning, failureMessage } = useQueueCommand();
  const { id, assignee_id, scheduled_for } = inspection;
  const { control, handleSubmit } = useForm<ScheduleFields>({
    defaultValues: { assignee_id, scheduled_for: scheduled_for ?? undefined },
  });
  const { name, Field } = FIELD_BY_OPERATION[operation];

  const saveChange = handleSubmit(async ({ [name]: value }) => {
    if (value === inspection[name]) return onClose();
    const command = enqueueUpdate({ table: 'inspections', id, fields: { [name]: value } });
    const successTitle = t(`inspections.${operation}.done`, { inspection: getTerm('inspection') });
    if (await runCommand(command, successTitle)) onClose();
  });

  return (
    <ScheduleFormSheet
      title={t(`inspections.${operation}.label`)}
      onClose={onClose}
      isSaving={isRunning}
      failureMessage={failureMessage}
      onSave={() => void saveChange()}
    >
      <Field control={control} />
    </ScheduleFormSheet>
  );
}
