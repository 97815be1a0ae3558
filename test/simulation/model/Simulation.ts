import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import type { FakeClock } from '../../../dev/fakes/runtime';
import type { SimulationTenant } from '../backends/SimulationBackend';
import { checkContinuousInvariants } from '../invariants';
import { Ledger } from './Ledger';
import { Scheduler } from './Scheduler';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedPhone } from './SimulatedPhone';
import type { Statistics } from './Statistics';

/** Far above what any scenario needs, so only a busy loop reaches it. */
const MAX_EVENT_COUNT = 20_000;

/** The state of one run: a tenant, its phones, and what their users were told. */
export class Simulation {
  readonly scheduler = new Scheduler();
  readonly ledger = new Ledger();
  readonly network: SimulatedNetwork;
  readonly phones: SimulatedPhone[] = [];
  readonly taskErrors: unknown[] = [];

  constructor(
    readonly tenant: SimulationTenant,
    readonly clock: FakeClock,
    readonly statistics: Statistics,
  ) {
    this.network = new SimulatedNetwork(tenant);
  }

  addPhone(): SimulatedPhone {
    const phone = new SimulatedPhone(this.phones.length, this);
    this.phones.push(phone);
    return phone;
  }

  /** A task is not awaited: it advances as events run, and never ends if its app is killed. */
  startTask(task: Promise<unknown>): void {
    task.catch((error: unknown) => this.taskErrors.push(error));
  }

  /**
   * Runs up to `eventCount` events, and checks the continuous invariants after each. Event n is the
   * pending one at index `eventOrder[n]`, and the oldest one where `eventOrder` has no entry.
   */
  async runEvents(eventCount = Infinity, eventOrder: number[] = []): Promise<void> {
    await setImmediate();
    checkContinuousInvariants(this);
    for (let eventNumber = 0; eventNumber < eventCount; eventNumber += 1) {
      const pendingCount = this.scheduler.countPendingEvents();
      if (pendingCount === 0) return;
      assert(eventNumber < MAX_EVENT_COUNT, `the app is not idle after ${eventNumber} events`);
      const eventIndex = (eventOrder[eventNumber] ?? 0) % pendingCount;
      if (eventIndex > 0) this.statistics.countFault('reordered_event');
      await this.scheduler.runEvent(eventIndex);
      checkContinuousInvariants(this);
    }
  }
}
