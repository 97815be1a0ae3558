import { LIMITS, MEBIBYTE } from '@toeboard/shared';
import { CameraView, type CameraRecordingOptions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CapturedPhoto, CapturedVideo, ViewfinderProps } from './MediaDevices';

/** A clip of the maximum duration is about 20 MB at this bit rate. */
export const VIDEO_BITS_PER_SECOND = 2_500_000;

const RECORDING_OPTIONS: CameraRecordingOptions = {
  maxDuration: LIMITS.videoDurationMs / 1000,
  // The recorder appends the container's index after it reaches maxFileSize.
  maxFileSize: LIMITS.videoBytes - MEBIBYTE,
  // iOS ignores videoBitrate without a codec. H.264 also plays in every browser.
  codec: 'avc1',
};

async function takePhoto(camera: CameraView | null): Promise<CapturedPhoto> {
  // processPhoto applies the only lossy compression.
  const picture = await camera?.takePictureAsync({ quality: 1 });
  if (!picture) throw new Error('takePictureAsync returned no file');
  return { kind: 'photo', uri: picture.uri };
}

async function recordVideo(camera: CameraView | null): Promise<CapturedVideo> {
  const startTimeMs = performance.now();
  const recording = await camera?.recordAsync(RECORDING_OPTIONS);
  if (!recording) throw new Error('recordAsync returned no file');
  // expo-camera reports no duration, and the elapsed time includes finalising the file.
  const elapsedMs = Math.round(performance.now() - startTimeMs);
  const durationMs = Math.min(elapsedMs, LIMITS.videoDurationMs);
  return { kind: 'video', uri: recording.uri, durationMs };
}

export function Viewfinder({
  ref,
  mode,
  facing,
  isFlashOn,
  isMuted,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  // The screen timeout can be shorter than a recording, and locking the phone ends the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(cameraRef.current),
    recordVideo: () => recordVideo(cameraRef.current),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  // A front camera has no flash unit, so the screen provides the light.
  const enabledFlashMode = facing === 'front' ? 'screen' : 'on';

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      flash={isFlashOn && mode === 'photo' ? enabledFlashMode : 'off'}
      enableTorch={isFlashOn && mode === 'video'}
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
