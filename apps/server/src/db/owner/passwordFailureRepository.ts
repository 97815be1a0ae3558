import { sql } from 'kysely';
import type { Database } from '../database';
import type { Tables } from '../tables';
import { addSecondsToNow } from '../time';

export type FailureKey = Pick<Tables['password_failures'], 'email_hash' | 'client_address'>;

/** Returns the seconds until each unexpired failure of `key` expires, latest first. */
export async function selectFailureLifetimes(
  database: Database,
  key: FailureKey,
): Promise<number[]> {
  const rows = await database
    .selectFrom('password_failures')
    .select(
      sql<number>`ceil(extract(epoch from expires_at - statement_timestamp()))::int`.as('seconds'),
    )
    .where((where) => where.and(key))
    .where('expires_at', '>', sql<string>`statement_timestamp()`)
    .orderBy('expires_at', 'desc')
    .execute();
  return rows.map(({ seconds }) => seconds);
}

export async function insertFailure(
  database: Database,
  key: FailureKey,
  lifetimeSeconds: number,
): Promise<void> {
  await database
    .insertInto('password_failures')
    .values({ ...key, expires_at: addSecondsToNow(lifetimeSeconds) })
    .execute();
}

/** Skips the rows that another transaction is deleting, so that no sign-in waits for another. */
export async function deleteExpiredFailures(database: Database): Promise<void> {
  await sql`
    delete from password_failures where id in (
      select id from password_failures where expires_at <= now() for update skip locked
    )
  `.execute(database);
}

export async function deleteAccountFailures(database: Database, emailHash: string): Promise<void> {
  await database.deleteFrom('password_failures').where('email_hash', '=', emailHash).execute();
}
