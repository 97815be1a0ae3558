import { TransportError } from '@toeboard/shared';
import { throwRequestFault, type Fault, type MethodName } from './faults';
import { copyJson } from './json';

/** An upload calls `sendBytes` for each chunk, which throws if the network fails during it. */
export type RequestHandler<Result> = (
  sendBytes: (byteCount: number) => void,
) => Result | Promise<Result>;

interface PendingFault {
  methodName: MethodName;
  fault: Fault;
  remainingCount: number;
}

function waitForAbort(signal: AbortSignal | undefined): Promise<unknown> {
  return new Promise((resolve) => signal?.addEventListener('abort', resolve, { once: true }));
}

/** The link between a client and the fake backend, with its injected faults. */
export class FakeNetwork {
  isReachable = true;
  private pendingFaults: PendingFault[] = [];

  injectFault(methodName: MethodName, fault: Fault, count: number): void {
    this.pendingFaults.push({ methodName, fault, remainingCount: count });
  }

  clearFaults(): void {
    this.pendingFaults = [];
  }

  takeFault(methodName: MethodName): Fault | undefined {
    const pendingFault = this.pendingFaults.find(
      (candidate) => candidate.methodName === methodName && candidate.remainingCount > 0,
    );
    if (pendingFault) pendingFault.remainingCount--;
    return pendingFault?.fault;
  }

  async sendRequest<Result>(
    methodName: MethodName,
    handleRequest: RequestHandler<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    this.assertConnected(methodName, signal);
    const fault = this.takeFault(methodName);
    if (fault?.type === 'delay') await Promise.race([fault.until, waitForAbort(signal)]);
    this.assertConnected(methodName, signal);
    throwRequestFault(fault, methodName);

    let sentBytes = 0;
    const sendBytes = (byteCount: number): void => {
      this.assertConnected(methodName, signal);
      sentBytes += byteCount;
      if (fault?.type !== 'cut' || sentBytes <= fault.afterBytes) return;
      throw new TransportError('no_response', `${methodName} was cut at byte ${fault.afterBytes}`);
    };
    const response = Promise.resolve(sendBytes).then(handleRequest).then(copyJson);

    // A refusal can be lost in the same way as a success.
    await Promise.allSettled([response]);
    this.assertConnected(methodName, signal);
    if (fault?.type !== 'drop_response') return response;
    throw new TransportError('no_response', `${methodName} response was dropped`);
  }

  private assertConnected(methodName: MethodName, signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw new TransportError('aborted', `${methodName} was aborted`);
    if (!this.isReachable) throw new TransportError('no_response', 'the backend is unreachable');
  }
}
