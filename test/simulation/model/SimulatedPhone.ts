import type { BackendClient, Role } from '@toeboard/shared';
import type { AppStore, Runtime } from '../../../apps/mobile/src/store';
import type { MethodName } from '../../../dev/fake-backend';
import { FakePhone } from '../../../dev/fakes/runtime';
import { AppProcess } from './AppProcess';
import { FaultPlan } from './faults';
import type { Origin } from './Ledger';
import type { Simulation } from './Simulation';

export interface PhoneSession {
  store: AppStore;
  origin: Origin;
}

/** The real runtime on a `FakePhone`, with every asynchronous call under the simulation's control. */
export class SimulatedPhone {
  readonly device: FakePhone;
  readonly faultPlan = new FaultPlan();
  /** The users who may have work on this phone. */
  readonly usedRoles = new Set<Role>();
  process!: AppProcess;
  runtime!: Runtime;

  constructor(
    readonly index: number,
    private readonly simulation: Simulation,
  ) {
    this.device = new FakePhone({
      backend: this.createBackendClient(),
      clock: simulation.clock,
      generateId: simulation.tenant.generateId,
      interceptor: (callName, call) =>
        callName.startsWith('backend.') ? call() : this.process.callStorage(callName, call),
    });
    this.launchApp();
  }

  /** Null while the app is starting or nobody is signed in. */
  getSession(): PhoneSession | null {
    const snapshot = this.runtime.getSnapshot();
    if (snapshot.status !== 'signed_in') return null;
    return { store: snapshot.store, origin: { phoneIndex: this.index, userId: snapshot.userId } };
  }

  isSignInRequired(): boolean {
    if (this.runtime.getSnapshot().status === 'signed_out') return true;
    return Boolean(this.getSession()?.store.getState().session.endReason);
  }

  async signIn(role: Role): Promise<void> {
    const { runtime } = this;
    this.usedRoles.add(role);
    await runtime.leaveEndedSession();
    await runtime.signIn(this.simulation.tenant.credentialsByRole[role]);
  }

  /** Ends the stored session on the server. The app finds out at its next request. */
  async revokeSession(): Promise<void> {
    const row = this.device.secureStore.rows.get('session');
    if (row) await this.simulation.tenant.client.signOut(JSON.parse(row).entity.refresh_token);
  }

  setOnline(isOnline: boolean): void {
    this.faultPlan.isOffline = !isOnline;
    this.device.setNetworkOnline(isOnline);
  }

  killApp(): void {
    this.process.kill();
    this.device.killApp();
  }

  restartApp(): void {
    this.killApp();
    this.launchApp();
  }

  private launchApp(): void {
    this.process = new AppProcess(this.simulation, this.faultPlan, () => this.restartApp());
    this.runtime = this.device.launchApp();
    this.simulation.startTask(this.runtime.start());
  }

  /** Network faults depend on a call's parameters, which the `FakePhone` interceptor does not get. */
  private createBackendClient(): BackendClient {
    return new Proxy(this.simulation.tenant.client, {
      get: (_client, methodName: MethodName) =>
        methodName === 'connectEvents'
          ? this.process.connectEvents
          : (...parameters: unknown[]) => this.process.callBackend({ methodName, parameters }),
    });
  }
}
