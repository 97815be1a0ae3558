import { describe, expect, it } from 'vitest';
import { buildAction, buildRuleContext } from '../../../../test/support/builders';
import { isActionOverdue } from './overdue';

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
