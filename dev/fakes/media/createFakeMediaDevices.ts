import { createElement, useEffect } from 'react';
import { View } from 'react-native';
import type { MediaDevices } from '../../../apps/mobile/src/device/media/MediaDevices';
import { resolveVideoSource } from '../../../apps/mobile/src/device/media/resolveVideoSource';
import { FakeFileStore } from '../runtime/FakeFileStore';
import { createFakeViewfinder, FakeCamera } from './FakeCamera';
import { FakeGallery } from './FakeGallery';
import { FakeMediaFiles } from './FakeMediaFiles';
import { FakePermission } from './FakePermission';

export interface FakeMediaDevices extends MediaDevices {
  cameraPermission: FakePermission;
  microphonePermission: FakePermission;
  gallery: FakeGallery;
  camera: FakeCamera;
  files: FakeMediaFiles;
  /** `processPhoto` waits for this. */
  processingDelay: Promise<unknown>;
}

/** Pass the runtime's `fileStore`, so that the store can import what these devices produce. */
export function createFakeMediaDevices(fileStore = new FakeFileStore()): FakeMediaDevices {
  const files = new FakeMediaFiles(fileStore);
  const camera = new FakeCamera(files);

  const devices: FakeMediaDevices = {
    files,
    camera,
    processingDelay: Promise.resolve(),
    cameraPermission: new FakePermission(),
    microphonePermission: new FakePermission(),
    Viewfinder: createFakeViewfinder(camera),
    gallery: new FakeGallery(),
    async processPhoto(sourceUri) {
      await devices.processingDelay;
      const content = files.readContent(sourceUri);
      if (content === '') throw new Error(`cannot decode the empty file ${sourceUri}`);
      return files.createPhoto(`jpeg(${content})`).uri;
    },
    PhotoCompositor({ photoUri, photoSize: { width, height }, onComplete }) {
      useEffect(() => {
        const content = `marked up ${files.readContent(photoUri)} at ${width}x${height}`;
        onComplete(files.createPhoto(content).uri);
      }, []);
      return null;
    },
    async createVideoPoster(videoUri) {
      return { source: { uri: `${videoUri}#poster` }, release: () => undefined };
    },
    resolveVideoSource,
    VideoPlayer: (props) => createElement(View, props),
  };
  return devices;
}
