import { recordTableSchema, type TableRecord } from '@toeboard/shared';
import { z } from 'zod';

const reminderSubjectSchema = z.object({
  kind: z.enum([
    'due_actions',
    'due_inspections',
    'new_actions',
    'new_inspections',
    'new_approvals',
    'unsent_work',
  ]),
  /** Present when the reminder covers exactly one record. */
  record: z.object({ table: recordTableSchema, id: z.string() }).optional(),
});
/** What a reminder is about, and so what a tap on it opens. */
export type ReminderSubject = z.infer<typeof reminderSubjectSchema>;
export type ReminderKind = ReminderSubject['kind'];
export type RecordReminderKind = Exclude<ReminderKind, 'unsent_work'>;

/** It holds no text from a record, because the lock screen shows it. */
export interface Reminder {
  id: string;
  /** The device time of delivery. Null delivers it at once. */
  timeMs: number | null;
  subject: ReminderSubject;
  /** Absent for unsent work. */
  recordCount?: number;
  /** Present for due work. */
  overdueCount?: number;
}

export type PlannedReminder = Reminder & { timeMs: number };

const notificationDataSchema = z.object({ user_id: z.string(), subject: reminderSubjectSchema });
export type NotificationData = z.infer<typeof notificationDataSchema>;

export function createSubject(kind: RecordReminderKind, records: TableRecord[]): ReminderSubject {
  const [firstRecord] = records;
  if (!firstRecord || records.length > 1) return { kind };
  return { kind, record: { table: firstRecord.table, id: firstRecord.record.id } };
}

/** Returns null unless `data` belongs to a reminder for the user with id `userId`. */
export function parseSubject(data: unknown, userId: string): ReminderSubject | null {
  const { data: parsedData } = notificationDataSchema.safeParse(data);
  return parsedData?.user_id === userId ? parsedData.subject : null;
}

export function isUnsentWorkNotification({ data }: { data: unknown }): boolean {
  return notificationDataSchema.safeParse(data).data?.subject.kind === 'unsent_work';
}
