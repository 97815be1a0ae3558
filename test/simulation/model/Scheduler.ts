import { setImmediate } from 'node:timers/promises';

interface PendingEvent {
  killSignal: AbortSignal;
  resume: () => void;
}

/**
 * Decides the order of all asynchronous work. Each storage, file and backend call is two events:
 * it takes effect, and later it returns. Events run one at a time, and only when asked to.
 */
export class Scheduler {
  private pendingEvents: PendingEvent[] = [];
  private runningEffect: Promise<unknown> | null = null;

  /** Resolves when the event is run. After `killSignal` aborts, it never does. */
  waitForTurn(killSignal: AbortSignal): Promise<void> {
    return new Promise((resume) => this.pendingEvents.push({ killSignal, resume }));
  }

  /** Delays the next event until `effect` settles, which matters when it does real I/O. */
  trackEffect<Result>(effect: Promise<Result>): Promise<Result> {
    this.runningEffect = effect;
    return effect.finally(() => (this.runningEffect = null));
  }

  countPendingEvents(): number {
    this.pendingEvents = this.pendingEvents.filter(({ killSignal }) => !killSignal.aborted);
    return this.pendingEvents.length;
  }

  /** Runs the pending event at `index`, oldest first, and every promise callback that it causes. */
  async runEvent(index: number): Promise<void> {
    this.pendingEvents.splice(index, 1)[0]!.resume();
    await setImmediate();
    if (!this.runningEffect) return;
    await Promise.allSettled([this.runningEffect]);
    await setImmediate();
  }
}
