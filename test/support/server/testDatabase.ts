import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { describeConnectionError, runMigrations } from '../../../apps/server/src';
import { getDevDatabaseUrl } from '../../../dev/databaseUrl';

export interface TestDatabase {
  name: string;
  databaseUrl: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement about a whole database or a role, from the server's `postgres` database. */
export async function runMaintenanceStatement(
  statement: string,
  serverUrl = getDevDatabaseUrl(),
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(serverUrl, 'postgres');
  const client = new pg.Client(maintenanceUrl);
  await client.connect().catch((error: Error) => {
    throw new Error(describeConnectionError(maintenanceUrl, error));
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function copyDatabase(templateName: string, serverUrl: string): Promise<TestDatabase> {
  const name = `toeboard_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
    serverUrl,
  );
  return {
    name,
    databaseUrl: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(`drop database if exists ${name} with (force)`, serverUrl),
  };
}

/** Creates a database without tables, owned by the role in `serverUrl`. */
export function createEmptyDatabase(serverUrl = getDevDatabaseUrl()): Promise<TestDatabase> {
  return copyDatabase('template0', serverUrl);
}

/** Creates a migrated database on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  if (templateName) return copyDatabase(templateName, getDevDatabaseUrl());

  const database = await createEmptyDatabase();
  try {
    await runMigrations(database.databaseUrl);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
