import type { DateTimePickerProps } from './DateTimePickerProps';

type DateRange = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

export function clampDate(value: Date, { minimumDate, maximumDate }: DateRange): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}
