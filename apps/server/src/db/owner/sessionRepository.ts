import type { User } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Database } from '../database';
import { PREPARED } from '../preparedStatements';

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
  // Every request runs this, and the query builder would cost more CPU time than its round trip.
  const { rows } = await sql<SessionState>`${PREPARED}
    select
      to_json(account) as "user",
      exists (select from sessions where id = ${sessionId} and user_id = account.id) as "isSessionOpen",
      (select config_version from tenants where id = account.tenant_id) as "configVersion"
    from (select id, tenant_id, name, email, role, active from users where id = ${userId}) as account
  `.execute(database);
  return rows[0];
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
  excludedSessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', '<>', excludedSessionId)
    .execute();
}

export async function deleteExpiredSessions(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('expires_at', '<', new Date().toISOString())
    .execute();
}
