import type { KeyValueStore } from '../../../apps/mobile/src/store/dependencies';

type Operation = keyof KeyValueStore;

/** Android's AsyncStorage writes a larger row, but cannot read it back. */
const MAX_READABLE_ROW_LENGTH = 2 * 1024 * 1024;

export class FakeKeyValueStore implements KeyValueStore {
  readonly rows = new Map<string, string>();
  /** The total length of the keys and values passed to `multiSet`. */
  writtenLength = 0;
  private readonly failureCounts = new Map<Operation, number>();
  private readonly delays = new Map<Operation, Promise<unknown>>();

  /** Makes the next `count` calls of `operation` reject. */
  injectFailure(operation: Operation, count = Infinity): void {
    this.failureCounts.set(operation, count);
  }

  clearFailures(): void {
    this.failureCounts.clear();
  }

  /** Makes calls of `operation` wait for `delay` before they take effect. */
  injectDelay(operation: Operation, delay: Promise<unknown>): void {
    this.delays.set(operation, delay);
  }

  async getAllKeys(): Promise<string[]> {
    await this.applyFaults('getAllKeys');
    return [...this.rows.keys()];
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    await this.applyFaults('multiGet');
    return keys.map((key) => {
      const row = this.rows.get(key) ?? null;
      if (row && row.length > MAX_READABLE_ROW_LENGTH)
        throw new Error(`row ${key} is too large to read`);
      return [key, row];
    });
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    await this.applyFaults('multiSet');
    for (const [key, row] of entries) {
      this.rows.set(key, row);
      this.writtenLength += key.length + row.length;
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    await this.applyFaults('multiRemove');
    for (const key of keys) this.rows.delete(key);
  }

  private async applyFaults(operation: Operation): Promise<void> {
    await this.delays.get(operation);
    const failureCount = this.failureCounts.get(operation) ?? 0;
    if (failureCount === 0) return;
    this.failureCounts.set(operation, failureCount - 1);
    throw new Error(`injected ${operation} failure`);
  }
}
