import { addDays, getLocalDate, getWeekStart, type RecordTable } from '@toeboard/shared';
import dayjs from 'dayjs';
import { listAssignments, listPendingRecords, type PendingWork } from './pendingWork';
import { createSubject, type PlannedReminder, type RecordReminderKind } from './reminder';

const MORNING_HOUR = 7;
const OVERDUE_WEEK_COUNT = 4;
const UNSENT_DELAY_MS = 24 * 60 * 60 * 1000;

/** iOS keeps 64 scheduled notifications. The remainder is for those that are delivered at once. */
const MAX_PLANNED_REMINDER_COUNT = 60;

function getMorningTimeMs(date: string): number {
  return dayjs(date).hour(MORNING_HOUR).valueOf();
}

function listNextMondays(today: string): string[] {
  return Array.from({ length: OVERDUE_WEEK_COUNT }, (_, index) =>
    addDays(getWeekStart(today), 7 * (index + 1)),
  );
}

/**
 * A record has a reminder on its due date, on the next day, and then on Mondays. A morning's
 * reminder covers every record of `table` that is due or overdue by then.
 */
function planDueReminders(
  work: PendingWork,
  kind: RecordReminderKind,
  table: RecordTable,
  nowMs: number,
): PlannedReminder[] {
  const today = getLocalDate(nowMs);
  const dueDates = new Set(listAssignments(work, table).flatMap(({ dueDate }) => dueDate ?? []));
  const firstOverdueDates = [...dueDates].map((dueDate) => addDays(dueDate, 1));
  return [...new Set([...dueDates, ...firstOverdueDates, ...listNextMondays(today)])]
    .filter((date) => date >= today && getMorningTimeMs(date) > nowMs)
    .sort()
    .slice(0, MAX_PLANNED_REMINDER_COUNT)
    .map((date) => {
      const records = listPendingRecords(work, kind, date);
      return {
        id: `${kind}.${date}`,
        timeMs: getMorningTimeMs(date),
        subject: createSubject(kind, records),
        recordCount: records.length,
        overdueCount: listPendingRecords(work, kind, addDays(date, -1)).length,
      };
    })
    .filter(({ recordCount }) => recordCount > 0);
}

/** The items queued on one date share a reminder, so an old failed item silences no later work. */
function planUnsentReminders({ queueItems }: PendingWork): PlannedReminder[] {
  const firstTimeMsByDate = new Map<string, number>();
  for (const { created_at } of queueItems) {
    const date = getLocalDate(created_at);
    firstTimeMsByDate.set(date, Math.min(created_at, firstTimeMsByDate.get(date) ?? Infinity));
  }
  return [...firstTimeMsByDate].map(([date, firstTimeMs]) => ({
    id: `unsent_work.${date}`,
    timeMs: firstTimeMs + UNSENT_DELAY_MS,
    subject: { kind: 'unsent_work' },
  }));
}

/** The reminders that should be scheduled at `nowMs`, earliest first. */
export function planReminders(work: PendingWork, nowMs: number): PlannedReminder[] {
  return [
    ...planDueReminders(work, 'due_actions', 'corrective_actions', nowMs),
    ...planDueReminders(work, 'due_inspections', 'inspections', nowMs),
    ...planUnsentReminders(work),
  ]
    .filter(({ timeMs }) => timeMs > nowMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_PLANNED_REMINDER_COUNT);
}
