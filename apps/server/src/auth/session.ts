import { createApiError, type ApiError, type TenantConfig, type User } from '@toeboard/shared';
import { findSessionState } from '../db/owner/sessionRepository';
import type { Dependencies } from '../dependencies';
import type { TokenClaims } from './tokens';

/** A signed-in user, with their role and their tenant's configuration as they are now. */
export interface Session {
  id: string;
  user: User;
  config: TenantConfig;
}

export function createAccountDisabledError(): ApiError {
  return createApiError('account_disabled', 'account is disabled');
}

export function createSessionEndedError(): ApiError {
  return createApiError('invalid_token', 'session has ended');
}

/** Throws unless the user and the session that `claims` name are both still active. */
export async function loadSession(
  { database, configCache }: Dependencies,
  claims: TokenClaims,
): Promise<Session> {
  const state = await findSessionState(database, claims.sub, claims.sid);
  if (state && !state.user.active) throw createAccountDisabledError();
  if (!state?.isSessionOpen) throw createSessionEndedError();
  const config = await configCache.getConfig(state.user.tenant_id, state.configVersion);
  return { id: claims.sid, user: state.user, config };
}
