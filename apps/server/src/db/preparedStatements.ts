import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARKER = '/* prepared */';

/**
 * Marks a statement that each connection parses and plans once. Use it for frequent inserts and key
 * lookups with few variants of their text, because a connection keeps every variant. Name the result
 * columns: a prepared `select *` fails after another process's migration adds a column.
 */
export const PREPARED = sql.raw(MARKER);

/** pg prepares a statement only if it has a name, and Kysely gives it none. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!text.includes(MARKER)) return undefined;
    if (!nameByText.has(text)) nameByText.set(text, `statement_${nameByText.size}`);
    return nameByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: getStatementName(text), text, values });
      // The cast covers the overload of `query` for cursors, which this server does not configure.
      return { query, release: client.release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
