import type { Clock } from '../../../apps/mobile/src/store/dependencies';

interface Timer {
  dueElapsedMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. Like a phone's, its timers ignore changes of the date. */
export class FakeClock implements Clock {
  private startTimeMs: number;
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(startTimeMs = Date.now()) {
    this.startTimeMs = startTimeMs;
  }

  getTimeMs(): number {
    return this.startTimeMs + this.elapsedMs;
  }

  /** The time that has really passed, whatever `shiftDate` did. */
  getElapsedMs(): number {
    return this.elapsedMs;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueElapsedMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Changes the date, as a user can in the device settings. */
  shiftDate(offsetMs: number): void {
    this.startTimeMs += offsetMs;
  }

  /** Jumps ahead, as after a suspension, and fires each timer that became due. */
  advanceTime(durationMs: number): void {
    this.elapsedMs += durationMs;
    const dueTimers = [...this.timers]
      .filter((timer) => timer.dueElapsedMs <= this.elapsedMs)
      .sort((first, second) => first.dueElapsedMs - second.dueElapsedMs);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
