import {
  createRequiredTextSchema,
  credentialsSchema,
  roleSchema,
  type User,
} from '@toeboard/shared';
import { z } from 'zod';
import { hashPassword } from '../auth/passwords';
import { CommandError, parseCommandInput } from '../commandErrors';
import type { Database } from '../db/database';
import { deleteUserSessions } from '../db/owner/sessionRepository';
import { findTenantId } from '../db/owner/tenantRepository';
import { insertUser, updateUserActive } from '../db/owner/userRepository';

const MIN_PASSWORD_LENGTH = 8;

// The phone keeps the signed-in user in its secure store, where a value must stay under 2 KB.
const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;

const newUserSchema = z.object({
  tenantSlug: z.string(),
  email: credentialsSchema.shape.email
    .max(MAX_EMAIL_LENGTH)
    .pipe(z.email({ pattern: z.regexes.unicodeEmail })),
  name: createRequiredTextSchema(1, MAX_NAME_LENGTH),
  role: roleSchema,
  password: credentialsSchema.shape.password.min(MIN_PASSWORD_LENGTH),
});
export type NewUser = z.input<typeof newUserSchema>;

export async function createUser(database: Database, newUser: NewUser): Promise<User> {
  const { tenantSlug, password, ...fields } = parseCommandInput(newUserSchema, newUser, 'user');
  const tenantId = await findTenantId(database, tenantSlug);
  if (!tenantId) throw new CommandError(`No tenant has the slug ${tenantSlug}`);
  const values = { ...fields, tenant_id: tenantId, active: true };
  const user = await insertUser(database, values, await hashPassword(password));
  if (!user) throw new CommandError(`A user with the email ${fields.email} already exists`);
  return user;
}

/** Disabling also ends the user's sessions, so enabling them again revives no token. */
export async function setUserActive(
  database: Database,
  email: string,
  isActive: boolean,
): Promise<User> {
  const input = parseCommandInput(newUserSchema.pick({ email: true }), { email }, 'user');
  return database.transaction().execute(async (transaction) => {
    const user = await updateUserActive(transaction, input.email, isActive);
    if (!user) throw new CommandError(`No user has the email ${input.email}`);
    if (!isActive) await deleteUserSessions(transaction, user.id);
    return user;
  });
}
