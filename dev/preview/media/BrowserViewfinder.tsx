import { LIMITS } from '@toeboard/shared';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {
  CapturedVideo,
  ViewfinderProps,
} from '../../../apps/mobile/src/device/media/MediaDevices';
import { VIDEO_BITS_PER_SECOND } from '../../../apps/mobile/src/device/media/Viewfinder';
import { captureFrame } from './browserVideo';

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function recordUntilStopped(
  recorder: MediaRecorder,
  stopRequest: Promise<void>,
): Promise<CapturedVideo> {
  const startTimeMs = performance.now();
  const timer = setTimeout(() => recorder.stop(), LIMITS.videoDurationMs);

  return new Promise<CapturedVideo>((resolve, reject) => {
    // Without a timeslice, the recorder emits the whole file once, when it stops.
    recorder.ondataavailable = ({ data }) => {
      if (data.size === 0) return reject(new Error('MediaRecorder produced 0 bytes'));
      const elapsedMs = Math.round(performance.now() - startTimeMs);
      const durationMs = Math.min(elapsedMs, LIMITS.videoDurationMs);
      resolve({ kind: 'video', uri: URL.createObjectURL(data), durationMs });
    };
    // On a busy machine the first frame can arrive after the stop request.
    recorder.onstart = () => void stopRequest.then(() => recorder.stop());
    recorder.start();
  }).finally(() => clearTimeout(timer));
}

/** Replaces expo-camera, whose browser build cannot record video. */
export function BrowserViewfinder({
  ref,
  facing,
  isMuted,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const requestStopRef = useRef<() => void>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamRequest = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: facing === 'back' ? 'environment' : 'user', width: 1280, height: 720 },
      })
      .then((stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        return stream;
      })
      .catch((error: unknown) => reportError(error));
    return () => void streamRequest.then((stream) => stream && stopStream(stream));
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('takePhoto was called after unmount');
      return { kind: 'photo', uri: await captureFrame(videoRef.current) };
    },
    async recordVideo() {
      const cameraStream = videoRef.current?.srcObject;
      if (!(cameraStream instanceof MediaStream)) throw new Error('camera stream is not open');
      const stopRequest = new Promise<void>((resolve) => (requestStopRef.current = resolve));
      const audioStream = isMuted
        ? new MediaStream()
        : await navigator.mediaDevices.getUserMedia({ audio: true });
      const tracks = [...cameraStream.getTracks(), ...audioStream.getTracks()];
      const recorder = new MediaRecorder(new MediaStream(tracks), {
        mimeType: 'video/webm',
        videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
      });
      return recordUntilStopped(recorder, stopRequest).finally(() => stopStream(audioStream));
    },
    stopRecording: () => requestStopRef.current?.(),
  }));

  return <video ref={videoRef} autoPlay muted playsInline onPlaying={onReady} style={videoStyle} />;
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
