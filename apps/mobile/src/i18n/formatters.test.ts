import { MEBIBYTE } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { ENGLISH_LOCALE, SPANISH_LOCALE } from '../../../../test/support/locales';
import { createI18n } from './createI18n';
import { createFormatters, formatDuration, joinDetails } from './formatters';

const CURRENT_TIME_MS = new Date('2027-01-08T10:00').getTime();

const formatters = createFormatters(createI18n(ENGLISH_LOCALE).t, ENGLISH_LOCALE, CURRENT_TIME_MS);

describe('formatDateTime', () => {
  it.each([
    ['2027-01-08T09:12', 'Today, 09:12'],
    ['2027-01-07T23:59', 'Yesterday, 23:59'],
    ['2027-01-09T00:00', 'Tomorrow, 00:00'],
    ['2027-01-04T14:05', '4 Jan, 14:05'],
    ['2026-01-08T14:05', '8 Jan 2026, 14:05'],
  ])('formats local time %s as "%s"', (localTime, expectedText) => {
    expect(formatters.formatDateTime(new Date(localTime).toISOString())).toBe(expectedText);
  });

  it('uses lower case for a relative day inside a sentence', () => {
    const text = formatters.formatDateTime(new Date('2027-01-07T16:20'), { isInline: true });

    expect(text).toBe('yesterday, 16:20');
  });
});

describe('formatDate', () => {
  it('formats a calendar date', () => {
    expect(formatters.formatDate('2027-03-15')).toBe('15 Mar');
  });
});

describe('formatTimeOrDate', () => {
  it.each([
    ['2027-01-08T09:12', '09:12'],
    ['2027-01-07T09:12', 'Yesterday'],
    ['2027-01-04T09:12', '4 Jan'],
  ])('formats local time %s as "%s"', (localTime, expectedText) => {
    expect(formatters.formatTimeOrDate(new Date(localTime))).toBe(expectedText);
  });
});

describe('formatSize', () => {
  it.each([
    [0, '0 MB'],
    [20_000, '0.1 MB'],
    [3_770_000, '3.6 MB'],
    [100 * MEBIBYTE, '100 MB'],
    [100 * MEBIBYTE + 1, '100.1 MB'],
  ])('formats %i bytes as "%s"', (sizeBytes, expectedText) => {
    expect(formatters.formatSize(sizeBytes)).toBe(expectedText);
  });
});

describe('in Spanish', () => {
  const { formatDate, formatSize } = createFormatters(
    createI18n(SPANISH_LOCALE).t,
    SPANISH_LOCALE,
    CURRENT_TIME_MS,
  );

  it.each([
    ['2027-01-09', 'mañana'],
    ['2027-01-15', 'el 15 ene'],
  ])('formats %s as "%s" inside a sentence', (date, expectedText) => {
    expect(formatDate(date, { isInline: true })).toBe(expectedText);
  });

  it("formats a size with the region's decimal separator", () => {
    expect(formatSize(3_770_000)).toBe('3,6 MB');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [18_200, '0:18'],
    [59_700, '1:00'],
    [90_000, '1:30'],
  ])('formats %i ms as "%s"', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});

describe('joinDetails', () => {
  it('skips absent parts', () => {
    expect(joinDetails(['Incident', undefined, '', false, 'Depot'])).toBe('Incident · Depot');
  });

  it('keeps a date and a time on one line each', () => {
    expect(joinDetails(['30 Dec 2026, 9:50 PM'])).toBe('30\u00a0Dec\u00a02026, 9:50\u00a0PM');
  });
});
