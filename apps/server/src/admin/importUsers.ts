import type { User } from '@toeboard/shared';
import { generatePassword, hashPassword } from '../auth/passwords';
import { CommandError, createIssueListError } from '../commandErrors';
import type { Database } from '../db/database';
import { selectUsersByEmail, updateUser } from '../db/owner/userRepository';
import { getTenantId } from './getTenantId';
import type { UserFileRow } from './userFile';
import { validateUserRows, type RowError } from './userRows';
import { saveNewUser, type UserFields } from './users';

/** The hashes of a batch run in parallel on Node's thread pool. */
const HASH_BATCH_SIZE = 50;

export interface CreatedUser extends UserFields {
  password: string;
}

interface HashedUser extends CreatedUser {
  passwordHash: string;
}

/** A row that names an existing account, with that account as it was before the import. */
export interface MatchedUser extends UserFields {
  previous: User;
}

export interface ImportResult {
  created: CreatedUser[];
  matched: MatchedUser[];
}

export function isUserChanged({ name, role, previous }: MatchedUser): boolean {
  return name !== previous.name || role !== previous.role;
}

function assertNoRowErrors(errors: RowError[]): void {
  if (errors.length === 0) return;
  const issues = errors
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .map(({ rowNumber, message }) => `row ${rowNumber}: ${message}`);
  throw createIssueListError('Nothing was imported. Invalid rows', issues);
}

/** Divides the rows into new and existing users, or throws with every invalid row. */
async function planImport(
  database: Database,
  tenantId: string,
  rows: UserFileRow[],
): Promise<{ newUsers: UserFields[]; matched: MatchedUser[] }> {
  const { validRows, errors } = validateUserRows(rows);
  const emails = validRows.map(({ email }) => email);
  const existingUsers = await selectUsersByEmail(database, emails);
  const userByEmail = new Map(existingUsers.map((user) => [user.email, user]));

  const newUsers: UserFields[] = [];
  const matched: MatchedUser[] = [];
  for (const { rowNumber, ...fields } of validRows) {
    const previous = userByEmail.get(fields.email);
    if (!previous) newUsers.push(fields);
    else if (previous.tenant_id === tenantId) matched.push({ ...fields, previous });
    else errors.push({ rowNumber, message: `email "${fields.email}": belongs to another tenant` });
  }
  assertNoRowErrors(errors);
  return { newUsers, matched };
}

async function addGeneratedPassword(fields: UserFields): Promise<HashedUser> {
  const password = generatePassword();
  return { ...fields, password, passwordHash: await hashPassword(password) };
}

/**
 * Creates the new users, and updates the name and role of existing ones, in one transaction. The
 * slow part is hashing, so `onProgress` counts the new users whose password is hashed.
 */
export async function importUsers(
  database: Database,
  tenantSlug: string,
  rows: UserFileRow[],
  onProgress?: (hashedCount: number, totalCount: number) => void,
): Promise<ImportResult> {
  if (rows.length === 0) throw new CommandError('The file has no users below its header row');
  const tenantId = await getTenantId(database, tenantSlug);
  const { newUsers, matched } = await planImport(database, tenantId, rows);

  const created: HashedUser[] = [];
  for (let index = 0; index < newUsers.length; index += HASH_BATCH_SIZE) {
    const batch = newUsers.slice(index, index + HASH_BATCH_SIZE);
    created.push(...(await Promise.all(batch.map(addGeneratedPassword))));
    onProgress?.(created.length, newUsers.length);
  }

  await database.transaction().execute(async (transaction) => {
    for (const user of created) await saveNewUser(transaction, tenantId, user, user.passwordHash);
    for (const { email, name, role } of matched.filter(isUserChanged)) {
      await updateUser(transaction, email, { name, role });
    }
  });
  return { created, matched };
}
