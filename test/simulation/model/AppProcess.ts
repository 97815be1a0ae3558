import type { BackendClient, EventConnection } from '@toeboard/shared';
import {
  getBackendCallName,
  InjectedStorageError,
  QUEUE_CALLS,
  type FaultName,
  type FaultPlan,
} from './faults';
import { getAbortSignal, type BackendRequest } from './SimulatedNetwork';
import type { Simulation } from './Simulation';

/** Long enough for several commands, and for the automatic save, to overtake a call. */
const CALL_DELAY_MS = 400;

/** One launch of the app. It routes the runtime's calls through the scheduler and the fault plan. */
export class AppProcess {
  /** The records whose screen waits for a command, and so accepts no other. */
  readonly busyRecordIds = new Set<string>();
  private readonly killController = new AbortController();
  private readonly queueRequests = new Set<BackendRequest>();
  private readonly connections: EventConnection[] = [];

  constructor(
    private readonly simulation: Simulation,
    private readonly faultPlan: FaultPlan,
    private readonly restartApp: () => void,
  ) {}

  kill(): void {
    this.killController.abort();
    for (const connection of this.connections) connection.close();
  }

  countItemsInFlight(): number {
    return [...this.queueRequests].filter((request) => !getAbortSignal(request)?.aborted).length;
  }

  callStorage(callName: string, call: () => Promise<unknown>): Promise<unknown> {
    return this.scheduleCall(
      () => this.faultPlan.takeFault(callName),
      async (fault) => {
        if (fault !== 'write_failure' && fault !== 'removal_failure') return call();
        throw new InjectedStorageError(`${callName} failed`);
      },
    );
  }

  callBackend(request: BackendRequest): Promise<unknown> {
    const { network, statistics } = this.simulation;
    const callName = getBackendCallName(request.methodName);
    if (QUEUE_CALLS.includes(callName)) this.queueRequests.add(request);
    return this.scheduleCall(
      () => {
        const fault = this.faultPlan.takeFault(callName);
        return fault && network.canApplyFault(request, fault) ? fault : undefined;
      },
      (fault) => {
        if (request.methodName === 'transitionRecord' && !fault && network.isReplay(request)) {
          statistics.countOutcome('transition replayed');
        }
        return network.sendRequest(request, fault);
      },
    ).finally(() => this.queueRequests.delete(request));
  }

  readonly connectEvents: BackendClient['connectEvents'] = (accessToken, listener) => {
    const connection = this.simulation.tenant.client.connectEvents(accessToken, listener);
    this.connections.push(connection);
    return connection;
  };

  private async scheduleCall(
    takeFault: () => FaultName | undefined,
    runEffect: (fault: FaultName | undefined) => Promise<unknown>,
  ): Promise<unknown> {
    const { scheduler, statistics } = this.simulation;
    await this.waitForTurn();
    const fault = takeFault();
    if (fault) statistics.countFault(fault);
    if (fault === 'delay_before_effect') await this.waitForDelay();
    if (fault === 'kill_before_effect') await this.killAndRestart();

    const result = scheduler.trackEffect(runEffect(fault));
    await Promise.allSettled([result]);

    if (fault === 'delay_after_effect') await this.waitForDelay();
    if (fault === 'kill_after_effect') await this.killAndRestart();
    await this.waitForTurn();
    return result;
  }

  private waitForTurn(): Promise<void> {
    return this.simulation.scheduler.waitForTurn(this.killController.signal);
  }

  private async waitForDelay(): Promise<void> {
    await new Promise<void>((resolve) => this.simulation.clock.setTimer(resolve, CALL_DELAY_MS));
    await this.waitForTurn();
  }

  /** Never resolves, because the caller belongs to the killed process. */
  private killAndRestart(): Promise<never> {
    this.restartApp();
    return new Promise(() => undefined);
  }
}
