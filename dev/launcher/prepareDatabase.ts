import {
  applyTenant,
  createUser,
  findAccountByEmail,
  openDatabase,
  runMigrations,
  type Database,
} from '../../apps/server/src';
import { findTenantId } from '../../apps/server/src/db/owner/tenantRepository';
import { DEMO_HISTORIES } from '../demo-history';
import { createDatabaseIfMissing } from './createDatabase';
import { seedHistory } from './seedHistory';

/** Adds only what is missing, so that a developer's changes to the demo data survive a restart. */
async function seedDemoData(database: Database, mediaDirectory: string): Promise<void> {
  for (const history of DEMO_HISTORIES) {
    const isNewTenant = !(await findTenantId(database, history.tenant.slug));
    if (isNewTenant) await applyTenant(database, history.tenant);
    for (const user of Object.values(history.users)) {
      if (!(await findAccountByEmail(database, user.email))) await createUser(database, user);
    }
    if (isNewTenant) await seedHistory(database, mediaDirectory, history);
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
