import { sql, type Selectable, type UpdateObject } from 'kysely';
import type { Database } from '../database';
import type { Tables } from '../tables';
import { addSecondsToNow } from '../time';

export type Delivery = Selectable<Tables['webhook_deliveries']>;
export type DeliveryUpdate = UpdateObject<Tables, 'webhook_deliveries'>;

const FAILURE_COLUMNS = [
  'event_id',
  'created_at',
  'record_type',
  'record_id',
  'status',
  'attempt_count',
  'last_error',
] as const;
export type DeliveryFailure = Pick<Delivery, (typeof FAILURE_COLUMNS)[number]>;

/**
 * Takes the webhook's longest-due delivery and hides it from other workers for `leaseSeconds`. If
 * the process dies, the delivery becomes due again when the lease expires.
 */
export async function claimDelivery(
  database: Database,
  webhookId: string,
  leaseSeconds: number,
): Promise<Delivery | undefined> {
  const { rows } = await sql<Delivery>`
    update webhook_deliveries set next_attempt_at = ${addSecondsToNow(leaseSeconds)}
    where webhook_id = ${webhookId} and event_id = (
      select event_id from webhook_deliveries
      where webhook_id = ${webhookId} and status = 'pending' and next_attempt_at <= now()
      order by next_attempt_at limit 1
      for update skip locked
    )
    returning *
  `.execute(database);
  return rows[0];
}

/** Has no effect if another worker has recorded an attempt since `delivery` was claimed. */
export async function updateClaimedDelivery(
  database: Database,
  { webhook_id, event_id, attempt_count }: Delivery,
  update: DeliveryUpdate,
): Promise<void> {
  await database
    .updateTable('webhook_deliveries')
    .set(update)
    .where((where) => where.and({ webhook_id, event_id, attempt_count }))
    .execute();
}

/** The newest deliveries whose last attempt failed, whether or not they will be retried. */
export function selectDeliveryFailures(
  database: Database,
  webhookId: string,
  limit: number,
): Promise<DeliveryFailure[]> {
  return database
    .selectFrom('webhook_deliveries')
    .select(FAILURE_COLUMNS)
    .where('webhook_id', '=', webhookId)
    .where('last_error', 'is not', null)
    .orderBy('created_at', 'desc')
    .limit(limit)
    .execute();
}

/**
 * Restarts the attempts of the delivery of `eventId`, or without it, of every delivery whose last
 * attempt failed. Returns their count.
 */
export async function resetDeliveries(
  database: Database,
  webhookId: string,
  eventId: string | undefined,
): Promise<number> {
  const result = await database
    .updateTable('webhook_deliveries')
    .set({ status: 'pending', attempt_count: 0, last_error: null, finished_at: null })
    // A time in the past makes them due at once, in their original order.
    .set('next_attempt_at', (row) => row.ref('created_at'))
    .where('webhook_id', '=', webhookId)
    .where((where) =>
      eventId ? where('event_id', '=', eventId) : where('last_error', 'is not', null),
    )
    .executeTakeFirstOrThrow();
  return Number(result.numUpdatedRows);
}

export async function deleteWebhookDeliveries(
  database: Database,
  webhookId: string,
): Promise<void> {
  await database.deleteFrom('webhook_deliveries').where('webhook_id', '=', webhookId).execute();
}

/** Deletes up to `limit` deliveries that finished over `ageSeconds` ago. Returns their count. */
export async function deleteFinishedDeliveries(
  database: Database,
  ageSeconds: number,
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from webhook_deliveries where (webhook_id, event_id) in (
      select webhook_id, event_id from webhook_deliveries
      where finished_at < ${addSecondsToNow(-ageSeconds)}
      limit ${limit}
      for update skip locked
    )
  `.execute(database);
  return Number(numAffectedRows);
}
