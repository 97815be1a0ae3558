import {
  credentialsSchema,
  newPasswordSchema,
  roleSchema,
  type Role,
  type User,
} from '@toeboard/shared';
import { z } from 'zod';
import { clearPasswordFailures } from '../auth/passwordAttempts';
import { hashPassword } from '../auth/passwords';
import { CommandError, parseCommandInput } from '../commandErrors';
import type { Database } from '../db/database';
import { deleteUserSessions } from '../db/owner/sessionRepository';
import {
  insertUser,
  selectTenantUsers,
  updateUser,
  type UserUpdate,
} from '../db/owner/userRepository';
import { getTenantId } from './getTenantId';
import { createNameSchema } from './nameSchema';

// The phone keeps the signed-in user in its secure store, where a value must stay under 2 KB.
const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;

/** Any script, but no invisible character or pasted punctuation, which its owner would not type. */
const EMAIL_PATTERN = /^[^\s\p{C}@"‘’“”<>(),:;]+@[^\s\p{C}@"‘’“”<>(),:;]+$/u;

export const userFieldsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  email: credentialsSchema.shape.email
    .max(MAX_EMAIL_LENGTH)
    .pipe(z.email({ pattern: EMAIL_PATTERN, error: 'must be an e-mail address' })),
  role: roleSchema,
});
export type UserFields = z.infer<typeof userFieldsSchema>;

const newUserSchema = userFieldsSchema.extend({
  tenantSlug: z.string(),
  password: newPasswordSchema,
});
export type NewUser = z.input<typeof newUserSchema>;

export async function saveNewUser(
  database: Database,
  tenantId: string,
  { name, email, role }: UserFields,
  passwordHash: string,
): Promise<User> {
  const values = { tenant_id: tenantId, name, email, role, active: true };
  const user = await insertUser(database, values, passwordHash);
  if (!user) throw new CommandError(`A user with the email ${email} already exists`);
  return user;
}

export async function createUser(database: Database, newUser: NewUser): Promise<User> {
  const { tenantSlug, password, ...fields } = parseCommandInput(newUserSchema, newUser, 'user');
  const tenantId = await getTenantId(database, tenantSlug);
  return saveNewUser(database, tenantId, fields, await hashPassword(password));
}

export async function listUsers(database: Database, tenantSlug: string): Promise<User[]> {
  return selectTenantUsers(database, await getTenantId(database, tenantSlug));
}

async function saveUserUpdate(
  database: Database,
  email: string,
  update: UserUpdate,
): Promise<User> {
  const input = parseCommandInput(newUserSchema.pick({ email: true }), { email }, 'user');
  const user = await updateUser(database, input.email, update);
  if (!user) throw new CommandError(`No user has the email ${input.email}`);
  return user;
}

/** Disabling also ends the user's sessions, so enabling them again revives no token. */
export function setUserActive(database: Database, email: string, isActive: boolean): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    const user = await saveUserUpdate(transaction, email, { active: isActive });
    if (!isActive) await deleteUserSessions(transaction, user.id);
    return user;
  });
}

/** Sessions are kept, because every request reads the current role. */
export function setUserRole(database: Database, email: string, role: Role): Promise<User> {
  return saveUserUpdate(database, email, { role });
}

/** Also ends the user's sessions, and lifts the limit that their wrong passwords have reached. */
export async function resetPassword(
  database: Database,
  email: string,
  password: string,
): Promise<User> {
  const input = parseCommandInput(newUserSchema.pick({ password: true }), { password }, 'user');
  const passwordHash = await hashPassword(input.password);
  return database.transaction().execute(async (transaction) => {
    const user = await saveUserUpdate(transaction, email, { password_hash: passwordHash });
    await deleteUserSessions(transaction, user.id);
    await clearPasswordFailures(transaction, user.email);
    return user;
  });
}
