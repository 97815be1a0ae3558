import { sql } from 'kysely';
import pg from 'pg';
import { CommandError } from '../commandErrors';
import type { Database } from '../db/database';

const INVALID_PARAMETER_VALUE = '22023';

/** Node accepts old names, such as Asia/Calcutta, that some builds of PostgreSQL omit. */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  try {
    await sql`select now() at time zone ${timeZone}`.execute(database);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE)) throw error;
    throw new CommandError(
      `Invalid tenant file:\n  time_zone: PostgreSQL has no time zone ${timeZone}; use its current IANA name`,
      { cause: error },
    );
  }
}
