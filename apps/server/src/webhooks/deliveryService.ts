import { sql } from 'kysely';
import {
  claimDelivery,
  deleteFinishedDeliveries,
  updateClaimedDelivery,
  type Delivery,
  type DeliveryUpdate,
} from '../db/owner/deliveryRepository';
import type { Webhook } from '../db/owner/webhookRepository';
import { addSecondsToNow } from '../db/time';
import type { JobContext } from '../jobs/JobRunner';
import { sendDelivery, type AttemptResult } from './sendDelivery';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

const REQUEST_TIMEOUT_MS = 15_000;

/** Above the request timeout, so that no other worker claims a delivery that is in flight. */
const LEASE_SECONDS = 30;

/** The delay after each failed attempt. The attempt after the last delay is final. */
const RETRY_DELAYS_SECONDS = [
  5,
  ...[1, 5, 30].map((minutes) => minutes * MINUTE_SECONDS),
  ...[2, 6, 12, 24, 24].map((hours) => hours * HOUR_SECONDS),
];

const RETENTION_SECONDS = 30 * 24 * HOUR_SECONDS;
const PRUNE_BATCH_SIZE = 1000;

function buildDeliveryUpdate(delivery: Delivery, result: AttemptResult): DeliveryUpdate {
  const now = sql<string>`now()`;
  // A shutdown is not the receiver's failure, so it only ends the lease.
  if (result.type === 'aborted') return { next_attempt_at: now };

  const attempt_count = delivery.attempt_count + 1;
  if (result.type === 'success') {
    return { attempt_count, last_error: null, status: 'delivered', finished_at: now };
  }
  const delaySeconds = RETRY_DELAYS_SECONDS[delivery.attempt_count];
  if (delaySeconds === undefined) {
    return { attempt_count, last_error: result.error, status: 'failed', finished_at: now };
  }
  return {
    attempt_count,
    last_error: result.error,
    next_attempt_at: addSecondsToNow(delaySeconds),
  };
}

/** Attempts the webhook's due deliveries one at a time. No connection is held during a request. */
export async function drainWebhook(
  { database, logger, signal }: JobContext,
  webhook: Webhook,
): Promise<void> {
  while (!signal.aborted) {
    const delivery = await claimDelivery(database, webhook.id, LEASE_SECONDS);
    if (!delivery) return;
    const result = await sendDelivery(webhook, delivery, { timeoutMs: REQUEST_TIMEOUT_MS, signal });
    await updateClaimedDelivery(database, delivery, buildDeliveryUpdate(delivery, result));
    if (result.type === 'failure') {
      const { webhook_id, event_id } = delivery;
      logger.warn({ webhook_id, event_id, error: result.error }, 'webhook attempt failed');
    }
  }
}

/** Deletes delivered and failed deliveries in batches that stay within the statement timeout. */
export async function pruneDeliveries({
  database,
  signal,
}: Pick<JobContext, 'database' | 'signal'>): Promise<void> {
  while (!signal.aborted) {
    const rowCount = await deleteFinishedDeliveries(database, RETENTION_SECONDS, PRUNE_BATCH_SIZE);
    if (rowCount < PRUNE_BATCH_SIZE) return;
  }
}
