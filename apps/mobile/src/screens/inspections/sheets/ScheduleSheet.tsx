import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { scheduleInspection } from '../../../store';
import { AssigneeField, ChecklistAndSiteFields, ScheduledDateField } from './scheduleFields';
import { ScheduleFormSheet } from './ScheduleFormSheet';
import { useNewInspectionForm } from './useNewInspectionForm';

interface ScheduleSheetProps {
  onScheduled: (assigneeId: string) => void;
  onClose: () => void;
}

export function ScheduleSheet({ onScheduled, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const { runCommand, isRunning, failureMessage } = useQueueCommand();
  const { control, handleSubmit } = useNewInspectionForm();

  const saveSchedule = handleSubmit(async (fields) => {
    const successTitle = t('inspections.form.scheduled', { inspection: getTerm('inspection') });
    if (await runCommand(scheduleInspection(fields), successTitle)) onScheduled(fields.assignee_id);
  });

  return (
    <ScheduleFormSheet
      title={t('inspections.form.scheduleTitle', { inspection: getInlineTerm('inspection') })}
      onClose={onClose}
      isSaving={isRunning}
      failureMessage={failureMessage}
      onSave={() => void saveSchedule()}
    >
      <ChecklistAndSiteFields control={control} />
      <AssigneeField control={control} />
      <ScheduledDateField control={control} />
    </ScheduleFormSheet>
  );
}
