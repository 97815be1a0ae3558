import { sql } from 'kysely';
import type { Transaction } from './database';

// These are advisory locks, held until the transaction ends. Unlike a row lock, one also covers a
// row that does not exist yet.

/** Sorting the keys keeps two transactions from waiting for each other. */
async function acquireLocks(transaction: Transaction, keys: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(key, 0))
    from unnest(${keys.toSorted()}::text[]) as key
  `.execute(transaction);
}

export function lockRecord(transaction: Transaction, recordId: string): Promise<void> {
  return acquireLocks(transaction, [`record:${recordId}`]);
}

/** Taken both to store a file and to list it, so whichever comes second sees the first. */
export function lockMedia(
  transaction: Transaction,
  items: { id: string; uploader_id: string }[],
): Promise<void> {
  const keys = items.map(({ id, uploader_id }) => `media:${uploader_id}:${id}`);
  return acquireLocks(transaction, keys);
}

export function lockTenant(transaction: Transaction, slug: string): Promise<void> {
  return acquireLocks(transaction, [`tenant:${slug}`]);
}
