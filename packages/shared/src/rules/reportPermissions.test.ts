import { describe, expect, it } from 'vitest';
import { buildReport, buildRuleContext } from '../../../../test/support/builders';
import { reportStatusSchema } from '../schemas';
import { canEditReport, isAwaitingApprovalBy, type ReportEdit } from './reportPermissions';

const context = buildRuleContext('worker');
const UNTIL_CLOSED = ['submitted', 'in_review', 'approved', 'rejected'];

describe.each<[ReportEdit, string[], string[]]>([
  ['content', ['rejected'], []],
  ['answers', ['rejected'], UNTIL_CLOSED],
  ['severity', [], UNTIL_CLOSED],
  ['add_media', UNTIL_CLOSED, []],
  ['remove_media', ['rejected'], []],
])('canEditReport for %s', (edit, authorStatuses, reviewerStatuses) => {
  it.each([
    ['the author', authorStatuses, context.actor],
    ['a supervisor', reviewerStatuses, buildRuleContext('supervisor').actor],
    ['an office user', reviewerStatuses, buildRuleContext('office').actor],
    ['another worker', [], buildRuleContext('worker').actor],
  ])('allows %s in the statuses %j', (_description, expectedStatuses, actor) => {
    const statuses = reportStatusSchema.options.filter((status) =>
      canEditReport(actor, buildReport(context, { status }), edit),
    );

    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('isAwaitingApprovalBy', () => {
  it.each([
    ['supervisor', 'in_review', 0, true],
    ['office', 'in_review', 0, false],
    ['supervisor', 'in_review', 1, false],
    ['office', 'in_review', 1, true],
    ['supervisor', 'rejected', 0, false],
  ] as const)('for role %s, status %s and step %d returns %s', (role, status, step, isAwaiting) => {
    const report = buildReport(context, {
      status,
      approval_chain: ['supervisor', 'office'],
      approval_step: step,
    });

    expect(isAwaitingApprovalBy(buildRuleContext(role).actor, report)).toBe(isAwaiting);
  });
});
