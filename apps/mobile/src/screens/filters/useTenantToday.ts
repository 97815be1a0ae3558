import { getDateInTimeZone } from '@toeboard/shared';
import { useAppSelector, useCurrentTime } from '../../hooks';
import { getTenantTimeZone } from '../../i18n/getTenantTimeZone';
import { selectConfig } from '../../store';

/** The date in the tenant's time zone, in which the server evaluates a period. */
export function useTenantToday(): string {
  const timeZone = getTenantTimeZone(useAppSelector(selectConfig));
  return getDateInTimeZone(new Date(useCurrentTime()).toISOString(), timeZone);
}
