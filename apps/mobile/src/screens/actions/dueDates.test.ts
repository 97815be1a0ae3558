import { getLocalDate } from '@toeboard/shared';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildAction, buildRuleContext } from '../../../../../test/support/builders';
import { ENGLISH_LOCALE } from '../../../../../test/support/locales';
import { startSignedInApp } from '../../../../../test/support/runtime';
import { findServerAction, raiseAction } from '../../../../../test/support/runtime/actionFlows';
import { createI18n } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import { countOverdueDays } from './countOverdueDays';

const { t } = createI18n(ENGLISH_LOCALE);

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['UTC-11', 'Pacific/Pago_Pago', 2027, -11],
  ['UTC', 'Europe/London', 2027, 0],
  ['UTC+5:45', 'Asia/Kathmandu', 2027, 5.75],
  ['UTC+14', 'Pacific/Kiritimati', 2027, 14],
  ['a zone where daylight saving started the day before', 'America/New_York', 2027, -4],
  ['a zone where daylight saving skipped midnight the day before', 'America/Havana', 2027, -4],
  ['a zone where daylight saving skips midnight that day', 'America/Havana', 1987, -4],
])('a due date of 15 March in %s', (_description, timeZone, year, offsetHours) => {
  const dueDate = `${year}-03-15`;

  function getLocalTimeMs(day, hour, minute) {
    return Date.UTC(year, 2, day, hour, minute - offsetHours * 60);
  }

  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it.each([1, 23])('is stored as 15 March when the picker returns %i:30 that day', async (hour) => {
    const app = await startSignedInApp();
    const actionId = await raiseAction(app, {
      due_date: getLocalDate(getLocalTimeMs(15, hour, 30)),
    });
    expect(findServerAction(app, actionId).due_date).toBe(dueDate);
  });

  it.each([
    [1, '15 Mar'],
    [14, 'Tomorrow, 15 Mar'],
    [15, 'Today, 15 Mar'],
    [16, 'Yesterday, 15 Mar'],
  ])('is shown on %i March as "%s"', (day, expectedText) => {
    const { formatDayAndDate } = createFormatters(t, ENGLISH_LOCALE, getLocalTimeMs(day, 23, 30));
    expect(formatDayAndDate(dueDate)).toBe(expectedText);
  });

  it.each([
    [15, 0],
    [16, 1],
    [17, 2],
  ])('is on %i March overdue by %i days', (day, expectedCount) => {
    const action = buildAction(buildRuleContext(), { due_date: dueDate });
    expect(countOverdueDays(action, `${year}-03-${day}`)).toBe(expectedCount);
  });
});
