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
  const runPosterTask = pLimit(1);
  // A decoded photo occupies 4 bytes per pixel, so several at once can exhaust the memory.
  const runPhotoTask = pLimit(1);
  return {
    cameraPermission,
    microphonePermission,
    Viewfinder,
    gallery,
    processPhoto: (sourceUri) => runPhotoTask(processPhoto, sourceUri),
    PhotoCompositor,
    createVideoPoster: (videoUri) => runPosterTask(createVideoPoster, videoUri),
    resolveVideoSource,
    VideoPlayer,
  };
}
