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
import { createDatabaseIfMissing } from './createDatabase';

/** Adds only what is missing, so that a developer's changes to the demo data survive a restart. */
async function seedDemoData(database: Database): Promise<void> {
  for (const tenant of DEMO_TENANTS) {
    if (!(await findTenantId(database, tenant.slug))) await applyTenant(database, tenant);
  }
  for (const user of ALL_DEMO_USERS) {
    if (!(await findAccountByEmail(database, user.email))) await createUser(database, user);
  }
}

/** Creates, migrates and seeds the development database. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);
  const database = openDatabase(databaseUrl);
  try {
    await seedDemoData(database);
  } finally {
    await database.destroy();
  }
}
