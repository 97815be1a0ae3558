/** How often each fault hit a call, and how often each command found something to act on. */
export class Statistics {
  readonly faultCounts: Record<string, number> = {};
  readonly commandCounts: Record<string, number> = {};

  countFault(name: string): void {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  }

  countCommand(name: string): void {
    this.commandCounts[name] = (this.commandCounts[name] ?? 0) + 1;
  }
}
