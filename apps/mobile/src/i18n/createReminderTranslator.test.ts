import { expect, it } from 'vitest';
import { createDemoBackend } from '../../../../dev/fake-backend';
import { FakePhone } from '../../../../dev/fakes/runtime';
import type { Reminder, ReminderKind } from '../reminders/reminder';
import type { ReminderContext } from '../store';
import { createReminderTranslator } from './createReminderTranslator';

const { preferences } = new FakePhone({ backend: createDemoBackend() });

function describeReminder(
  kind: ReminderKind,
  counts: Pick<Reminder, 'recordCount' | 'overdueCount'>,
  context: Partial<ReminderContext> = {},
) {
  return createReminderTranslator(preferences).describeReminder(
    { id: 'reminder', timeMs: null, subject: { kind }, ...counts },
    { terminology: {}, endReason: null, ...context },
  );
}

it.each([
  ['due_actions', 3, 0, '3 actions due today'],
  ['due_inspections', 1, 1, '1 inspection overdue'],
  ['new_inspections', 2, 0, '2 inspections assigned to you'],
  ['new_approvals', 1, 0, '1 new approval waiting'],
] as const)(
  'titles %s with %i records, %i of them overdue',
  (kind, recordCount, overdueCount, title) => {
    expect(describeReminder(kind, { recordCount, overdueCount }).title).toBe(title);
  },
);

it('counts due and overdue records separately', () => {
  expect(describeReminder('due_actions', { recordCount: 3, overdueCount: 1 })).toEqual({
    title: '3 actions to do',
    body: '2 due today, 1 overdue.',
  });
});

it("uses the tenant's plural term", () => {
  const terminology = { inspections: 'Audits' };

  const { title } = describeReminder('due_inspections', { recordCount: 2 }, { terminology });

  expect(title).toBe('2 audits due today');
});

it('asks for a sign-in when unsent work has an expired session', () => {
  const { body } = describeReminder('unsent_work', {}, { endReason: 'session_expired' });

  expect(body).toBe('It is safe on this phone. Sign in again to send it.');
});
