import type { FieldChange, Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';
import { useUserNames } from '../../actions/useUserNames';
import { HistoryCard, type EventDescription, type FieldDescription } from '../../history';

export function InspectionHistoryCard({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getUserName = useUserNames();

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
      formatValue: (userId) => getUserName(String(userId)),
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

  return (
    <HistoryCard
      record={inspection}
      describeEvent={({ transition }) => eventDescriptions[transition]}
      describeField={(field) => fieldDescriptions[field]}
      getEditTitle={getEditTitle}
    />
  );
}
