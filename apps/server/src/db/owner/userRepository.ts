import type { User } from '@toeboard/shared';
import type { Database } from '../database';

export const USER_COLUMNS = [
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

export function updateUserActive(
  database: Database,
  email: string,
  isActive: boolean,
): Promise<User | undefined> {
  return database
    .updateTable('users')
    .set({ active: isActive })
    .where('email', '=', email)
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}
