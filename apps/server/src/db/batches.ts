import { sql, type Insertable, type Updateable } from 'kysely';
import type { Transaction } from './database';
import { PREPARED } from './preparedStatements';
import type { Sql } from './Sql';
import type { Tables } from './tables';

/** A select, or a write with a `returning` clause. Undefined when there is nothing to do. */
export type BatchStatement = Sql | undefined;

const IDENTIFIER_LIST = /^\w+(,\w+)*$/;

/**
 * Runs `statements` in one round trip, as the parts of one `with` query, and returns the number of
 * rows that each returned. They run in no set order, and none sees another's changes.
 */
export async function executeBatch<Name extends string>(
  transaction: Transaction,
  statements: Record<Name, BatchStatement>,
): Promise<Partial<Record<Name, number>>> {
  const entries = Object.entries<BatchStatement>(statements).filter(([, statement]) => statement);
  const parts = entries.map(([name, statement]) => sql`${sql.id(name)} as (${statement})`);
  const rowCounts = entries.map(([name]) => `(select count(*)::int from "${name}") as "${name}"`);
  const { rows } = await sql<Record<Name, number>>`${PREPARED}
    with ${sql.join(parts)} select ${sql.raw(rowCounts.join())}
  `.execute(transaction);
  return rows[0] ?? {};
}

function buildColumnList(row: object): Sql {
  const columns = Object.keys(row).join();
  if (!IDENTIFIER_LIST.test(columns)) throw new Error(`row has an invalid column name: ${columns}`);
  return sql.raw(columns);
}

/** With `rows` as one JSON parameter, a statement has the same text for any number of them. */
function buildRowSource(table: keyof Tables, rows: object[]): Sql {
  return sql`json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
}

/**
 * Inserts `rows` in order, with the columns of the first. With `skipConflicts`, a row whose key is
 * in use is left out of the row count instead of failing the batch.
 */
export function buildInsert<Table extends keyof Tables>(
  table: Table,
  rows: Insertable<Tables[Table]>[],
  { skipConflicts = false } = {},
): BatchStatement {
  if (!rows[0]) return undefined;
  const columns = buildColumnList(rows[0]);
  return sql`
    insert into ${sql.id(table)} (${columns})
    select ${columns} from ${buildRowSource(table, rows)}
    ${sql.raw(skipConflicts ? 'on conflict do nothing' : '')}
    returning 1
  `;
}

export function buildUpdate<Table extends keyof Tables>(
  table: Table,
  id: string,
  values: Updateable<Tables[Table]>,
): BatchStatement {
  const columns = buildColumnList(values);
  return sql`
    update ${sql.id(table)}
    set (${columns}) = (select ${columns} from ${buildRowSource(table, [values])})
    where id = ${id}
    returning 1
  `;
}
