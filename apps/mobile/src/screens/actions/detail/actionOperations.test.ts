import { describe, expect, it } from 'vitest';
import { buildAction, buildRuleContext, generateId } from '../../../../../../test/support/builders';
import { listActionOperations } from './actionOperations';

const context = buildRuleContext();

describe('listActionOperations', () => {
  it.each([
    ['worker', ['owner_id'], 'open', ['complete']],
    ['worker', ['owner_id'], 'reopened', ['complete']],
    ['worker', ['owner_id'], 'done_pending_verification', []],
    ['worker', ['owner_id', 'raised_by'], 'open', ['edit', 'complete']],
    ['worker', ['raised_by'], 'done_pending_verification', ['edit', 'reopen', 'verify']],
    ['supervisor', [], 'open', ['close', 'edit']],
    ['supervisor', ['owner_id'], 'done_pending_verification', ['edit', 'reopen']],
    ['supervisor', ['completed_by'], 'done_pending_verification', ['edit', 'reopen']],
    ['office', [], 'done_pending_verification', ['edit', 'reopen', 'verify']],
    ['office', [], 'closed', []],
  ] as const)('for a %s user in %j and status %s returns %j', (role, fields, status, expected) => {
    const actor = { ...context.actor, id: generateId(), role };
    const userFields = Object.fromEntries(fields.map((field) => [field, actor.id]));
    const action = buildAction(context, { ...userFields, status });
    expect(listActionOperations(actor, action)).toEqual(expected);
  });
});
