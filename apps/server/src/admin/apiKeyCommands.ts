import type { Command } from 'commander';
import type { ApiKey } from '../db/owner/apiKeyRepository';
import { createApiKey, listApiKeys, revokeApiKey } from './apiKeys';
import { createTenantOption } from './commandParts';
import { withDatabase } from './withDatabase';

function formatApiKey({ id, name, created_at, revoked_at }: ApiKey): string {
  const state = revoked_at ? `revoked ${revoked_at}` : 'active';
  return `${id}  ${name}  created ${created_at}  ${state}`;
}

async function runCreate({ tenant, name }: { tenant: string; name: string }): Promise<void> {
  const apiKey = await withDatabase((database) => createApiKey(database, tenant, name));
  console.log(`Created API key ${apiKey.id} (${apiKey.name}) in tenant ${tenant}`);
  console.log(`Key (shown only once): ${apiKey.key}`);
}

async function runList({ tenant }: { tenant: string }): Promise<void> {
  const apiKeys = await withDatabase((database) => listApiKeys(database, tenant));
  console.log(apiKeys.map(formatApiKey).join('\n') || `Tenant ${tenant} has no API keys`);
}

async function runRevoke({ tenant, id }: { tenant: string; id: string }): Promise<void> {
  const apiKey = await withDatabase((database) => revokeApiKey(database, tenant, id));
  console.log(`Revoked API key ${apiKey.id} (${apiKey.name})`);
}

export function addApiKeyCommands(program: Command): void {
  const apiKeyCommand = program
    .command('api-key')
    .description('manage read-only keys for reporting tools');

  apiKeyCommand
    .command('create')
    .description("create a key that reads all of a tenant's records and media, and print it once")
    .addOption(createTenantOption())
    .requiredOption('--name <name>', 'a label, such as the tool that uses the key')
    .action(runCreate);

  apiKeyCommand
    .command('list')
    .description("list a tenant's keys with their id, name and state")
    .addOption(createTenantOption())
    .action(runList);

  apiKeyCommand
    .command('revoke')
    .description('refuse every further request that uses a key')
    .addOption(createTenantOption())
    .requiredOption('--id <id>', 'the id that api-key list shows')
    .action(runRevoke);
}
