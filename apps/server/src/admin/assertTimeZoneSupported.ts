import { sql } from 'kysely';
import { createIssueListError } from '../commandErrors';
import type { Database } from '../db/database';
import { hasSqlState } from '../db/sqlStates';

/** Node accepts old names, such as Asia/Calcutta, that some builds of PostgreSQL omit. */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  try {
    await sql`select now() at time zone ${timeZone}`.execute(database);
  } catch (error) {
    if (!hasSqlState(error, 'invalid_parameter_value')) throw error;
    throw createIssueListError('Invalid tenant file', [
      `time_zone: PostgreSQL has no time zone ${timeZone}; use its current IANA name`,
    ]);
  }
}
