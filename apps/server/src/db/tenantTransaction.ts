import { sql } from 'kysely';
import type { Database, Transaction } from './database';
import { PREPARED } from './preparedStatements';

/**
 * Runs `operation` as the unprivileged role, for which row-level security hides every row outside
 * `tenantId`. The time zone is fixed because it decides how timestamps are written in JSON.
 */
export function withTenantTransaction<Result>(
  database: Database,
  tenantId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`${PREPARED}
      select
        set_config('role', 'toeboard_app', true),
        set_config('app.tenant_id', ${tenantId}, true),
        set_config('timezone', 'UTC', true)
    `.execute(transaction);
    return operation(transaction);
  });
}
