import type { RecordTable } from '@toeboard/shared';
import { sql } from 'kysely';
import { buildSearchCondition, type Search } from '../../reporting/searchConditions';
import type { Database } from '../database';
import type { Sql } from '../Sql';

/** A record's position in a result. `time` keeps PostgreSQL's microseconds. */
export interface SortKey {
  time: string;
  id: string;
}

export interface PageRange {
  sortTime: Sql;
  after: SortKey | undefined;
  limit: number;
}

/** Newest first. Runs as the owner, because a text match cannot use an index under a policy. */
export async function selectSortKeys(
  database: Database,
  search: Search,
  { sortTime, after, limit }: PageRange,
): Promise<SortKey[]> {
  const { rows } = await sql<SortKey>`
    select id, to_char(${sortTime} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') as time
    from ${sql.table(search.table)}
    where ${buildSearchCondition(search)}
      and ${after ? sql`(${sortTime}, id) < (${after.time}, ${after.id})` : sql`true`}
    order by ${sortTime} desc, id desc
    limit ${limit}
  `.execute(database);
  return rows;
}

export async function selectUnindexedIds(
  database: Database,
  table: RecordTable,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom(table)
    .select('id')
    .where('search_terms', 'is', null)
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

/** Leaves alone a row that a write has indexed meanwhile. */
export async function setMissingSearchTerms(
  database: Database,
  table: RecordTable,
  id: string,
  searchVector: string,
): Promise<void> {
  await database
    .updateTable(table)
    .set({ search_terms: searchVector })
    .where('id', '=', id)
    .where('search_terms', 'is', null)
    .execute();
}
