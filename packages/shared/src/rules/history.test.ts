import { describe, expect, it } from 'vitest';
import { buildReport, buildRuleContext } from '../../../../test/support/builders';
import { appendFieldChanges, diffFields, getNextUpdatedAt } from './history';

describe('getNextUpdatedAt', () => {
  it.each([
    ['later', '2027-01-08T10:00:00.000Z', '2027-01-08T10:00:00.000Z'],
    ['equal', '2027-01-08T09:00:00.000Z', '2027-01-08T09:00:00.001Z'],
    ['earlier', '2026-01-08T09:00:00.000Z', '2027-01-08T09:00:00.001Z'],
  ])('increases when the clock is %s', (_description, now, expectedUpdatedAt) => {
    expect(getNextUpdatedAt('2027-01-08T09:00:00.000Z', now)).toBe(expectedUpdatedAt);
  });
});

describe('diffFields', () => {
  it('lists only the fields whose value changed', () => {
    const differences = diffFields(['lat', 'lng'], { lat: 1, lng: null }, { lat: 1, lng: 0 });

    expect(differences).toEqual([{ field: 'lng', old_value: null, new_value: 0 }]);
  });
});

describe('appendFieldChanges', () => {
  it('adds a change with its actor and time after the earlier changes', () => {
    const context = buildRuleContext();
    const first = { field: 'title', old_value: 'a', new_value: 'b' };
    const second = { field: 'title', old_value: 'b', new_value: 'c' };
    const report = appendFieldChanges(buildReport(context), [first], context);

    const { field_changes } = appendFieldChanges(report, [second], context);

    expect(field_changes).toMatchObject([
      first,
      { ...second, actor_id: context.actor.id, at: context.now },
    ]);
  });
});
