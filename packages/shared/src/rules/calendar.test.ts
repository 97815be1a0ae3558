import { afterEach, describe, expect, it, vi } from 'vitest';
import { getDateInTimeZone, getLocalDate } from './calendar';

describe('getLocalDate', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['Pacific/Pago_Pago', '2027-03-15T10:30:00Z', '2027-03-14'],
    ['Pacific/Kiritimati', '2027-03-15T10:30:00Z', '2027-03-16'],
    ['Europe/London', '2027-03-27T23:30:00Z', '2027-03-27'],
    ['Europe/London', '2027-03-28T23:30:00Z', '2027-03-29'],
  ])('in %s at %s returns %s', (timeZone, timestamp, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect(getLocalDate(Date.parse(timestamp))).toBe(expectedDate);
  });
});

describe('getDateInTimeZone', () => {
  it.each([
    ['Pacific/Kiritimati', '2026-03-14T10:00:00Z', '2026-03-15'],
    ['Pacific/Pago_Pago', '2026-03-16T10:59:59Z', '2026-03-15'],
    // The 23-hour day on which daylight saving starts.
    ['Europe/London', '2026-03-28T23:59:59Z', '2026-03-28'],
    ['Europe/London', '2026-03-29T22:59:59Z', '2026-03-29'],
    ['Europe/London', '2026-03-29T23:00:00Z', '2026-03-30'],
    // The 25-hour day on which it ends.
    ['Europe/London', '2026-10-24T23:00:00Z', '2026-10-25'],
    ['Europe/London', '2026-10-25T23:59:59Z', '2026-10-25'],
  ])('in %s, dates %s as %s', (timeZone, timestamp, expectedDate) => {
    expect(getDateInTimeZone(timestamp, timeZone)).toBe(expectedDate);
  });
});
