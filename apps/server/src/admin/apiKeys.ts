import { idSchema } from '@toeboard/shared';
import { z } from 'zod';
import { generateApiKey, hashApiKey } from '../auth/apiKeys';
import { CommandError, parseCommandInput } from '../commandErrors';
import type { Database } from '../db/database';
import {
  insertApiKey,
  selectApiKeys,
  setApiKeyRevoked,
  type ApiKey,
} from '../db/owner/apiKeyRepository';
import { getTenantId } from './getTenantId';
import { createNameSchema } from './nameSchema';

const MAX_NAME_LENGTH = 120;

const nameOptionSchema = z.object({ name: createNameSchema(MAX_NAME_LENGTH) });
const idOptionSchema = z.object({ id: idSchema });

/** Returns the only copy of the key. The database keeps its hash. */
export async function createApiKey(
  database: Database,
  tenantSlug: string,
  name: string,
): Promise<ApiKey & { key: string }> {
  const input = parseCommandInput(nameOptionSchema, { name }, 'API key');
  const key = generateApiKey();
  const apiKey = await insertApiKey(database, {
    tenant_id: await getTenantId(database, tenantSlug),
    name: input.name,
    key_hash: hashApiKey(key),
  });
  return { ...apiKey, key };
}

export async function listApiKeys(database: Database, tenantSlug: string): Promise<ApiKey[]> {
  return selectApiKeys(database, await getTenantId(database, tenantSlug));
}

export async function revokeApiKey(
  database: Database,
  tenantSlug: string,
  id: string,
): Promise<ApiKey> {
  const input = parseCommandInput(idOptionSchema, { id }, 'API key');
  const apiKey = await setApiKeyRevoked(
    database,
    await getTenantId(database, tenantSlug),
    input.id,
  );
  if (!apiKey) throw new CommandError(`Tenant ${tenantSlug} has no API key with id ${input.id}`);
  return apiKey;
}
