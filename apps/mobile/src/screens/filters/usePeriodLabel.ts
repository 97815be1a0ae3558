import type { Period } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import { isSamePeriod, listPeriodPresets } from './periods';
import { useTenantToday } from './useTenantToday';

/** Returns a function that gives "Last 12 weeks", "All time" or "3 Nov to 7 Jan". */
export function usePeriodLabel(): (period: Period) => string {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const presets = listPeriodPresets(useTenantToday());
  return function getPeriodLabel(period) {
    const count = presets.find((preset) => isSamePeriod(preset.period, period))?.weekCount;
    if (count) return t('filters.period.lastWeeks', { count });
    const start = period.start_date && formatCalendarDate(period.start_date);
    const end = period.end_date && formatCalendarDate(period.end_date);
    if (start && end) return t('filters.period.between', { start, end });
    if (start) return t('filters.period.since', { start });
    return end ? t('filters.period.until', { end }) : t('filters.period.allTime');
  };
}
