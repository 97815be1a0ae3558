import pg from 'pg';
import { CommandError } from '../../apps/server/src/commandErrors';
import {
  describeConnectionError,
  formatDatabaseAddress,
} from '../../apps/server/src/db/connectionErrors';
import { getConnectionConfig } from '../../apps/server/src/db/database';
import { hasSqlState } from '../../apps/server/src/db/sqlStates';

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
  if (!hasSqlState(error, 'insufficient_privilege')) {
    const example = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/toeboard_dev npm run dev';
    return `${describeConnectionError(databaseUrl, error)}\nFor example: ${example}`;
  }
  const { user = '' } = new pg.Client(databaseUrl);
  return (
    `Cannot set up the database ${formatDatabaseAddress(databaseUrl)}: ${error.message}.\n` +
    `As a superuser, run: ALTER ROLE ${pg.escapeIdentifier(user)} CREATEDB CREATEROLE;`
  );
}

/** Throws a `CommandError` with the address that it tried and the fix. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: unknown) => {
      if (!hasSqlState(error, 'invalid_catalog_name')) throw error;
      return createDatabase(databaseUrl);
    });
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new CommandError(describeFailure(databaseUrl, error), { cause: error });
  }
}
