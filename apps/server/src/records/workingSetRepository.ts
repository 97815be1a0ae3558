import {
  isReviewer,
  WORKING_SET,
  type Actor,
  type ManifestEntry,
  type RecordTable,
} from '@toeboard/shared';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import type { Sql } from '../db/Sql';

// The working set is a union of small queries, each answered by one index range. None of them
// visits records that were finished long ago, so the cost does not grow with closed history.

/** The columns that hold `getParticipantIds` of each table. */
export const PARTICIPANT_COLUMNS: Record<RecordTable, string[]> = {
  reports: ['author_id'],
  inspections: ['assignee_id'],
  corrective_actions: ['owner_id', 'raised_by'],
};

const IS_UNFINISHED = sql`finished_at is null`;
const IS_RECENTLY_FINISHED = sql`
  finished_at >= now() - make_interval(days => ${WORKING_SET.finishedRetentionDays})
`;

/** `= any(array(...))` makes the planner start from the unfinished records, unlike a join. */
const LINK_CONDITIONS: Record<RecordTable, Sql[]> = {
  reports: [
    sql`id = any(array(
      select source_id from corrective_actions where source_type = 'report' and ${IS_UNFINISHED}
    ))`,
  ],
  inspections: [
    sql`id = any(array(
      select inspection_id from inspection_answers where id = any(array(
        select source_id from corrective_actions
        where source_type = 'inspection_answer' and ${IS_UNFINISHED}
      ))
    ))`,
  ],
  corrective_actions: [
    sql`source_type = 'report' and source_id = any(array(
      select id from reports where ${IS_UNFINISHED}
    ))`,
    sql`source_type = 'inspection_answer' and source_id = any(array(
      select id from inspection_answers where inspection_id = any(array(
        select id from inspections where ${IS_UNFINISHED}
      ))
    ))`,
  ],
};

function buildUnion(queries: Sql[]): Sql {
  const operands = queries.map((query) => sql`(${query})`);
  return sql.join(operands, sql` union `);
}

function buildEntryQuery(table: RecordTable, condition: Sql): Sql {
  return sql`
    select ${sql.lit(table)} as "table", id, received_at, updated_at
    from ${sql.table(table)} where ${condition}
  `;
}

function buildParticipantConditions(table: RecordTable, actor: Actor): Sql[] {
  return PARTICIPANT_COLUMNS[table].map((column) => sql`${sql.ref(column)} = ${actor.id}`);
}

/** Visible records that are unfinished, recently finished, or linked to an unfinished record. */
function buildCurrentRecordQueries(table: RecordTable, actor: Actor): Sql[] {
  const scopes = isReviewer(actor.role) ? [sql`true`] : buildParticipantConditions(table, actor);
  const conditions = [IS_UNFINISHED, IS_RECENTLY_FINISHED, ...LINK_CONDITIONS[table]];
  return scopes.flatMap((scope) =>
    conditions.map((condition) => buildEntryQuery(table, sql`${scope} and ${condition}`)),
  );
}

/** The actor's own records that the server received last, counted across `tables`. */
function buildOwnRecordQuery(tables: RecordTable[], actor: Actor): Sql {
  const latest = sql`order by received_at desc, id desc limit ${WORKING_SET.ownRecordCount}`;
  const queries = tables.flatMap((table) =>
    buildParticipantConditions(table, actor).map(
      (condition) => sql`${buildEntryQuery(table, condition)} ${latest}`,
    ),
  );
  return sql`select * from (${buildUnion(queries)}) as own_records ${latest}`;
}

/** Lists the actor's working set within `tables`, ordered by id and then by table. */
export async function selectWorkingSetEntries(
  transaction: Transaction,
  actor: Actor,
  tables: RecordTable[],
  page?: { after: ManifestEntry | undefined; limit: number },
): Promise<ManifestEntry[]> {
  if (tables.length === 0) return [];
  const workingSet = buildUnion([
    ...tables.flatMap((table) => buildCurrentRecordQueries(table, actor)),
    buildOwnRecordQuery(tables, actor),
  ]);
  const after = page?.after;
  const { rows } = await sql<ManifestEntry>`
    select "table", id, updated_at from (${workingSet}) as working_set
    where ${after ? sql`(id, "table") > (${after.id}, ${after.table})` : sql`true`}
    order by id, "table"
    limit ${page?.limit ?? null}
  `.execute(transaction);
  return rows;
}
