import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { PreferenceStore } from '../preferences/createPreferenceStore';
import type { Reminder } from '../reminders/reminder';
import type { NotificationText, ReminderContext, ReminderTranslator } from '../store/dependencies';
import { createI18n } from './createI18n';
import { createTerms } from './terms';

type AssignmentTerm = 'action' | 'inspection';

const getI18n = weakMapMemoize(createI18n);

function getCountedTerm(t: TFunction, key: AssignmentTerm, count: number): string {
  return createTerms(t).getInlineTerm(count === 1 ? key : `${key}s`);
}

function describeDueWork(
  t: TFunction,
  key: AssignmentTerm,
  count: number,
  overdueCount: number,
): NotificationText {
  const term = getCountedTerm(t, key, count);
  const dueCount = count - overdueCount;
  if (dueCount > 0 && overdueCount > 0) {
    return {
      title: t('reminders.notification.dueAndOverdue', { count, term }),
      body: t('reminders.notification.dueAndOverdueDetail', { dueCount, overdueCount }),
    };
  }
  return {
    title: t(`reminders.notification.${dueCount > 0 ? 'dueToday' : 'overdue'}`, { count, term }),
    body: t('reminders.notification.open', { count }),
  };
}

function describeAssignments(t: TFunction, key: AssignmentTerm, count: number): NotificationText {
  return {
    title: t('reminders.notification.assigned', { count, term: getCountedTerm(t, key, count) }),
    body: t('reminders.notification.open', { count }),
  };
}

export function createReminderTranslator(preferences: PreferenceStore): ReminderTranslator {
  function describeReminder(
    { subject, recordCount: count = 0, overdueCount = 0 }: Reminder,
    { terminology, endReason }: ReminderContext,
  ): NotificationText {
    const { t } = getI18n(preferences.getLocale(), terminology);
    switch (subject.kind) {
      case 'due_actions':
        return describeDueWork(t, 'action', count, overdueCount);
      case 'due_inspections':
        return describeDueWork(t, 'inspection', count, overdueCount);
      case 'new_actions':
        return describeAssignments(t, 'action', count);
      case 'new_inspections':
        return describeAssignments(t, 'inspection', count);
      case 'new_approvals':
        return {
          title: t('reminders.notification.approvals', { count }),
          body: t('reminders.notification.approvalsDetail'),
        };
      case 'unsent_work':
        return {
          title: t('reminders.notification.unsent'),
          body: t(`reminders.notification.unsentDetail.${endReason ?? 'waiting'}`),
        };
    }
  }

  return {
    describeReminder,
    getChannelName: () => getI18n(preferences.getLocale()).t('reminders.title'),
    subscribe: preferences.subscribe,
  };
}
