import type { User } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Database, Transaction } from '../database';

const USER_COLUMNS = [
  'users.id',
  'users.tenant_id',
  'users.name',
  'users.email',
  'users.role',
  'users.active',
] as const;

export interface Account {
  user: User;
  passwordHash: string;
}

export type UserUpdate = Partial<
  Pick<User, 'name' | 'role' | 'active'> & { password_hash: string }
>;

export async function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  const row = await database
    .selectFrom('users')
    .select([...USER_COLUMNS, 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!row) return undefined;
  const { password_hash, ...user } = row;
  return { user, passwordHash: password_hash };
}

export function selectTenantUsers(database: Database, tenantId: string): Promise<User[]> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('tenant_id', '=', tenantId)
    .orderBy('email')
    .execute();
}

export function selectUsersByEmail(database: Database, emails: string[]): Promise<User[]> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
}

/** Returns undefined when `user.email` is already in use. */
export function insertUser(
  database: Database,
  user: Omit<User, 'id'>,
  passwordHash: string,
): Promise<User | undefined> {
  return database
    .insertInto('users')
    .values({ ...user, password_hash: passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}

export function updateUser(
  database: Database,
  email: string,
  update: UserUpdate,
): Promise<User | undefined> {
  return database
    .updateTable('users')
    .set(update)
    .where('email', '=', email)
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}

/**
 * Locks the user's row, and returns false if the account was disabled or given another password
 * since `account` was read. A later change of either kind waits for `transaction`.
 */
export async function lockUnchangedAccount(
  transaction: Transaction,
  { user, passwordHash }: Account,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('users')
    .select('id')
    .where((where) => where.and({ id: user.id, password_hash: passwordHash, active: true }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
}
