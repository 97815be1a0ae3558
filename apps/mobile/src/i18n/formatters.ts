import { MEBIBYTE } from '@toeboard/shared';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Locale } from './locale';
import {
  formatDayAndMonth,
  formatFullDate,
  formatNumber,
  formatTime,
  type DateValue,
} from './localeFormats';

interface DateOptions {
  /** Gives "today" instead of "Today", for the middle of a sentence. */
  isInline?: boolean;
}

/** The examples are for English in the United Kingdom. */
export interface Formatters {
  /** "Today", "7 Jan", or "7 Jan 2025" in another year. */
  formatDate: (value: DateValue, options?: DateOptions) => string;
  /** As `formatDate`, but never the name of a day. */
  formatCalendarDate: (value: DateValue) => string;
  /** "Tomorrow, 9 Jan" for a day that has a name, and otherwise as `formatDate`. */
  formatDayAndDate: (value: DateValue) => string;
  /** "Today, 09:12" or "7 Jan, 14:05". */
  formatDateTime: (value: DateValue, options?: DateOptions) => string;
  /** "09:12" today, and otherwise as `formatDate`. */
  formatTimeOrDate: (value: DateValue) => string;
  /** "1,234.5". */
  formatNumber: (value: number) => string;
  /** "3.6 MB". */
  formatSize: (sizeBytes: number) => string;
}

const RELATIVE_DAYS = [
  { offset: -1, name: 'yesterday' },
  { offset: 0, name: 'today' },
  { offset: 1, name: 'tomorrow' },
] as const;

/** "0:18". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Rounds up to a tenth, so that a file over a limit never reads as equal to it. */
export function convertToMegabytes(sizeBytes: number): number {
  return Math.ceil((sizeBytes * 10) / MEBIBYTE) / 10;
}

/** The spaces inside "30 Dec 2026", "9:50 PM" and "2 photos". */
const UNBREAKABLE_SPACE = /(?<=\d) | (?=\d{4})/g;

/** "Near miss · North Yard · 09:12". Absent parts are skipped. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ').replace(UNBREAKABLE_SPACE, '\u00a0');
}

export function createFormatters(t: TFunction, locale: Locale, currentTimeMs: number): Formatters {
  const now = dayjs(currentTimeMs);

  function formatCalendarDate(value: DateValue): string {
    return now.isSame(value, 'year')
      ? formatDayAndMonth(value, locale)
      : formatFullDate(value, locale);
  }

  function formatDate(value: DateValue, { isInline }: DateOptions = {}): string {
    const day = RELATIVE_DAYS.find(({ offset }) => now.add(offset, 'day').isSame(value, 'day'));
    if (day) return t(`common.${isInline ? 'inlineDay' : 'day'}.${day.name}`);
    const date = formatCalendarDate(value);
    return isInline ? t('common.inlineDate', { date }) : date;
  }

  function formatDayAndDate(value: DateValue): string {
    const day = formatDate(value);
    const date = formatCalendarDate(value);
    return day === date ? date : t('common.dayAndDate', { day, date });
  }

  return {
    formatDate,
    formatCalendarDate,
    formatDayAndDate,
    formatDateTime: (value, options) =>
      t('common.dateTime', { date: formatDate(value, options), time: formatTime(value, locale) }),
    formatTimeOrDate: (value) =>
      now.isSame(value, 'day') ? formatTime(value, locale) : formatDate(value),
    formatNumber: (value) => formatNumber(value, locale),
    formatSize: (sizeBytes) => t('common.megabytes', { value: convertToMegabytes(sizeBytes) }),
  };
}
