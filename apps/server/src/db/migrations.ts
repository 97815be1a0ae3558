import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CommandError } from '../commandErrors';
import { describeConnectionError } from './connectionErrors';
import { getConnectionConfig, ignoreErrorEvents } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies the pending migrations in one transaction and returns their names. Processes that start
 * together wait for each other.
 */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  ignoreErrorEvents(client);
  try {
    await client.connect().catch((error: Error) => {
      throw new CommandError(describeConnectionError(databaseUrl, error), { cause: error });
    });
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
