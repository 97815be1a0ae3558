import type { Media } from '@toeboard/shared';
import { sql } from 'kysely';
import pg from 'pg';
import type { Transaction } from './database';

// These are advisory locks, held until the transaction ends. Unlike a row lock, one also covers a
// row that does not exist yet.

/** Sorting the keys keeps two transactions from waiting for each other. */
export function formatLockStatements(keys: string[]): string {
  return [...new Set(keys)]
    .sort()
    .map((key) => `select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(key)}, 0));`)
    .join('');
}

async function acquireLocks(transaction: Transaction, keys: string[]): Promise<void> {
  await sql.raw(formatLockStatements(keys)).execute(transaction);
}

export function getRecordLockKeys(recordId: string): string[] {
  return [`record:${recordId}`];
}

export function lockRecord(transaction: Transaction, recordId: string): Promise<void> {
  return acquireLocks(transaction, getRecordLockKeys(recordId));
}

type MediaKey = Pick<Media, 'id' | 'uploader_id' | 'parent_type'>;

function getFileKey({ id, uploader_id }: MediaKey): string {
  return `media:${uploader_id}:${id}`;
}

/**
 * One inspection can list 5,000 files, and a lock for each could fill PostgreSQL's shared lock
 * table. A user's inspection files therefore share one.
 */
function getAttachmentKey(item: MediaKey): string {
  return item.parent_type === 'inspection_answer'
    ? `inspection-media:${item.uploader_id}`
    : getFileKey(item);
}

/** Taken to list files. It excludes their uploads, so whichever comes second sees the first. */
export function lockMedia(transaction: Transaction, items: MediaKey[]): Promise<void> {
  return acquireLocks(transaction, items.map(getAttachmentKey));
}

/** Held to store a file. They also exclude another upload of the same id, for any parent. */
export function getUploadLockKeys(file: MediaKey): string[] {
  return [getFileKey(file), getAttachmentKey(file)];
}

export function lockSchedule(transaction: Transaction, scheduleId: string): Promise<void> {
  return acquireLocks(transaction, [`schedule:${scheduleId}`]);
}

export function lockTenant(transaction: Transaction, slug: string): Promise<void> {
  return acquireLocks(transaction, [`tenant:${slug}`]);
}

export function lockPasswordFailures(transaction: Transaction, emailHash: string): Promise<void> {
  return acquireLocks(transaction, [`password-failures:${emailHash}`]);
}
