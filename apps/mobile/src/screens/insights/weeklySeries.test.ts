import { expect, it } from 'vitest';
import { getRecentWeeks } from '../filters/periods';
import { buildWeeklySeries } from './weeklySeries';

const TODAY = '2027-01-08';
const WEEKS = [{ week_start: '2026-12-21', counts: { incident: 1, near_miss: 4, observation: 0 } }];

it('fills the weeks without a report with zero', () => {
  const { series } = buildWeeklySeries(WEEKS, getRecentWeeks(TODAY, 4), TODAY);

  expect(series).toContainEqual({ type: 'near_miss', counts: [0, 4, 0, 0] });
});

it.each([
  [{}, ['2026-12-21', '2026-12-28', '2027-01-04']],
  [{ start_date: '2026-12-20', end_date: '2026-12-21' }, ['2026-12-14', '2026-12-21']],
  [{ start_date: '2027-03-01' }, ['2027-01-04']],
])('charts the period %j as the weeks %j', (period, expectedWeekStarts) => {
  expect(buildWeeklySeries(WEEKS, period, TODAY).weekStarts).toEqual(expectedWeekStarts);
});

it('charts at most two years', () => {
  expect(buildWeeklySeries(WEEKS, { start_date: '1970-01-01' }, TODAY).weekStarts).toHaveLength(
    104,
  );
});
