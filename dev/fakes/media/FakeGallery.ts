import type { Gallery, PickedMedia } from '../../../apps/mobile/src/device/media/MediaDevices';

export class FakeGallery implements Gallery {
  /** The result of the next pick. An empty list cancels, and a pending promise keeps it open. */
  nextSelection: PickedMedia[] | Promise<PickedMedia[]> = [];
  /** The selection that completed after the app was killed. */
  pendingSelection: PickedMedia[] = [];
  /** The `selectionLimit` of each pick so far. */
  readonly selectionLimits: number[] = [];

  async pickMedia(selectionLimit: number): Promise<PickedMedia[]> {
    this.selectionLimits.push(selectionLimit);
    const selection = this.nextSelection;
    this.nextSelection = [];
    return selection;
  }

  async recoverPendingPick(): Promise<PickedMedia[]> {
    return this.pendingSelection.splice(0);
  }
}
