import type { User } from '@toeboard/shared';
import type { Database } from '../database';
import { PREPARED } from '../preparedStatements';
import { USER_COLUMNS } from './userRepository';

export interface SessionState {
  user: User;
  isSessionOpen: boolean;
  configVersion: number;
}

/** Finds the user even after the session has ended, so that a disabled account is recognised. */
export async function findSessionState(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<SessionState | undefined> {
  const row = await database
    .selectFrom('users')
    .innerJoin('tenants', 'tenants.id', 'users.tenant_id')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.user_id', '=', 'users.id').on('sessions.id', '=', sessionId),
    )
    .select([...USER_COLUMNS, 'sessions.id as session_id', 'tenants.config_version'])
    .where('users.id', '=', userId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!row) return undefined;
  const { session_id, config_version, ...user } = row;
  return { user, isSessionOpen: session_id !== null, configVersion: config_version };
}

/** Returns the new session's id. */
export async function insertSession(
  database: Database,
  user: User,
  expiresAt: string,
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values({ tenant_id: user.tenant_id, user_id: user.id, expires_at: expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function extendSession(
  database: Database,
  sessionId: string,
  expiresAt: string,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expires_at: expiresAt })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('user_id', '=', userId).execute();
}

export async function deleteOtherSessions(
  database: Database,
  userId: string,
  keptSessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', '<>', keptSessionId)
    .execute();
}

export async function deleteExpiredSessions(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('expires_at', '<', new Date().toISOString())
    .execute();
}
