import pg from 'pg';
import { CommandError } from './commandErrors';
import { describeConnectionError, isDatabaseUnavailableError } from './db/connectionErrors';
import { readDatabaseUrl } from './settings';

const INSUFFICIENT_PRIVILEGE = '42501';

function describeFailure(error: unknown): string {
  if (error instanceof CommandError) return error.message;
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    return `${error.message}. The role in DATABASE_URL must own the database and have CREATEROLE.`;
  }
  if (isDatabaseUnavailableError(error)) {
    return describeConnectionError(readDatabaseUrl(process.env), error);
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

/** Prints why the server did not start or an admin command failed, and sets the exit code. */
export function reportFailure(error: unknown): void {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
