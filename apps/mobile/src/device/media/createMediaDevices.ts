import pLimit from 'p-limit';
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
  // Each poster occupies a hardware video decoder, of which a phone has only a few.
  const runSerially = pLimit(1);
  return {
    cameraPermission,
    microphonePermission,
    Viewfinder,
    gallery,
    processPhoto,
    PhotoCompositor,
    createVideoPoster: (videoUri) => runSerially(createVideoPoster, videoUri),
    resolveVideoSource,
    VideoPlayer,
  };
}
