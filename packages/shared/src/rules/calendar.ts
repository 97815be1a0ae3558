import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date at `timeMs` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format(DATE_FORMAT);
}

/** Moves a `YYYY-MM-DD` date by whole calendar days. `dayCount` can be negative. */
export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The Monday of the week that holds `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (dayjs(date).day() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Creating a formatter costs far more than using one, and an export formats a date for each row. */
const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The calendar date at `timestamp` in an IANA time zone, as `YYYY-MM-DD`. */
export function getDateInTimeZone(timestamp: string, timeZone: string): string {
  const format =
    dateFormatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormatByTimeZone.set(timeZone, format);
  const parts = format.formatToParts(new Date(timestamp));
  return ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join('-');
}
