import { formatNumberInput } from '@toeboard/shared';
import dayjs from 'dayjs';
import type { Locale } from './locale';

/** An ISO 8601 timestamp, epoch milliseconds, or a `YYYY-MM-DD` date in the device's time zone. */
export type DateValue = string | number | Date;

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** On Hermes, creating a format costs far more than using one. */
const dateTimeFormatCache = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  { languageTag }: Locale,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([languageTag, options]);
  const format =
    dateTimeFormatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory' });
  dateTimeFormatCache.set(cacheKey, format);
  return format;
}

/** Formats the local fields as UTC, because a cached format misses a change of time zone. */
function formatLocalFields(
  value: DateValue,
  locale: Locale,
  options: Intl.DateTimeFormatOptions,
): string {
  const local = dayjs(value);
  return getDateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format(
    Date.UTC(local.year(), local.month(), local.date(), local.hour(), local.minute()),
  );
}

function getTimeOptions({ uses24HourClock }: Locale): Intl.DateTimeFormatOptions {
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** "7 Jan", "Jan 7" or "7 ene". */
export function formatDayAndMonth(value: DateValue, locale: Locale): string {
  return formatLocalFields(value, locale, { day: 'numeric', month: 'short' });
}

/** "7 Jan 2027", "Jan 7, 2027" or "7 ene 2027". */
export function formatFullDate(value: DateValue, locale: Locale): string {
  return formatLocalFields(value, locale, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "14:05" or "2:05 PM" with a no-break space, in the device's time zone. */
export function formatTime(value: DateValue, locale: Locale): string {
  return formatLocalFields(value, locale, getTimeOptions(locale)).replaceAll(' ', '\u00a0');
}

export function formatTimeInZone(instant: Date, locale: Locale, timeZone: string): string {
  return getDateTimeFormat(locale, { ...getTimeOptions(locale), timeZone }).format(instant);
}

/**
 * "1,234.5" or "1.234,5". `Intl.NumberFormat` would take the separators from the language whenever
 * it has no data for `languageTag`, and they would then differ from the keypad's.
 */
export function formatNumber(value: number, locale: Locale): string {
  return formatNumberInput(value, locale.decimalSeparator).replace(/\d+/, (integerDigits) =>
    integerDigits.replace(THOUSANDS_BOUNDARY, locale.groupingSeparator),
  );
}
