import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../database';
import type { DeliveryStatus, Tables } from '../tables';

export type Webhook = Selectable<Tables['webhooks']>;

export interface WebhookSummary extends Pick<Webhook, 'id' | 'url'> {
  delivered_count: number;
  pending_count: number;
  failed_count: number;
}

/** Returns undefined when the tenant already has a webhook with the URL. */
export function insertWebhook(
  database: Database,
  values: Pick<Webhook, 'tenant_id' | 'url' | 'secret'>,
): Promise<Webhook | undefined> {
  return database
    .insertInto('webhooks')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findWebhook(
  database: Database,
  tenantId: string,
  id: string,
): Promise<Webhook | undefined> {
  return database
    .selectFrom('webhooks')
    .selectAll()
    .where((where) => where.and({ tenant_id: tenantId, id, active: true }))
    .executeTakeFirst();
}

function countDeliveries(status: DeliveryStatus): RawBuilder<number> {
  return sql`(
    select count(*)::int from webhook_deliveries
    where webhook_id = webhooks.id and status = ${status}
  )`;
}

export function selectWebhookSummaries(
  database: Database,
  tenantId: string,
): Promise<WebhookSummary[]> {
  return database
    .selectFrom('webhooks')
    .select([
      'id',
      'url',
      countDeliveries('delivered').as('delivered_count'),
      countDeliveries('pending').as('pending_count'),
      countDeliveries('failed').as('failed_count'),
    ])
    .where((where) => where.and({ tenant_id: tenantId, active: true }))
    .orderBy('created_at')
    .execute();
}

/** The webhooks of every tenant that have a delivery to attempt now. */
export function selectDueWebhooks(database: Database): Promise<Webhook[]> {
  const hasDueDelivery = sql<boolean>`(
    select min(next_attempt_at) from webhook_deliveries
    where webhook_id = webhooks.id and status = 'pending'
  ) <= now()`;
  return database
    .selectFrom('webhooks')
    .selectAll()
    .where('active', '=', true)
    .where(hasDueDelivery)
    .execute();
}

export async function deactivateWebhook(database: Database, id: string): Promise<void> {
  await database.updateTable('webhooks').set({ active: false }).where('id', '=', id).execute();
}
