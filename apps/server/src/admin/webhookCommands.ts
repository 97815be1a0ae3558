import type { Command } from 'commander';
import { createTenantOption } from './commandParts';
import { formatTable } from './formatTable';
import {
  addWebhook,
  listWebhooks,
  redeliverEvents,
  removeWebhook,
  type WebhookListing,
  type WebhookTarget,
} from './webhooks';
import { withDatabase } from './withDatabase';

function formatListing(listing: WebhookListing): string {
  const { id, url, delivered_count, pending_count, failed_count, failures } = listing;
  const summary = `${id}  ${url}  ${delivered_count} delivered, ${pending_count} pending, ${failed_count} failed`;
  if (failures.length === 0) return summary;
  const table = formatTable(
    ['event_id', 'created_at', 'record_type', 'record_id', 'status', 'attempt_count', 'last_error'],
    failures,
  );
  return `${summary}\n${table.replace(/^/gm, '  ')}`;
}

async function runAdd(options: {
  tenant: string;
  url: string;
  allowHttp?: boolean;
}): Promise<void> {
  const webhook = await withDatabase((database) => addWebhook(database, options));
  console.log(`Added webhook ${webhook.id} for ${webhook.url}`);
  console.log(`Signing secret (shown only once): ${webhook.secret}`);
}

async function runList(options: { tenant: string; limit: string }): Promise<void> {
  const listings = await withDatabase((database) => listWebhooks(database, options));
  console.log(listings.map(formatListing).join('\n') || `Tenant ${options.tenant} has no webhooks`);
}

async function runRemove(target: WebhookTarget): Promise<void> {
  const webhook = await withDatabase((database) => removeWebhook(database, target));
  console.log(`Removed webhook ${webhook.id} for ${webhook.url}`);
}

async function runRedeliver(options: WebhookTarget & { event?: string }): Promise<void> {
  const deliveryCount = await withDatabase((database) => redeliverEvents(database, options));
  console.log(`Deliveries enqueued again: ${deliveryCount}`);
}

export function addWebhookCommands(program: Command): void {
  const webhookCommand = program
    .command('webhook')
    .description('manage the endpoints that receive record changes');

  webhookCommand
    .command('add')
    .description('send every later record change to a URL, and print its signing secret once')
    .addOption(createTenantOption())
    .requiredOption('--url <url>', "the receiver's https URL")
    .option('--allow-http', 'accept an http URL on another machine')
    .action(runAdd);

  webhookCommand
    .command('list')
    .description("list a tenant's webhooks, with the deliveries whose last attempt failed")
    .addOption(createTenantOption())
    .option('--limit <count>', 'the number of deliveries to list for each, newest first', '20')
    .action(runList);

  webhookCommand
    .command('remove')
    .description('remove a webhook and its deliveries, sent or not')
    .addOption(createTenantOption())
    .requiredOption('--id <id>', 'the id that webhook list shows')
    .action(runRemove);

  webhookCommand
    .command('redeliver')
    .description('enqueue again every delivery whose last attempt failed')
    .addOption(createTenantOption())
    .requiredOption('--id <id>', 'the id that webhook list shows')
    .option('--event <id>', 'enqueue only this event, even if it was delivered')
    .action(runRedeliver);
}
