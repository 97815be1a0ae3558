import type { PreferenceStorage } from '../../../apps/mobile/src/preferences/createPreferenceStore';

export class FakePreferenceStorage implements PreferenceStorage {
  /** Makes every call throw. */
  isFailing = false;
  private readonly rows = new Map<string, string>();

  getItem(key: string): string | null {
    if (this.isFailing) throw new Error('injected getItem failure');
    return this.rows.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    if (this.isFailing) throw new Error('injected setItem failure');
    this.rows.set(key, value);
  }
}
