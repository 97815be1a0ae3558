import { getDateInTimeZone } from '@toeboard/shared';
import { useAppSelector, useCurrentTime } from '../../hooks';
import { selectConfig } from '../../store';

/** The date in the tenant's time zone, in which the server evaluates a period. */
export function useTenantToday(): string {
  const timeZone = useAppSelector((state) => selectConfig(state)?.tenant.time_zone ?? 'UTC');
  return getDateInTimeZone(new Date(useCurrentTime()).toISOString(), timeZone);
}
