type Counts = Record<string, number>;

function incrementCount(counts: Counts, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** How often each fault hit a call, each command applied, and each outcome was reached. */
export class Statistics {
  readonly faultCounts: Counts = {};
  readonly commandCounts: Counts = {};
  readonly outcomeCounts: Counts = {};

  countFault(name: string): void {
    incrementCount(this.faultCounts, name);
  }

  countCommand(name: string): void {
    incrementCount(this.commandCounts, name);
  }

  countOutcome(name: string): void {
    incrementCount(this.outcomeCounts, name);
  }
}
