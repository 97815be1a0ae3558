import type { Clock } from '../../../apps/mobile/src/store';
import { FakeBackend } from '../../../dev/fake-backend';
import { createSequentialIdGenerator } from '../../../dev/fake-backend/environment';
import type { SimulationBackend, SimulationTenant } from './SimulationBackend';
import { SIMULATION_TENANT } from './tenantFile';
import { buildTenantUsers } from './tenantUsers';

async function createTenant(clock: Clock): Promise<SimulationTenant> {
  const generateId = createSequentialIdGenerator();
  const backend = new FakeBackend({ getTimeMs: () => clock.getTimeMs(), generateId });
  const usersByRole = buildTenantUsers(SIMULATION_TENANT.slug);
  backend.applyTenant(SIMULATION_TENANT);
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
