import {
  applyTenant,
  createUser,
  findAccountByEmail,
  openDatabase,
  runMigrations,
  type Database,
} from '../../apps/server/src';
import { findTenantId } from '../../apps/server/src/db/owner/tenantRepository';
import { ALL_DEMO_USERS, DEMO_TENANTS } from '../demo';
import { DEMO_HISTORIES } from '../demo-history';
import { createDatabaseIfMissing } from './createDatabase';
import { seedHistory } from './seedHistory';

async function hasReports(database: Database, tenantSlug: string): Promise<boolean> {
  const report = await database
    .selectFrom('reports')
    .innerJoin('tenants', 'tenants.id', 'reports.tenant_id')
    .select('reports.id')
    .where('tenants.slug', '=', tenantSlug)
    .limit(1)
    .executeTakeFirst();
  return report !== undefined;
}

/** Adds only what is missing, so that a developer's changes to the demo data survive a restart. */
async function seedDemoData(database: Database, mediaDirectory: string): Promise<void> {
  for (const tenant of DEMO_TENANTS) {
    if (!(await findTenantId(database, tenant.slug))) await applyTenant(database, tenant);
  }
  for (const user of ALL_DEMO_USERS) {
    if (!(await findAccountByEmail(database, user.email))) await createUser(database, user);
  }
  for (const history of DEMO_HISTORIES) {
    const isSeeded = await hasReports(database, history.tenant.slug);
    if (!isSeeded) await seedHistory(database, mediaDirectory, history);
  }
}

/** Creates, migrates and seeds the development database. */
export async function prepareDatabase(databaseUrl: string, mediaDirectory: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);
  const database = openDatabase(databaseUrl);
  try {
    await seedDemoData(database, mediaDirectory);
  } finally {
    await database.destroy();
  }
}
