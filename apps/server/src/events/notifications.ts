import {
  getParticipantIds,
  getRecordAudience,
  idSchema,
  recordTableSchema,
  type TableRecord,
} from '@toeboard/shared';
import { sql } from 'kysely';
import { z } from 'zod';
import type { BatchStatement } from '../db/batches';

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
 * PostgreSQL delivers the notification when its transaction commits. The participants of `previous`
 * get it too, so that a user who has just lost the record drops it.
 */
export function buildRecordNotification(current: TableRecord, previous = current): BatchStatement {
  const participantIds = new Set([current, previous].flatMap(getParticipantIds));
  const notification: Notification = {
    type: 'record_changed',
    record_id: current.record.id,
    audience: { ...getRecordAudience(current), participant_ids: [...participantIds] },
  };
  return sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${JSON.stringify(notification)})`;
}
