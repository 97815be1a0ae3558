import { createHttpBackendClient, UPLOAD_CHUNK_BYTES } from '@toeboard/shared';
import { WebSocket } from 'ws';
import { generateId } from '../../support/builders';
import { startFaultProxy, type ProxyFault } from '../../support/faultProxy';
import { createTestEnvironment, spawnServerProcess } from '../../support/server';
import { sendRequest } from '../../support/server/httpClient';
import type { NetworkFault, SimulationBackend, SimulationTenant } from './SimulationBackend';
import { SIMULATION_TENANT } from './tenantFile';
import { buildTenantUsers } from './tenantUsers';

/** A tus upload is several requests. Its cut or lost response is saved for one that carries bytes. */
function selectProxyFault(fault: NetworkFault, requestLine: string): ProxyFault | undefined {
  if (fault.type !== 'cut' && fault.type !== 'drop_response') return fault;
  if (/^(HEAD|POST) \/media\/uploads/.test(requestLine)) return undefined;
  if (fault.type === 'drop_response') return fault;
  return { type: 'cut', afterBytes: fault.afterBytes % UPLOAD_CHUNK_BYTES };
}

/** The real HTTP client, a proxy that applies the faults, and a server process on PostgreSQL. */
export async function startServerBackend(): Promise<SimulationBackend> {
  const environment = await createTestEnvironment();
  const server = await spawnServerProcess(environment);
  let activeFault: NetworkFault | undefined;
  const proxy = await startFaultProxy(
    server.url,
    (requestLine) => activeFault && selectProxyFault(activeFault, requestLine),
  );

  async function createTenant(): Promise<SimulationTenant> {
    const tenantFile = { ...SIMULATION_TENANT, slug: `tenant-${generateId()}` };
    const usersByRole = buildTenantUsers(tenantFile.slug);
    await environment.applyTenant(tenantFile);
    await Promise.all(Object.values(usersByRole).map(environment.createUser));
    return {
      client: createHttpBackendClient({ baseUrl: proxy.url, WebSocket }),
      credentialsByRole: usersByRole,
      generateId,
      applyFault(_methodName, fault, callClient) {
        activeFault = fault;
        return callClient().finally(() => (activeFault = undefined));
      },
      readMedia: async (mediaId, accessToken) =>
        (await sendRequest({ url: server.url, accessToken }, 'GET', `/media/${mediaId}`)).bytes,
    };
  }

  async function stop(): Promise<void> {
    await proxy.close();
    await server.stop();
    await environment.destroy();
  }

  return { createTenant, stop };
}
