import { sql } from 'kysely';
import pg from 'pg';
import type { Database, Transaction } from './database';
import { formatLockStatements } from './locks';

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
  // Without parameters, these share BEGIN's round trip (see `poolAdapter.ts`). The time zone is
  // fixed because it decides how timestamps are written in JSON.
  const openingStatements = sql.raw(`
    set local role toeboard_app;
    set local app.tenant_id = ${pg.escapeLiteral(tenantId)};
    set local timezone = 'UTC';
    ${formatLockStatements(lockKeys)}
  `);
  return database.transaction().execute(async (transaction) => {
    await openingStatements.execute(transaction);
    return operation(transaction);
  });
}
