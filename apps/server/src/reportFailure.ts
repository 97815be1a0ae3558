import { CommandError } from './commandErrors';
import { describeConnectionError, isDatabaseUnavailableError } from './db/connectionErrors';
import { hasSqlState } from './db/sqlStates';
import { getErrorMessage } from './getErrorMessage';
import { readDatabaseUrl } from './settings';

function describeFailure(error: unknown): string {
  if (error instanceof CommandError) return error.message;
  if (hasSqlState(error, 'insufficient_privilege')) {
    return `${getErrorMessage(error)}. The role in DATABASE_URL must own the database and have CREATEROLE.`;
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
