import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, getDateInTimeZone, getRecordDate, type Period } from '@toeboard/shared';
import { isDateInPeriod } from '../filters/periods';
import type { RecordRow } from './recordRows';

const getRecordDateMemoized = weakMapMemoize(getRecordDate);

function getRowDate(row: RecordRow, timeZone: string): string {
  return row.type === 'draft'
    ? getDateInTimeZone(row.time, timeZone)
    : getRecordDateMemoized(row.tableRecord, timeZone);
}

/**
 * Hermes converts a time to `timeZone` slowly. No zone is more than a day from UTC, so only the rows
 * within a day of either end of `period` are converted.
 */
export function createPeriodMatcher(period: Period, timeZone: string): (row: RecordRow) => boolean {
  const boundaryDates = [period.start_date, period.end_date].flatMap((date) =>
    date ? [addDays(date, -1), date, addDays(date, 1)] : [],
  );
  return (row) => {
    const utcDate = row.time.slice(0, 10);
    const date = boundaryDates.includes(utcDate) ? getRowDate(row, timeZone) : utcDate;
    return isDateInPeriod(date, period);
  };
}
