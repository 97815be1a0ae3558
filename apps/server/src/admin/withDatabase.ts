import pg from 'pg';
import { CommandError } from '../commandErrors';
import { describeConnectionError } from '../db/connectionErrors';
import { checkConnection, openDatabase, type Database } from '../db/database';
import { readDatabaseUrl } from '../settings';

const UNDEFINED_TABLE = '42P01';

/** Runs one command against the database that DATABASE_URL names. */
export async function withDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = readDatabaseUrl(process.env);
  const database = openDatabase(databaseUrl);
  try {
    await checkConnection(database).catch((error: Error) => {
      throw new CommandError(describeConnectionError(databaseUrl, error), { cause: error });
    });
    return await operation(database);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
      throw new CommandError('The database has pending migrations. Run: npm run admin -- migrate');
    }
    throw error;
  } finally {
    await database.destroy();
  }
}
