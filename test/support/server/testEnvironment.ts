import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { User } from '@toeboard/shared';
import { CompiledQuery } from 'kysely';
import {
  applyTenant,
  createUser,
  openDatabase,
  setUserActive,
  type Database,
  type NewUser,
  type TenantFile,
} from '../../../apps/server/src';
import { createTestDatabase, type TestDatabase } from './testDatabase';

/** The state that server processes share, and an administrator's access to it. */
export interface TestEnvironment {
  databaseUrl: string;
  mediaDirectory: string;
  jwtSecret: string;
  /** A pool of the database's owner, to which row-level security does not apply. */
  database: Database;
  /** Runs SQL as the owner. Timestamps are ISO strings, and `count(*)` needs a cast to `int`. */
  query: <Row = Record<string, unknown>>(sql: string, values?: unknown[]) => Promise<Row[]>;
  applyTenant: (tenantFile: TenantFile) => Promise<string[]>;
  createUser: (newUser: NewUser) => Promise<User>;
  setUserActive: (email: string, isActive: boolean) => Promise<User>;
  /** Drops the database and deletes the media directory. */
  destroy: () => Promise<void>;
}

export async function createTestEnvironment(testDatabase?: TestDatabase): Promise<TestEnvironment> {
  const { databaseUrl, drop } = testDatabase ?? (await createTestDatabase());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-media-'));
  // Its own application_name lets a test terminate the server's connections and keep these.
  const ownerUrl = new URL(databaseUrl);
  ownerUrl.searchParams.set('application_name', 'toeboard-test');
  const database = openDatabase(ownerUrl.href);
  return {
    databaseUrl,
    mediaDirectory,
    jwtSecret: randomBytes(32).toString('hex'),
    database,
    query: async <Row>(sql: string, values: unknown[] = []) =>
      (await database.executeQuery<Row>(CompiledQuery.raw(sql, values))).rows,
    applyTenant: (tenantFile) => applyTenant(database, tenantFile),
    createUser: (newUser) => createUser(database, newUser),
    setUserActive: (email, isActive) => setUserActive(database, email, isActive),
    destroy: async () => {
      await database.destroy();
      await drop();
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
