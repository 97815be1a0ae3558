import type { FieldChange, Inspection } from '@toeboard/shared';
import { getUserName, type LabelContext } from '../../../i18n/labelContext';
import type { EventDescription, FieldDescription, HistorySource } from '../../history';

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
