import { addDays } from '@toeboard/shared';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

const PLANNING_PERIOD_DAYS = 14;

export type Recurrence =
  | { frequency: 'daily' }
  | { frequency: 'weekly'; weekdays: (typeof WEEKDAYS)[number][] }
  | { frequency: 'monthly'; day_of_month: number };

export function isOccurrenceDate(recurrence: Recurrence, date: string): boolean {
  // A date without a time parses as midnight UTC, so the process's time zone has no effect.
  const midnight = new Date(date);
  switch (recurrence.frequency) {
    case 'daily':
      return true;
    case 'weekly':
      return recurrence.weekdays.some((weekday) => weekday === WEEKDAYS[midnight.getUTCDay()]);
    case 'monthly': {
      const isLastDayOfMonth = addDays(date, 1).endsWith('-01');
      return isLastDayOfMonth
        ? recurrence.day_of_month >= midnight.getUTCDate()
        : recurrence.day_of_month === midnight.getUTCDate();
    }
  }
}

/** The dates of `recurrence` from `today` to 14 days later, both included. */
export function listUpcomingDates(recurrence: Recurrence, today: string): string[] {
  const dates = Array.from({ length: PLANNING_PERIOD_DAYS + 1 }, (_, index) =>
    addDays(today, index),
  );
  return dates.filter((date) => isOccurrenceDate(recurrence, date));
}
