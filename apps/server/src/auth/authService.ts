import type { JWT } from '@fastify/jwt';
import {
  createInvalidCredentialsError,
  createWrongCurrentPasswordError,
  TOKEN_LIFETIME_SECONDS,
  type AuthResponse,
  type Credentials,
  type PasswordChange,
  type User,
} from '@toeboard/shared';
import {
  deleteExpiredSessions,
  deleteOtherSessions,
  deleteSession,
  extendSession,
  insertSession,
} from '../db/owner/sessionRepository';
import { lockUnchangedAccount, updateUser } from '../db/owner/userRepository';
import type { Dependencies } from '../dependencies';
import { verifyPasswordAttempt } from './passwordAttempts';
import { hashPassword } from './passwords';
import { createAccountDisabledError, loadSession, type Session } from './session';
import { signToken, verifyToken } from './tokens';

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
  credentials: Credentials,
  clientAddress: string,
): Promise<AuthResponse> {
  const account = await verifyPasswordAttempt(database, { ...credentials, clientAddress });
  if (!account) throw createInvalidCredentialsError();
  const { user } = account;
  if (!user.active) throw createAccountDisabledError();

  const sessionId = await database.transaction().execute(async (transaction) => {
    // Without the lock, a sign-in that overlaps a password reset would outlive it.
    if (!(await lockUnchangedAccount(transaction, account))) throw createInvalidCredentialsError();
    await deleteExpiredSessions(transaction, user.id);
    return insertSession(transaction, user, calculateSessionExpiry());
  });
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

export async function changePassword(
  { database }: Dependencies,
  { id: sessionId, user }: Session,
  { current_password, new_password }: PasswordChange,
  clientAddress: string,
): Promise<void> {
  const attempt = { email: user.email, password: current_password, clientAddress };
  const account = await verifyPasswordAttempt(database, attempt);
  if (!account) throw createWrongCurrentPasswordError();

  const passwordHash = await hashPassword(new_password);
  await database.transaction().execute(async (transaction) => {
    if (!(await lockUnchangedAccount(transaction, account)))
      throw createWrongCurrentPasswordError();
    await updateUser(transaction, user.email, { password_hash: passwordHash });
    await deleteOtherSessions(transaction, user.id, sessionId);
  });
}
