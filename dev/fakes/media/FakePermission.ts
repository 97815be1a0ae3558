import type { DevicePermission } from '../../../apps/mobile/src/device/media/MediaDevices';

export class FakePermission implements DevicePermission {
  /** Assign it to simulate a change in the device settings. */
  status: 'undetermined' | 'granted' | 'denied' = 'undetermined';

  async checkAccess(): Promise<boolean> {
    return this.status === 'granted';
  }

  /** The user accepts the prompt, which appears only while `status` is undetermined. */
  async requestAccess(): Promise<boolean> {
    if (this.status === 'undetermined') this.status = 'granted';
    return this.checkAccess();
  }
}
