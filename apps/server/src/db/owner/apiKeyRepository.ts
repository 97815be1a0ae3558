import { sql, type Selectable } from 'kysely';
import type { Database } from '../database';
import type { Tables } from '../tables';

const API_KEY_COLUMNS = ['id', 'name', 'created_at', 'revoked_at'] as const;

export type ApiKey = Pick<Selectable<Tables['api_keys']>, (typeof API_KEY_COLUMNS)[number]>;

export function insertApiKey(
  database: Database,
  values: { tenant_id: string; name: string; key_hash: string },
): Promise<ApiKey> {
  return database
    .insertInto('api_keys')
    .values(values)
    .returning(API_KEY_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function selectApiKeys(database: Database, tenantId: string): Promise<ApiKey[]> {
  return database
    .selectFrom('api_keys')
    .select(API_KEY_COLUMNS)
    .where('tenant_id', '=', tenantId)
    .orderBy('created_at')
    .execute();
}

/** Keeps the time of an earlier revocation. Returns undefined when the tenant has no such key. */
export function setApiKeyRevoked(
  database: Database,
  tenantId: string,
  id: string,
): Promise<ApiKey | undefined> {
  return database
    .updateTable('api_keys')
    .set({ revoked_at: sql`coalesce(revoked_at, now())` })
    .where('tenant_id', '=', tenantId)
    .where('id', '=', id)
    .returning(API_KEY_COLUMNS)
    .executeTakeFirst();
}

export function findActiveApiKey(
  database: Database,
  keyHash: string,
): Promise<{ id: string; tenant_id: string; name: string; config_version: number } | undefined> {
  return database
    .selectFrom('api_keys')
    .innerJoin('tenants', 'tenants.id', 'api_keys.tenant_id')
    .select(['api_keys.id', 'api_keys.tenant_id', 'api_keys.name', 'tenants.config_version'])
    .where('key_hash', '=', keyHash)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
}
