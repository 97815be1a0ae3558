import { ALL_DEMO_USERS, DEMO_TENANTS } from '../demo';
import type { FakeEnvironment } from './environment';
import { FakeBackend } from './FakeBackend';

/** Creates a fake backend that holds the demo tenants and users, and no records. */
export function createDemoBackend(environment?: Partial<FakeEnvironment>): FakeBackend {
  const backend = new FakeBackend(environment);
  for (const tenant of DEMO_TENANTS) backend.applyTenant(tenant);
  for (const user of ALL_DEMO_USERS) backend.createUser(user);
  return backend;
}
