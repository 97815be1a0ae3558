import { mediaSchema, mediaUploadSchema, type Media } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import { PREPARED } from '../db/preparedStatements';
import type { RecordLink, Tables } from '../db/tables';

/** Keeps a statement far below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

const UPLOAD_COLUMNS = mediaUploadSchema.keyof().options;
const MEDIA_COLUMNS = mediaSchema.keyof().options.map((name) => `media.${name}` as const);

export type StoredFile = Omit<Tables['media_files'], 'received_at'>;

/** An item of a record's media list. `content_type` is null until its uploader sends a file. */
export type MediaListing = RecordLink & Media & { content_type: string | null };

/** Returns the files that any user of the tenant uploaded under one of `ids`. */
export function selectFiles(transaction: Transaction, ids: string[]): Promise<StoredFile[]> {
  return transaction.selectFrom('media_files').selectAll().where('id', 'in', ids).execute();
}

export function findFile(
  transaction: Transaction,
  id: string,
  uploaderId: string,
): Promise<StoredFile | undefined> {
  return transaction
    .selectFrom('media_files')
    .select(UPLOAD_COLUMNS)
    .select(['tenant_id', 'uploader_id', 'remote_key', 'content_type', 'size_bytes'])
    .where('id', '=', id)
    .where('uploader_id', '=', uploaderId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export async function insertFile(transaction: Transaction, file: StoredFile): Promise<void> {
  await transaction.insertInto('media_files').values(file).modifyEnd(PREPARED).execute();
}

/** Devices choose ids, so several records can list one. The first to have used it comes first. */
export function selectListings(transaction: Transaction, id: string): Promise<MediaListing[]> {
  return transaction
    .selectFrom('media')
    .leftJoin('media_files', (join) =>
      join
        .onRef('media_files.id', '=', 'media.id')
        .onRef('media_files.uploader_id', '=', 'media.uploader_id'),
    )
    .select(MEDIA_COLUMNS)
    .select(['media.tenant_id', 'media.record_type', 'media.record_id'])
    .select('media_files.content_type')
    .where('media.id', '=', id)
    .orderBy(sql`least(media.listed_at, media_files.received_at)`)
    .orderBy('media.remote_key', (order) => order.asc().nullsLast())
    .modifyEnd(PREPARED)
    .execute();
}

export async function insertMediaItems(
  transaction: Transaction,
  link: RecordLink,
  items: Media[],
): Promise<void> {
  const rows = items.map((item) => ({ ...item, ...link }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    await transaction.insertInto('media').values(batch).execute();
  }
}

export async function updateUploadState(
  transaction: Transaction,
  { record_type, record_id, id, remote_key, size_bytes, upload_state }: MediaListing,
): Promise<void> {
  await transaction
    .updateTable('media')
    .set({ remote_key, size_bytes, upload_state })
    .where((where) => where.and({ record_type, record_id, id }))
    .execute();
}

export async function deleteMediaItems(
  transaction: Transaction,
  { record_type, record_id }: RecordLink,
  items: Media[],
): Promise<void> {
  if (items.length === 0) return;
  const ids = items.map(({ id }) => id);
  await transaction
    .deleteFrom('media')
    .where((where) => where.and({ record_type, record_id }))
    .where('id', 'in', ids)
    .execute();
}
