import type { Report } from '@toeboard/shared';
import dayjs from 'dayjs';

/** Calendar days in the device's time zone. A `date` after `currentTimeMs` counts as 0. */
export function countDaysSince(date: string, currentTimeMs: number): number {
  return Math.max(dayjs(currentTimeMs).diff(dayjs(date).startOf('day'), 'day'), 0);
}

/** The time at which the report reached its current approval step. */
export function getStepStartTime({ status_events, received_at }: Report): string {
  return status_events.at(-1)?.received_at ?? received_at;
}
