import type { FieldChange, Inspection } from '@toeboard/shared';
import type { Fact } from '../../../components';
import { getUserName, type LabelContext } from '../../../i18n/labelContext';
import type { EventDescription, FieldDescription, HistorySource } from '../../history';

export function listInspectionFacts(
  context: LabelContext,
  { assignee_id, scheduled_for, completed_at }: Inspection,
): Fact[] {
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

export function describeInspectionHistory(
  context: LabelContext,
  inspection: Inspection,
): HistorySource {
  const { t, formatDate } = context;
  const eventDescriptions: Record<string, EventDescription> = {
    schedule: { title: t('inspections.history.schedule') },
    start: { title: t('inspections.history.start') },
    complete: { title: t('inspections.history.complete') },
    cancel: {
      title: t('inspections.history.cancel'),
      appearance: { icon: 'close-circle', tone: 'neutral' },
    },
  };
  const fieldDescriptions: Record<string, FieldDescription> = {
    assignee_id: {
      label: t('inspections.form.assignee'),
      formatValue: (userId) => getUserName(context, String(userId)),
    },
    scheduled_for: {
      label: t('inspections.form.dueDate'),
      formatValue: (date) => formatDate(String(date)),
    },
  };

  function getEditTitle(changes: FieldChange[]): string {
    const isReassignment = changes.some(({ field }) => field === 'assignee_id');
    return t(`inspections.history.${isReassignment ? 'reassigned' : 'rescheduled'}`);
  }

  return {
    record: inspection,
    describeEvent: ({ transition }) => eventDescriptions[transition],
    describeField: (field) => fieldDescriptions[field],
    getEditTitle,
  };
}
