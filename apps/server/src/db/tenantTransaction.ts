import { sql } from 'kysely';
import type { Database, Transaction } from './database';
import { buildLockQuery } from './locks';
import { PREPARED } from './preparedStatements';

/**
 * Runs `operation` as the unprivileged role, for which row-level security hides every row outside
 * `tenantId`.
 */
export function withTenantTransaction<Result>(
  database: Database,
  tenantId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return withLockedTenantTransaction(database, { tenantId, lockKeys: [] }, operation);
}

/** Like `withTenantTransaction`, and takes advisory locks without a further round trip. */
export function withLockedTenantTransaction<Result>(
  database: Database,
  { tenantId, lockKeys }: { tenantId: string; lockKeys: string[] },
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // The time zone is fixed because it decides how timestamps are written in JSON.
    await sql`${PREPARED}
      select
        set_config('role', 'toeboard_app', true),
        set_config('app.tenant_id', ${tenantId}, true),
        set_config('timezone', 'UTC', true),
        (${buildLockQuery(lockKeys)})
    `.execute(transaction);
    return operation(transaction);
  });
}
