import { createHash } from 'node:crypto';
import { createApiError } from '@toeboard/shared';
import type { Database } from '../db/database';
import { lockPasswordFailures } from '../db/locks';
import {
  deleteAccountFailures,
  deleteExpiredFailures,
  insertFailure,
  selectFailureLifetimes,
  type FailureKey,
} from '../db/owner/passwordFailureRepository';
import { findAccountByEmail, type Account } from '../db/owner/userRepository';
import { verifyPassword } from './passwords';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MINUTES = 15;

interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

async function assertUnderLimit(database: Database, key: FailureKey): Promise<void> {
  const lifetimesSeconds = await selectFailureLifetimes(database, key);
  const retryAfterSeconds = lifetimesSeconds[MAX_FAILURE_COUNT - 1];
  if (retryAfterSeconds === undefined) return;
  const error = createApiError(
    'rate_limited',
    `reached the limit of ${MAX_FAILURE_COUNT} wrong passwords in ${WINDOW_MINUTES} minutes`,
  );
  throw Object.assign(error, { headers: { 'retry-after': String(retryAfterSeconds) } });
}

/**
 * Returns the account if the password is its own, and otherwise counts a failure for the e-mail and
 * client address together. At the limit it throws `rate_limited`, whatever the password.
 */
export async function verifyPasswordAttempt(
  database: Database,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<Account | undefined> {
  const key = { email_hash: hashEmail(email), client_address: clientAddress };
  await assertUnderLimit(database, key);

  const account = await findAccountByEmail(database, email);
  const isCorrect = await verifyPassword(password, account?.passwordHash);

  // Parallel attempts all pass the first check, so each result is released only after a second
  // check under the lock. No connection is held during the slow hash.
  return database.transaction().execute(async (transaction) => {
    await lockPasswordFailures(transaction, key.email_hash);
    await assertUnderLimit(transaction, key);
    if (isCorrect) return account;
    await insertFailure(transaction, key, WINDOW_MINUTES * 60);
    await deleteExpiredFailures(transaction);
    return undefined;
  });
}

export function clearPasswordFailures(database: Database, email: string): Promise<void> {
  return deleteAccountFailures(database, hashEmail(email));
}
