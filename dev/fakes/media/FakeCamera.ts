import { useEffect, useImperativeHandle } from 'react';
import type {
  CapturedPhoto,
  CapturedVideo,
  ViewfinderHandle,
  ViewfinderProps,
} from '../../../apps/mobile/src/device/media/MediaDevices';
import type { FakeMediaFiles } from './FakeMediaFiles';

/** Like the native camera, it loses a capture whose viewfinder unmounts before it finishes. */
export class FakeCamera implements ViewfinderHandle {
  /** The props of the mounted viewfinder, or null when none is mounted. */
  props: ViewfinderProps | null = null;
  /** A photo, and a stopped recording, wait for this before they yield their file. */
  captureDelay: Promise<unknown> = Promise.resolve();
  private captureCount = 0;
  private resolveRecording: (() => void) | undefined;
  private readonly files: FakeMediaFiles;

  constructor(files: FakeMediaFiles) {
    this.files = files;
  }

  async takePhoto(): Promise<CapturedPhoto> {
    await this.finishCapture();
    return this.files.createPhoto(`camera photo ${this.captureCount}`);
  }

  async recordVideo(): Promise<CapturedVideo> {
    const description = this.props?.isMuted ? 'muted camera video' : 'camera video';
    await new Promise<void>((resolve) => (this.resolveRecording = resolve));
    await this.finishCapture();
    return this.files.createVideo(`${description} ${this.captureCount}`);
  }

  /** A test calls this to simulate the recorder reaching its duration or size limit. */
  stopRecording(): void {
    this.resolveRecording?.();
  }

  private async finishCapture(): Promise<void> {
    await this.captureDelay;
    if (!this.props) throw new Error('the viewfinder unmounted during a capture');
    this.captureCount += 1;
  }
}

export function createFakeViewfinder(camera: FakeCamera): (props: ViewfinderProps) => null {
  return function FakeViewfinder(props) {
    useImperativeHandle(props.ref, () => camera);
    useEffect(() => {
      camera.props = props;
      return () => {
        camera.props = null;
      };
    });
    useEffect(() => props.onReady(), []);
    return null;
  };
}
