import { CommandError } from '../commandErrors';
import { describeConnectionError } from '../db/connectionErrors';
import { checkConnection, openDatabase, type Database } from '../db/database';
import { hasSqlState } from '../db/sqlStates';
import { readDatabaseUrl } from '../settings';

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
    if (hasSqlState(error, 'undefined_table')) {
      throw new CommandError('The database has pending migrations. Run: npm run admin -- migrate');
    }
    throw error;
  } finally {
    await database.destroy();
  }
}
