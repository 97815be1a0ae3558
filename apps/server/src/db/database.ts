import { Socket } from 'node:net';
import { Kysely, PostgresDialect, sql, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import { createPoolAdapter } from './poolAdapter';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Gives PostgreSQL time to report a statement timeout before its connection is closed. */
const SOCKET_TIMEOUT_FACTOR = 1.5;

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    fallback_application_name: 'toeboard',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

/**
 * pg reports a lost connection twice: it rejects the affected queries, and emits an `error` event
 * that ends the process unless it has a listener.
 */
export function ignoreErrorEvents(emitter: NodeJS.EventEmitter): void {
  emitter.on('error', () => undefined);
}

/** Reads dates and timestamps as the strings that the API uses. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

/**
 * PostgreSQL cancels a slow statement, and releases the locks of a client that has gone silent.
 * When PostgreSQL itself is silent, the socket is destroyed. pg's `query_timeout` would instead
 * return the connection to the pool with its statement, which may be a BEGIN, still pending.
 */
function getTimeoutConfig(statementTimeoutMs: number): pg.ClientConfig {
  const socketTimeoutMs = statementTimeoutMs * SOCKET_TIMEOUT_FACTOR;
  return {
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: socketTimeoutMs,
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(socketTimeoutMs, () => socket.destroy());
    },
  };
}

/**
 * Opens a connection pool as the database's owner. Close it with `destroy()`. Without
 * `statementTimeoutMs`, a statement has no time limit.
 */
export function openDatabase(
  databaseUrl: string,
  { statementTimeoutMs }: { statementTimeoutMs?: number } = {},
): Database {
  const pool = new pg.Pool({
    ...getConnectionConfig(databaseUrl),
    ...(statementTimeoutMs ? getTimeoutConfig(statementTimeoutMs) : {}),
    max: POOL_SIZE,
    types: createTypeParsers(),
  });
  ignoreErrorEvents(pool);
  pool.on('connect', ignoreErrorEvents);
  return new Kysely({ dialect: new PostgresDialect({ pool: createPoolAdapter(pool) }) });
}

/** Rejects when the database does not answer. */
export async function checkConnection(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
