import type { SecureStore } from '../../../apps/mobile/src/store/dependencies';

export class FakeSecureStore implements SecureStore {
  readonly rows = new Map<string, string>();
  /** As before the first unlock after a reboot, when every call rejects. */
  isLocked = false;

  async getItem(key: string): Promise<string | null> {
    this.assertUnlocked();
    return this.rows.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertUnlocked();
    this.rows.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertUnlocked();
    this.rows.delete(key);
  }

  private assertUnlocked(): void {
    if (this.isLocked) throw new Error('the secure store is locked');
  }
}
