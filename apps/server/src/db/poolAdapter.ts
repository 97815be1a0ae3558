import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { getStatementName } from './preparedStatements';

/**
 * Passes Kysely's statements to pg. It names those that are marked `PREPARED`, and holds BEGIN back
 * so that it can share a round trip with the transaction's first statement.
 */
class ClientAdapter {
  private isBeginPending = false;

  constructor(private readonly client: pg.PoolClient) {}

  async query(text: string, values: unknown[]): Promise<unknown> {
    if (text === 'begin') {
      this.isBeginPending = true;
      return { rows: [] };
    }
    if (this.isBeginPending) {
      this.isBeginPending = false;
      // Only a query without parameters can hold several statements.
      if (values.length === 0) return this.queryWithBegin(text);
      await this.client.query('begin');
    }
    return this.client.query({ name: getStatementName(text), text, values });
  }

  release(shouldDiscard?: boolean): void {
    this.client.release(shouldDiscard);
  }

  /** pg returns an array with a result for each statement, and Kysely expects only the last. */
  private async queryWithBegin(text: string): Promise<unknown> {
    const results = await this.client.query(`begin; ${text}`);
    return Array.isArray(results) ? results.at(-1) : results;
  }
}

export function createPoolAdapter(pool: pg.Pool): PostgresPool {
  return {
    // The cast covers the overload of `query` for cursors, which this server does not configure.
    connect: async () => new ClientAdapter(await pool.connect()) as unknown as PostgresPoolClient,
    end: () => pool.end(),
  };
}
