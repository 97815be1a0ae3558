import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildAction, buildRuleContext } from '../../../../test/support/builders';
import { getLocalDate, isActionOverdue } from './overdue';

describe('getLocalDate', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['Pacific/Pago_Pago', '2027-03-15T10:30:00Z', '2027-03-14'],
    ['Pacific/Kiritimati', '2027-03-15T10:30:00Z', '2027-03-16'],
    ['Europe/London', '2027-03-27T23:30:00Z', '2027-03-27'],
    ['Europe/London', '2027-03-28T23:30:00Z', '2027-03-29'],
  ])('in %s at %s returns %s', (timeZone, timestamp, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect(getLocalDate(Date.parse(timestamp))).toBe(expectedDate);
  });
});

describe('isActionOverdue', () => {
  it.each([
    ['open', '2027-03-15', false],
    ['open', '2027-03-14', true],
    ['reopened', '2026-12-31', true],
    ['done_pending_verification', '2027-03-14', true],
    ['closed', '2027-03-14', false],
  ] as const)(
    'on 15 March, for status %s and due date %s returns %s',
    (status, dueDate, isOverdue) => {
      const action = buildAction(buildRuleContext(), { status, due_date: dueDate });

      expect(isActionOverdue(action, '2027-03-15')).toBe(isOverdue);
    },
  );
});
