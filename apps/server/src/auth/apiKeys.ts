import { createHash, randomBytes } from 'node:crypto';
import { createApiError } from '@toeboard/shared';
import { findActiveApiKey } from '../db/owner/apiKeyRepository';
import type { Dependencies } from '../dependencies';
import type { Session } from './session';

/** Tells a key from an access token, and lets a secret scanner recognise one. */
const KEY_PREFIX = 'toeboard_';
const KEY_BYTE_COUNT = 32;

export function generateApiKey(): string {
  return KEY_PREFIX + randomBytes(KEY_BYTE_COUNT).toString('hex');
}

export function isApiKey(token: string): boolean {
  return token.startsWith(KEY_PREFIX);
}

/** A key has 256 random bits, so unlike a password it needs no salt or slow hash. */
export function hashApiKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** A key reads as an office user who has no account and no records of their own. */
export async function loadApiKeySession(
  { database, configCache }: Dependencies,
  key: string,
): Promise<Session> {
  const apiKey = await findActiveApiKey(database, hashApiKey(key));
  if (!apiKey) throw createApiError('invalid_token', 'API key is unknown or revoked');
  const { id, tenant_id, name, config_version } = apiKey;
  return {
    id,
    user: { id, tenant_id, name, email: '', role: 'office', active: true },
    config: await configCache.getConfig(tenant_id, config_version),
  };
}
