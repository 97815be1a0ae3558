import { createVideoPoster } from './createVideoPoster';
import { gallery } from './gallery';
import type { MediaDevices } from './MediaDevices';
import { cameraPermission, microphonePermission } from './permissions';
import { PhotoCompositor } from './PhotoCompositor';
import { processPhoto } from './processPhoto';
import { resolveVideoSource } from './resolveVideoSource';
import { VideoPlayer } from './VideoPlayer';
import { Viewfinder } from './Viewfinder';

export function createMediaDevices(): MediaDevices {
  return {
    cameraPermission,
    microphonePermission,
    Viewfinder,
    gallery,
    processPhoto,
    PhotoCompositor,
    createVideoPoster,
    resolveVideoSource,
    VideoPlayer,
  };
}
