import type { Inspection } from '@toeboard/shared';
import type { SummaryField } from '../../../components';
import { getUserName, type LabelContext } from '../../../i18n/labelContext';

export function listInspectionSummaryFields(
  context: LabelContext,
  { assignee_id, scheduled_for, completed_at }: Inspection,
): SummaryField[] {
  const { t, formatDayAndDate, formatDateTime } = context;
  const assigneeName = getUserName(context, assignee_id);
  if (completed_at !== null) {
    return [
      { label: t('inspections.detail.completedBy'), value: assigneeName },
      { label: t('inspections.detail.completedAt'), value: formatDateTime(completed_at) },
    ];
  }
  const assignee = { label: t('inspections.form.assignee'), value: assigneeName };
  if (scheduled_for === null) return [assignee];
  return [
    assignee,
    { label: t('inspections.form.dueDate'), value: formatDayAndDate(scheduled_for) },
  ];
}
