import pg from 'pg';
import { describeConnectionError } from '../../apps/server/src';
import { CommandError } from '../../apps/server/src/commandErrors';
import { getConnectionConfig } from '../../apps/server/src/db/database';

const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? '');
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  await runStatement(
    maintenanceUrl.href,
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

function describeFailure(databaseUrl: string, error: Error): string {
  if (!hasSqlState(error, INSUFFICIENT_PRIVILEGE)) {
    const example = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/toeboard_dev npm run dev';
    return `${describeConnectionError(databaseUrl, error)}\nFor example: ${example}`;
  }
  const { user = '', host, port, database } = new pg.Client(databaseUrl);
  return (
    `Cannot set up the database ${user}@${host}:${port}/${database}: ${error.message}.\n` +
    `As a superuser, run: ALTER ROLE ${pg.escapeIdentifier(user)} CREATEDB CREATEROLE;`
  );
}

/** Throws a `CommandError` with the address that it tried and the fix. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: unknown) => {
      if (!hasSqlState(error, UNKNOWN_DATABASE)) throw error;
      return createDatabase(databaseUrl);
    });
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new CommandError(describeFailure(databaseUrl, error), { cause: error });
  }
}
