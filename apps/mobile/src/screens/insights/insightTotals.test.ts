import { expect, it } from 'vitest';
import { calculateOnTimePercentage } from './insightTotals';

it.each([
  [2, 1, 1, 50],
  [999, 1, 0, 99],
  [0, 0, 0, null],
])(
  'rates %i on time, %i late and %i overdue as %s',
  (on_time_count, late_count, overdue_count, expectedPercentage) => {
    const counts = { completed_count: 1000, on_time_count, late_count, overdue_count };

    expect(calculateOnTimePercentage({ ...counts, failed_items: [] })).toBe(expectedPercentage);
  },
);
