import type { CorrectiveAction, FieldChange, StatusEvent } from '@toeboard/shared';
import { getSiteName, getUserName, type LabelContext } from '../../../i18n/labelContext';
import type { EventDescription, FieldDescription, HistorySource } from '../../history';
import { findCurrentCompletion } from './actionCompletion';

/** Omits the note that the Work done card shows directly above. */
function listEvents(action: CorrectiveAction): StatusEvent[] {
  const completion = findCurrentCompletion(action);
  return action.status_events.map((event) =>
    event === completion ? { ...event, reason: null } : event,
  );
}

export function describeActionHistory(
  context: LabelContext,
  action: CorrectiveAction,
): HistorySource {
  const { t, getTerm, formatDate } = context;

  const eventDescriptions: Record<string, EventDescription> = {
    raise: { title: t('actions.history.raise') },
    complete: { title: t('actions.history.complete') },
    reopen: {
      title: t('actions.history.reopen'),
      appearance: { icon: 'arrow-undo-circle', tone: 'warning' },
    },
    close: {
      title: t('actions.history.close'),
      appearance: { icon: 'remove-circle', tone: 'neutral' },
    },
  };
  const fieldDescriptions: Record<string, FieldDescription> = {
    title: { label: t('reports.form.title') },
    description: { label: t('reports.form.description') },
    owner_id: {
      label: t('actions.form.owner'),
      formatValue: (id) => getUserName(context, String(id)),
    },
    due_date: { label: t('actions.form.dueDate'), formatValue: (date) => formatDate(String(date)) },
    site_id: {
      label: getTerm('site'),
      formatValue: (id) => getSiteName(context, String(id)),
    },
  };

  function describeEvent({ transition, from_status }: StatusEvent): EventDescription | undefined {
    const isVerification = transition === 'close' && from_status === 'done_pending_verification';
    return isVerification ? { title: t('actions.history.verify') } : eventDescriptions[transition];
  }

  function getEditTitle(changes: FieldChange[]): string | undefined {
    if (changes.some(({ field }) => field === 'owner_id')) return t('actions.history.reassigned');
    if (changes.every(({ field }) => field === 'due_date')) return t('actions.history.rescheduled');
    return undefined;
  }

  return {
    record: { ...action, status_events: listEvents(action) },
    describeEvent,
    describeField: (field) => fieldDescriptions[field],
    getEditTitle,
  };
}
