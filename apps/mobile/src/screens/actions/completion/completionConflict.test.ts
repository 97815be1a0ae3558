import { describe, expect, it } from 'vitest';
import { buildAction, buildRuleContext, generateId } from '../../../../../../test/support/builders';
import { findCompletionConflict } from './completionConflict';

const context = buildRuleContext();

describe('findCompletionConflict', () => {
  it.each([
    [null, {}],
    ['closed', { status: 'closed', status_version: 1 }],
    ['completed', { status: 'done_pending_verification', status_version: 1 }],
    ['reassigned', { owner_id: generateId() }],
    ['changed', { status: 'reopened', status_version: 2 }],
  ] as const)('returns %s for an action with %j', (expectedConflict, overrides) => {
    const action = buildAction(context, overrides);
    expect(findCompletionConflict(context.actor, action, 0)).toBe(expectedConflict);
  });

  it('returns missing for an action that is not cached', () => {
    expect(findCompletionConflict(context.actor, undefined, 0)).toBe('missing');
  });
});
