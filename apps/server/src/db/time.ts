import { sql, type RawBuilder } from 'kysely';

/** A time on the database's clock, which every process shares. `seconds` may be negative. */
export function addSecondsToNow(seconds: number): RawBuilder<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}
