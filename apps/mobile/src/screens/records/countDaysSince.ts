import dayjs from 'dayjs';

/** Calendar days in the device's time zone. A `date` after `today` counts as 0. */
export function countDaysSince(date: string, today: string): number {
  return Math.max(dayjs(today).endOf('day').diff(dayjs(date).startOf('day'), 'day'), 0);
}
