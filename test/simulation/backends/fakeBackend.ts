import type { Clock } from '../../../apps/mobile/src/store';
import { CONSTRUCTION_TENANT } from '../../../dev/demo';
import { FakeBackend } from '../../../dev/fake-backend';
import { createSequentialIdGenerator } from '../../../dev/fake-backend/environment';
import type { SimulationBackend, SimulationTenant } from './SimulationBackend';
import { buildTenantUsers } from './tenantUsers';

async function createTenant(clock: Clock): Promise<SimulationTenant> {
  const generateId = createSequentialIdGenerator();
  const backend = new FakeBackend({ getTimeMs: () => clock.getTimeMs(), generateId });
  const usersByRole = buildTenantUsers(CONSTRUCTION_TENANT.slug);
  backend.applyTenant(CONSTRUCTION_TENANT);
  for (const user of Object.values(usersByRole)) backend.createUser(user);
  return {
    client: backend,
    credentialsByRole: usersByRole,
    generateId,
    applyFault(methodName, fault, sendRequest) {
      backend.injectFault(methodName, fault);
      return sendRequest().finally(() => backend.clearFaults());
    },
    readMedia: async (mediaId) => backend.listMedia().find(({ id }) => id === mediaId)!.bytes,
  };
}

export async function startFakeBackend(): Promise<SimulationBackend> {
  return { createTenant, stop: async () => undefined };
}
