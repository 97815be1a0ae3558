import { addDays } from '@toeboard/shared';
import dayjs from 'dayjs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createDemoBackend } from '../../../../dev/fake-backend';
import { buildAction, buildInspection } from '../../../../test/support/builders';
import { buildUserContext } from '../../../../test/support/workFixtures';
import type { PendingWork } from './pendingWork';
import { planReminders } from './planReminders';

const context = buildUserContext(createDemoBackend());
const TUESDAY_NOON = '2027-03-02 12:00';

afterEach(() => vi.unstubAllEnvs());

function buildDueAction(dueDate: string) {
  const record = buildAction(context, { due_date: dueDate });
  return { tableRecord: { table: 'corrective_actions', record }, dueDate } as const;
}

function buildDueInspection(dueDate: string | null) {
  const record = buildInspection(context, { scheduled_for: dueDate });
  return { tableRecord: { table: 'inspections', record }, dueDate } as const;
}

function buildQueueItems(...localTimes: string[]) {
  return localTimes.map((time) => ({ record_id: time, created_at: dayjs(time).valueOf() }));
}

function planWork(work: Partial<PendingWork>, localTime = TUESDAY_NOON) {
  const pendingWork = { assignments: [], approvals: [], queueItems: [], ...work };
  return planReminders(pendingWork, dayjs(localTime).valueOf());
}

function listLocalTimes(work: Partial<PendingWork>, localTime?: string) {
  return planWork(work, localTime).map(({ timeMs }) => dayjs(timeMs).format('ddd D MMM HH:mm'));
}

describe('due work', () => {
  it('plans the due date, the next day and then Mondays', () => {
    expect(listLocalTimes({ assignments: [buildDueAction('2027-03-04')] })).toEqual([
      'Thu 4 Mar 07:00',
      'Fri 5 Mar 07:00',
      'Mon 8 Mar 07:00',
      'Mon 15 Mar 07:00',
      'Mon 22 Mar 07:00',
      'Mon 29 Mar 07:00',
    ]);
  });

  it.each([
    ['06:59', 'Tue 2 Mar 07:00'],
    ['07:00', 'Wed 3 Mar 07:00'],
  ])('at %s on the due date, plans the first reminder for %s', (time, expectedTime) => {
    const assignments = [buildDueAction('2027-03-02')];

    expect(listLocalTimes({ assignments }, `2027-03-02 ${time}`)[0]).toBe(expectedTime);
  });

  it('plans no Monday before the due date', () => {
    const assignments = [buildDueAction('2027-06-02')];

    expect(listLocalTimes({ assignments })).toEqual(['Wed 2 Jun 07:00', 'Thu 3 Jun 07:00']);
  });

  it('names the record of a reminder that covers only one', () => {
    const inspection = buildDueInspection('2027-03-04');

    expect(planWork({ assignments: [inspection] })[0]?.subject).toEqual({
      kind: 'due_inspections',
      record: { table: 'inspections', id: inspection.tableRecord.record.id },
    });
  });

  it('plans one reminder a morning for each kind of record', () => {
    const assignments = [
      ...['2027-03-04', '2027-03-04', '2027-02-01'].map(buildDueAction),
      ...['2027-03-04', '2027-03-04'].map(buildDueInspection),
    ];

    expect(planWork({ assignments }).filter(({ id }) => id.endsWith('03-04'))).toMatchObject([
      { subject: { kind: 'due_actions' }, recordCount: 3, overdueCount: 1 },
      { subject: { kind: 'due_inspections' }, recordCount: 2, overdueCount: 0 },
    ]);
  });

  it('plans nothing for an inspection without a date', () => {
    expect(planWork({ assignments: [buildDueInspection(null)] })).toEqual([]);
  });

  it('keeps the local hour on the day when daylight saving time starts', () => {
    vi.stubEnv('TZ', 'America/New_York');

    const [reminder] = planWork({ assignments: [buildDueAction('2027-03-14')] });

    expect(reminder?.timeMs).toBe(Date.parse('2027-03-14T07:00:00-04:00'));
  });

  it('keeps the earliest 60 reminders', () => {
    const dates = Array.from({ length: 100 }, (_, index) => addDays('2027-03-03', index));

    const reminders = planWork({ assignments: dates.map(buildDueAction).reverse() });

    expect(reminders.map(({ id }) => id)).toEqual(
      dates.slice(0, 60).map((date) => `due_actions.${date}`),
    );
  });
});

describe('unsent work', () => {
  it('plans one reminder 24 hours after the first item of a date', () => {
    const queueItems = buildQueueItems('2027-03-02 11:00', '2027-03-02 09:30');

    expect(listLocalTimes({ queueItems })).toEqual(['Wed 3 Mar 09:30']);
  });

  it('plans a reminder for new work behind an item that is already a day old', () => {
    const queueItems = buildQueueItems('2027-02-20 08:00', '2027-03-02 11:00');

    expect(listLocalTimes({ queueItems })).toEqual(['Wed 3 Mar 11:00']);
  });
});
