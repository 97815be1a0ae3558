import {
  ConflictError,
  TransportError,
  type RequestOptions,
  type TableRecord,
  type TransitionRequest,
  type UpsertRequest,
} from '@toeboard/shared';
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
  status_400: { type: 'status', status: 400 },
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
  /** Every 409 that the backend answered. */
  readonly conflicts: { request: TransitionRequest; serverCopy: TableRecord }[] = [];
  private readonly deliveredIds = new Set<string>();
  private readonly sentRequestKeys = new Set<string>();
  private readonly lateRequests: BackendRequest[] = [];

  constructor(private readonly tenant: SimulationTenant) {}

  /** True once a write of the record or answer `id` has arrived, whatever its response. */
  hasDelivered(id: string): boolean {
    return this.deliveredIds.has(id);
  }

  /** True if an earlier attempt of `request` has reached the backend, or will do so late. */
  isReplay(request: BackendRequest): boolean {
    return this.sentRequestKeys.has(getRequestKey(request));
  }

  canApplyFault(request: BackendRequest, fault: FaultName): boolean {
    if (getAbortSignal(request)?.aborted) return false;
    // The server does not refuse the replay of a request that it has accepted.
    return fault !== 'status_400' || !this.isReplay(request);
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
    if (request.methodName === 'upsertRecord') {
      this.deliveredIds.add((request.parameters[0] as UpsertRequest).id);
    }
    if (request.methodName === 'transitionRecord') {
      const { body } = request.parameters[0] as TransitionRequest;
      for (const { id } of 'answers' in body ? body.answers : []) this.deliveredIds.add(id);
    }
  }

  private callClientWithFault(request: BackendRequest, fault: NetworkFault): Promise<unknown> {
    return this.tenant.applyFault(request.methodName, fault, () => this.callClient(request));
  }

  private async callClient({ methodName, parameters }: BackendRequest): Promise<unknown> {
    const { client } = this.tenant;
    try {
      return await Reflect.apply(client[methodName], client, parameters);
    } catch (error) {
      if (error instanceof ConflictError) {
        const request = parameters[0] as TransitionRequest;
        this.conflicts.push({ request, serverCopy: error.serverCopy });
      }
      throw error;
    }
  }
}
