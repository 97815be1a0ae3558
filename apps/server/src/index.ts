export { applyTenant } from './admin/applyTenant';
export type { TenantFile } from './admin/tenantFile';
export { createUser, setUserActive, type NewUser } from './admin/users';
export { describeConnectionError } from './db/connectionErrors';
export { openDatabase, type Database } from './db/database';
export { runMigrations } from './db/migrations';
export { findAccountByEmail } from './db/owner/userRepository';
export { startServer } from './server';
export type { Settings } from './settings';
