import { randomBytes } from 'node:crypto';
import { idSchema, LIMITS } from '@toeboard/shared';
import { z } from 'zod';
import { CommandError, parseCommandInput } from '../commandErrors';
import type { Database } from '../db/database';
import {
  deleteWebhookDeliveries,
  resetDeliveries,
  selectDeliveryFailures,
  type DeliveryFailure,
} from '../db/owner/deliveryRepository';
import {
  deactivateWebhook,
  findWebhook,
  insertWebhook,
  selectWebhookSummaries,
  type Webhook,
  type WebhookSummary,
} from '../db/owner/webhookRepository';
import { getTenantId } from './getTenantId';

const SECRET_BYTE_COUNT = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const urlSchema = z
  .url({ protocol: /^https?$/, error: 'must be a URL such as https://example.com/toeboard' })
  .max(LIMITS.textLength)
  .transform((url) => new URL(url))
  .refine((url) => !url.username && !url.password, {
    error: 'must not hold a user name or password',
  });

const addOptionsSchema = z.object({ url: urlSchema });
const listOptionsSchema = z.object({ limit: z.coerce.number().int().min(1) });
const idOptionsSchema = z.object({ id: idSchema });
const redeliverOptionsSchema = z.object({ event: idSchema.optional() });

export interface WebhookTarget {
  tenant: string;
  id: string;
}

export interface WebhookListing extends WebhookSummary {
  failures: DeliveryFailure[];
}

async function getWebhook(database: Database, target: WebhookTarget): Promise<Webhook> {
  const { id } = parseCommandInput(idOptionsSchema, target, 'options');
  const webhook = await findWebhook(database, await getTenantId(database, target.tenant), id);
  if (!webhook) throw new CommandError(`Tenant ${target.tenant} has no webhook with id ${id}`);
  return webhook;
}

export async function addWebhook(
  database: Database,
  options: { tenant: string; url: string; allowHttp?: boolean },
): Promise<Webhook> {
  const { url } = parseCommandInput(addOptionsSchema, options, 'options');
  const isExposed = url.protocol === 'http:' && !LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (isExposed && !options.allowHttp) {
    throw new CommandError(
      'An http URL would send records unencrypted. Use https or --allow-http.',
    );
  }
  const webhook = await insertWebhook(database, {
    tenant_id: await getTenantId(database, options.tenant),
    url: url.href,
    secret: `whsec_${randomBytes(SECRET_BYTE_COUNT).toString('base64')}`,
  });
  if (!webhook) throw new CommandError(`Tenant ${options.tenant} already has a webhook for ${url}`);
  return webhook;
}

/** Lists the tenant's webhooks, each with up to `limit` deliveries whose last attempt failed. */
export async function listWebhooks(
  database: Database,
  options: { tenant: string; limit: string },
): Promise<WebhookListing[]> {
  const { limit } = parseCommandInput(listOptionsSchema, options, 'options');
  const tenantId = await getTenantId(database, options.tenant);
  const listings: WebhookListing[] = [];
  for (const summary of await selectWebhookSummaries(database, tenantId)) {
    const failures = await selectDeliveryFailures(database, summary.id, limit);
    listings.push({ ...summary, failures });
  }
  return listings;
}

export function removeWebhook(database: Database, target: WebhookTarget): Promise<Webhook> {
  return database.transaction().execute(async (transaction) => {
    const webhook = await getWebhook(transaction, target);
    await deactivateWebhook(transaction, webhook.id);
    await deleteWebhookDeliveries(transaction, webhook.id);
    return webhook;
  });
}

/** Enqueues `event` again, or without it every delivery whose last attempt failed. Returns the count. */
export async function redeliverEvents(
  database: Database,
  options: WebhookTarget & { event?: string },
): Promise<number> {
  const { event } = parseCommandInput(redeliverOptionsSchema, options, 'options');
  const webhook = await getWebhook(database, options);
  const deliveryCount = await resetDeliveries(database, webhook.id, event);
  if (event && deliveryCount === 0) {
    throw new CommandError(`Webhook ${webhook.id} has no delivery of event ${event}`);
  }
  return deliveryCount;
}
