import type { RawBuilder } from 'kysely';

/** A fragment of a statement, built with Kysely's `sql` tag. */
export type Sql = RawBuilder<unknown>;
