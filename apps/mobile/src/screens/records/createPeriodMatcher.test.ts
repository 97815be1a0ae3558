import { expect, it } from 'vitest';
import { createPeriodMatcher } from './createPeriodMatcher';

const PERIOD = { start_date: '2027-03-10', end_date: '2027-03-20' };

it.each([
  ['2027-03-09T10:00:00.000Z', 'Pacific/Kiritimati', true],
  ['2027-03-20T10:00:00.000Z', 'Pacific/Kiritimati', false],
  ['2027-03-10T10:59:00.000Z', 'Pacific/Pago_Pago', false],
  ['2027-03-21T10:59:00.000Z', 'Pacific/Pago_Pago', true],
  ['2027-03-15T12:00:00.000Z', 'Europe/London', true],
  ['2027-03-25T12:00:00.000Z', 'Europe/London', false],
])('matching a report of %s in %s to 10-20 March gives %s', (time, timeZone, isMatch) => {
  const tableRecord = { table: 'reports', record: { occurred_at: time } };

  const isInPeriod = createPeriodMatcher(PERIOD, timeZone);

  expect(isInPeriod({ type: 'reports', tableRecord, time })).toBe(isMatch);
});
