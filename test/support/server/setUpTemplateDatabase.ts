import { createTestDatabase } from './testDatabase';

/** Global setup: migrates the database that `createTestDatabase` then copies. */
export default async function setUpTemplateDatabase() {
  const { name, drop } = await createTestDatabase();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return drop;
}
