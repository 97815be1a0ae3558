import type { BackendClient, Credentials, Role } from '@toeboard/shared';
import type { Clock } from '../../../apps/mobile/src/store';
import type { Fault, MethodName } from '../../../dev/fake-backend';

/** The faults that both backends can apply. */
export type NetworkFault = Exclude<Fault, { type: 'timeout' | 'delay' }>;

/** An empty tenant with one user for each role, on either backend. */
export interface SimulationTenant {
  client: BackendClient;
  credentialsByRole: Record<Role, Credentials>;
  generateId: () => string;
  /** Runs `callClient`, which calls `methodName` on `client`, while `fault` applies. */
  applyFault: (
    methodName: MethodName,
    fault: NetworkFault,
    callClient: () => Promise<unknown>,
  ) => Promise<unknown>;
  readMedia: (mediaId: string, accessToken: string) => Promise<Uint8Array>;
}

export interface SimulationBackend {
  createTenant: (clock: Clock) => Promise<SimulationTenant>;
  stop: () => Promise<void>;
}
