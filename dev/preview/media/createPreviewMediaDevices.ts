import { createMediaDevices } from '../../../apps/mobile/src/device/media/createMediaDevices';
import type { MediaDevices } from '../../../apps/mobile/src/device/media/MediaDevices';
import { browserGallery } from './browserGallery';
import { createBrowserVideoPoster, downloadVideoSource } from './browserVideo';
import { BrowserViewfinder } from './BrowserViewfinder';

/** Keeps the phone's adapters, except those whose library has no working browser implementation. */
export function createPreviewMediaDevices(): MediaDevices {
  return {
    ...createMediaDevices(),
    Viewfinder: BrowserViewfinder,
    gallery: browserGallery,
    createVideoPoster: createBrowserVideoPoster,
    resolveVideoSource: downloadVideoSource,
  };
}
