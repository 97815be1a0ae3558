import { TransportError, type RequestOptions, type UpsertRequest } from '@toeboard/shared';
import type { MethodName } from '../../../dev/fake-backend';
import type { NetworkFault, SimulationTenant } from '../backends/SimulationBackend';
import type { FaultName } from './faults';

export interface BackendRequest {
  methodName: MethodName;
  parameters: unknown[];
}

const BACKEND_FAULTS: Partial<Record<FaultName, NetworkFault>> = {
  offline: { type: 'drop_request' },
  request_lost: { type: 'drop_request' },
  portal_html: { type: 'captive_portal' },
  refusal_400: { type: 'status', status: 400 },
  status_401: { type: 'status', status: 401 },
  status_429: { type: 'status', status: 429 },
  status_503: { type: 'status', status: 503 },
};

export function getAbortSignal({ parameters }: BackendRequest): AbortSignal | undefined {
  return (parameters.at(-1) as RequestOptions | undefined)?.signal;
}

/** A request that has left the phone can no longer be aborted. */
function removeAbortSignal({ methodName, parameters }: BackendRequest): BackendRequest {
  const { accessToken } = parameters.at(-1) as RequestOptions;
  return { methodName, parameters: [...parameters.slice(0, -1), { accessToken }] };
}

/** Equal for each attempt to send one queue item. */
function getRequestKey({ parameters }: BackendRequest): string {
  return JSON.stringify(parameters[0]);
}

/** Carries every phone's requests to the backend, with a fault if one is given. */
export class SimulatedNetwork {
  /** The records that a write has reached, whether or not its response arrived. */
  readonly deliveredRecordIds = new Set<string>();
  private readonly sentRequestKeys = new Set<string>();
  private readonly lateRequests: BackendRequest[] = [];

  constructor(private readonly tenant: SimulationTenant) {}

  canApplyFault(request: BackendRequest, fault: FaultName): boolean {
    if (getAbortSignal(request)?.aborted) return false;
    // The server does not refuse the replay of a request that it has accepted.
    return fault !== 'refusal_400' || !this.sentRequestKeys.has(getRequestKey(request));
  }

  async sendRequest(request: BackendRequest, fault: FaultName | undefined): Promise<unknown> {
    const backendFault = fault && BACKEND_FAULTS[fault];
    if (backendFault) return this.callClientWithFault(request, backendFault);
    switch (fault) {
      case 'upload_cut': {
        const { sizeBytes } = request.parameters[1] as { sizeBytes: number };
        return this.callClientWithFault(request, { type: 'cut', afterBytes: sizeBytes - 1 });
      }
      case 'response_lost':
        this.recordDelivery(request);
        return this.callClientWithFault(request, { type: 'drop_response' });
      case 'duplicate': {
        const responses = [this.deliverRequest(request), this.deliverRequest(request)];
        await Promise.allSettled(responses);
        return responses[1];
      }
      case 'late_duplicate':
        this.delayRequest(request);
        return this.deliverRequest(request);
      case 'late_request':
        this.delayRequest(request);
        throw new TransportError('timeout', `${request.methodName} timed out`);
      default:
        return this.deliverRequest(request);
    }
  }

  /** Returns the number of requests delivered. Nobody receives their responses. */
  async deliverLateRequests(): Promise<number> {
    const requests = this.lateRequests.splice(0);
    for (const request of requests) await Promise.allSettled([this.deliverRequest(request)]);
    return requests.length;
  }

  private delayRequest(request: BackendRequest): void {
    this.sentRequestKeys.add(getRequestKey(request));
    this.lateRequests.push(removeAbortSignal(request));
  }

  private deliverRequest(request: BackendRequest): Promise<unknown> {
    if (!getAbortSignal(request)?.aborted) this.recordDelivery(request);
    return this.callClient(request);
  }

  private recordDelivery(request: BackendRequest): void {
    this.sentRequestKeys.add(getRequestKey(request));
    if (request.methodName !== 'upsertRecord') return;
    this.deliveredRecordIds.add((request.parameters[0] as UpsertRequest).id);
  }

  private callClientWithFault(request: BackendRequest, fault: NetworkFault): Promise<unknown> {
    return this.tenant.applyFault(request.methodName, fault, () => this.callClient(request));
  }

  private callClient({ methodName, parameters }: BackendRequest): Promise<unknown> {
    const { client } = this.tenant;
    return Reflect.apply(client[methodName], client, parameters);
  }
}
