import { createHttpBackendClient, type BackendClient, type Role } from '@toeboard/shared';
import { afterAll, beforeAll } from 'vitest';
import { WebSocket } from 'ws';
import type { TenantFile, UserInput } from '../../dev/demo';
import { FakeBackend } from '../../dev/fake-backend';
import { buildTenantFile, buildUserInput } from '../support/builders';
import { startTestServer, type TestServer } from '../support/server';
import { signInUser } from './signInUser';

/** An administrator's access, which the fake and the server's test harness both provide. */
interface BackendAdmin {
  applyTenant: (file: TenantFile) => unknown;
  createUser: (input: UserInput) => unknown;
  setUserActive: (email: string, isActive: boolean) => unknown;
}

export interface TestBackend<Admin extends BackendAdmin = BackendAdmin> {
  client: BackendClient;
  admin: Admin;
}

function setUpFakeBackend(): TestBackend {
  const backend = new FakeBackend();
  return { client: backend, admin: backend };
}

/** Runs the real server for the current suite. The result is filled in before the first test. */
export function setUpRealServer() {
  const backend = {} as TestBackend<TestServer>;
  beforeAll(async () => {
    backend.admin = await startTestServer();
    backend.client = createHttpBackendClient({ baseUrl: backend.admin.url, WebSocket });
  });
  afterAll(() => backend.admin?.stop());
  return backend;
}

export const BACKENDS: [name: string, setUpBackend: () => TestBackend][] = [
  ['FakeBackend', setUpFakeBackend],
  ['the real server', setUpRealServer],
];

/** Creates a tenant that no other test uses, with one signed-in worker. */
export async function createTestTenant(
  { client, admin }: TestBackend,
  overrides?: Partial<TenantFile>,
) {
  const file = buildTenantFile(overrides);
  await admin.applyTenant(file);

  async function addUser(role: Role) {
    const input = buildUserInput(file.slug, role);
    await admin.createUser(input);
    return signInUser(client, input);
  }

  async function updateTenant(changes: Partial<TenantFile>) {
    await admin.applyTenant({ ...file, ...changes });
  }

  return { file, addUser, updateTenant, worker: await addUser('worker') };
}

/** Creates a tenant with one signed-in user of each role. */
export async function createStaffedTenant(backend: TestBackend, overrides?: Partial<TenantFile>) {
  const tenant = await createTestTenant(backend, overrides);
  const supervisor = await tenant.addUser('supervisor');
  return { ...tenant, supervisor, office: await tenant.addUser('office') };
}
