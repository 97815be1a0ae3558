import { afterEach, expect, it, vi } from 'vitest';
import { listUpcomingDates } from './recurrence';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['Europe/London', '2026-03-22', '2026-04-05'],
  ['America/New_York', '2026-10-25', '2026-11-08'],
  ['America/Santiago', '2026-09-01', '2026-09-15'],
])(
  'lists each day once across a daylight-saving change with TZ=%s',
  (timeZone, today, lastDate) => {
    vi.stubEnv('TZ', timeZone);

    const dates = listUpcomingDates({ frequency: 'daily' }, today);

    expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual([today, lastDate, 15]);
  },
);

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'lists the chosen weekdays with TZ=%s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    const dates = listUpcomingDates(
      { frequency: 'weekly', weekdays: ['wed', 'sun'] },
      '2026-03-02',
    );

    expect(dates).toEqual(['2026-03-04', '2026-03-08', '2026-03-11', '2026-03-15']);
  },
);

it.each([
  [1, '2026-12-25', ['2027-01-01']],
  [15, '2026-02-20', []],
  [28, '2028-02-20', ['2028-02-28']],
  [29, '2026-02-20', ['2026-02-28']],
  [30, '2028-02-20', ['2028-02-29']],
  [30, '2026-03-20', ['2026-03-30']],
  [31, '2026-03-20', ['2026-03-31']],
  [31, '2026-04-20', ['2026-04-30']],
])('lists day %i of the month, from %s, as %j', (day_of_month, today, expectedDates) => {
  expect(listUpcomingDates({ frequency: 'monthly', day_of_month }, today)).toEqual(expectedDates);
});
