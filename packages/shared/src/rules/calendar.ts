import dayjs from 'dayjs';

/** Moves a `YYYY-MM-DD` date by whole calendar days. `dayCount` can be negative. */
export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}
