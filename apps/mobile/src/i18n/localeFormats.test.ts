import { describe, expect, it } from 'vitest';
import { ENGLISH_LOCALE, SPANISH_LOCALE } from '../../../../test/support/locales';
import { formatFullDate, formatNumber, formatTime, formatTimeInZone } from './localeFormats';

describe('formatFullDate', () => {
  it.each([
    ['en-GB', '7 Jan 2027'],
    ['en-US', 'Jan 7, 2027'],
    ['es-MX', '7 ene 2027'],
    // Thailand's default calendar is Buddhist.
    ['es-TH', '7 ene 2027'],
  ])('formats a date in %s as "%s"', (languageTag, expectedText) => {
    expect(formatFullDate('2027-01-07', { ...ENGLISH_LOCALE, languageTag })).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', 'en-US', true, /^00:05$/],
    ['00:05', 'en-GB', false, /^12:05\sam$/],
    ['14:05', 'en-US', false, /^2:05\sPM$/],
    ['14:05', 'es-MX', false, /^2:05\sp\.\s?m\.$/],
  ])(
    'formats %s in %s when uses24HourClock is %s',
    (time, languageTag, uses24HourClock, expectedPattern) => {
      const locale = { ...ENGLISH_LOCALE, languageTag, uses24HourClock };

      expect(formatTime(`2027-01-07T${time}`, locale)).toMatch(expectedPattern);
    },
  );
});

describe('formatTimeInZone', () => {
  it('converts the instant to the time zone', () => {
    const instant = new Date('2027-01-07T14:05Z');

    expect(formatTimeInZone(instant, SPANISH_LOCALE, 'America/Lima')).toBe('09:05');
  });
});

describe('formatNumber', () => {
  it.each([
    [999, '999'],
    [-1234.5678, '-1.234,5678'],
    [1_000_000, '1.000.000'],
    [0.12345, '0,12345'],
  ])('formats %d as "%s" in a decimal-comma region', (value, expectedText) => {
    expect(formatNumber(value, SPANISH_LOCALE)).toBe(expectedText);
  });
});
