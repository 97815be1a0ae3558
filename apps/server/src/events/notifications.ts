import {
  getParticipantIds,
  getRecordAudience,
  idSchema,
  recordTableSchema,
  type TableRecord,
} from '@toeboard/shared';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../db/database';

export const NOTIFICATION_CHANNEL = 'toeboard_events';

/** What processes tell each other. Triggers send `config_changed` and `session_ended`. */
export const notificationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('record_changed'),
    record_id: idSchema,
    audience: z.object({
      table: recordTableSchema,
      tenant_id: idSchema,
      participant_ids: z.array(idSchema),
    }),
  }),
  z.object({ type: z.literal('config_changed'), tenant_id: idSchema }),
  z.object({ type: z.literal('session_ended'), session_id: idSchema }),
]);
export type Notification = z.infer<typeof notificationSchema>;

/**
 * PostgreSQL delivers the notification when `transaction` commits. The participants of `previous`
 * get it too, so that a user who has just lost the record drops it.
 */
export async function notifyRecordChanged(
  transaction: Transaction,
  current: TableRecord,
  previous: TableRecord = current,
): Promise<void> {
  const participantIds = new Set([current, previous].flatMap(getParticipantIds));
  const notification: Notification = {
    type: 'record_changed',
    record_id: current.record.id,
    audience: { ...getRecordAudience(current), participant_ids: [...participantIds] },
  };
  const payload = JSON.stringify(notification);
  await sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`.execute(transaction);
}
