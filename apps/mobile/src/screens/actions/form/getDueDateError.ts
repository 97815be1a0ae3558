import type { TFunction } from 'i18next';

/** `savedDate` is the due date of the action being edited, which stays valid after it has passed. */
export function getDueDateError(
  t: TFunction,
  dueDate: string | null,
  today: string,
  savedDate?: string,
): string | undefined {
  if (dueDate === null) return t('actions.errors.dueDateRequired');
  return dueDate < today && dueDate !== savedDate ? t('actions.errors.dueDatePast') : undefined;
}
