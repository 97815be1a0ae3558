import { mediaSchema, type Media } from '@toeboard/shared';
import { sql } from 'kysely';
import { buildInsert, executeBatch, type BatchStatement } from '../db/batches';
import type { Transaction } from '../db/database';
import { PREPARED } from '../db/preparedStatements';
import type { RecordLink, Tables } from '../db/tables';

const FILE_COLUMNS = sql`
  id, tenant_id, uploader_id, parent_type, parent_id, kind, remote_key, content_type, size_bytes
`;
const MEDIA_COLUMNS = mediaSchema.keyof().options.map((name) => `media.${name}` as const);

export type StoredFile = Omit<Tables['media_files'], 'received_at'>;

/** An item of a record's media list. `content_type` is null until its uploader sends a file. */
export type MediaListing = RecordLink & Media & { content_type: string | null };

/** Returns the files that any user of the tenant uploaded under one of `ids`. */
export async function selectFiles(transaction: Transaction, ids: string[]): Promise<StoredFile[]> {
  const { rows } = await sql<StoredFile>`${PREPARED}
    select ${FILE_COLUMNS} from media_files where id = any(${ids})
  `.execute(transaction);
  return rows;
}

export async function findFile(
  transaction: Transaction,
  id: string,
  uploaderId: string,
): Promise<StoredFile | undefined> {
  const { rows } = await sql<StoredFile>`${PREPARED}
    select ${FILE_COLUMNS} from media_files where id = ${id} and uploader_id = ${uploaderId}
  `.execute(transaction);
  return rows[0];
}

/** `isListed` is true when a record's media list already has the file's id. */
export async function insertFile(
  transaction: Transaction,
  file: StoredFile,
): Promise<{ isListed: boolean }> {
  const rowCounts = await executeBatch(transaction, {
    file: buildInsert('media_files', [file]),
    listings: sql`select from media where id = ${file.id}`,
  });
  return { isListed: Boolean(rowCounts.listings) };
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

/** Only a record of another tenant can conflict, and `saveRecord` refuses the use of its id. */
export function buildMediaInsert(link: RecordLink, items: Media[]): BatchStatement {
  const rows = items.map((item) => ({ ...item, ...link }));
  return buildInsert('media', rows, { skipConflicts: true });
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

export function buildMediaDelete(
  { record_type, record_id }: RecordLink,
  items: Media[],
): BatchStatement {
  if (items.length === 0) return undefined;
  const ids = items.map(({ id }) => id);
  return sql`
    delete from media
    where record_type = ${record_type} and record_id = ${record_id} and id = any(${ids})
    returning 1
  `;
}
