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
import { PREPARED } from '../db/preparedStatements';
import { enqueueEvent, HAS_WEBHOOKS } from '../webhooks/enqueueEvent';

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
 * get it too, so that a user who has just lost the record drops it. The change is also enqueued for
 * the tenant's webhooks. `previous` is undefined for a new record.
 */
export async function notifyRecordChanged(
  transaction: Transaction,
  current: TableRecord,
  previous: TableRecord | undefined,
): Promise<void> {
  const participantIds = new Set([current, previous ?? current].flatMap(getParticipantIds));
  const notification: Notification = {
    type: 'record_changed',
    record_id: current.record.id,
    audience: { ...getRecordAudience(current), participant_ids: [...participantIds] },
  };
  const payload = JSON.stringify(notification);
  // One statement does both, so a tenant without webhooks needs no further round trip.
  const { rows } = await sql<{ has_webhooks: boolean }>`${PREPARED}
    select pg_notify(${NOTIFICATION_CHANNEL}, ${payload}), ${HAS_WEBHOOKS} as has_webhooks
  `.execute(transaction);
  if (!rows[0]?.has_webhooks) return;
  const eventType = previous ? 'record.updated' : 'record.created';
  await enqueueEvent(transaction, eventType, current.table, current.record.id);
}
