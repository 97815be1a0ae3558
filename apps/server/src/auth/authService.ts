import type { JWT } from '@fastify/jwt';
import { createApiError, type AuthResponse, type Credentials, type User } from '@toeboard/shared';
import {
  deleteExpiredSessions,
  deleteSession,
  extendSession,
  insertSession,
} from '../db/owner/sessionRepository';
import { findAccountByEmail } from '../db/owner/userRepository';
import type { Dependencies } from '../dependencies';
import { verifyPassword } from './passwords';
import { createAccountDisabledError, loadSession } from './session';
import { signToken, TOKEN_LIFETIME_SECONDS, verifyToken } from './tokens';

function calculateSessionExpiry(): string {
  return new Date(Date.now() + TOKEN_LIFETIME_SECONDS.refresh * 1000).toISOString();
}

function issueTokens(jwt: JWT, user: User, sessionId: string): AuthResponse {
  return {
    access_token: signToken(jwt, { token_type: 'access', sub: user.id, sid: sessionId }),
    refresh_token: signToken(jwt, { token_type: 'refresh', sub: user.id, sid: sessionId }),
    user,
  };
}

export async function signIn(
  { database, jwt }: Dependencies,
  { email, password }: Credentials,
): Promise<AuthResponse> {
  const account = await findAccountByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
  if (!account || !isPasswordCorrect) {
    throw createApiError('invalid_credentials', 'email or password is incorrect');
  }
  const { user } = account;
  if (!user.active) throw createAccountDisabledError();

  await deleteExpiredSessions(database, user.id);
  const sessionId = await insertSession(database, user, calculateSessionExpiry());
  return issueTokens(jwt, user, sessionId);
}

/** Earlier refresh tokens of the session stay valid, so a lost response locks nobody out. */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<AuthResponse> {
  const { database, jwt } = dependencies;
  const session = await loadSession(dependencies, verifyToken(jwt, refreshToken, 'refresh'));
  await extendSession(database, session.id, calculateSessionExpiry());
  return issueTokens(jwt, session.user, session.id);
}

export async function signOut(
  { database, jwt }: Dependencies,
  refreshToken: string,
): Promise<void> {
  await deleteSession(database, verifyToken(jwt, refreshToken, 'refresh').sid);
}
