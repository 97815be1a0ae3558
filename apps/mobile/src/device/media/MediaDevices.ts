import type { MediaKind } from '@toeboard/shared';
import type { ImageProps } from 'expo-image';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface Size {
  width: number;
  height: number;
}

/** `uri` names a temporary file, which the caller must move or delete. */
export interface CapturedPhoto {
  kind: 'photo';
  uri: string;
}

/** `uri` names a temporary file, which the caller must move or delete. */
export interface CapturedVideo {
  kind: 'video';
  uri: string;
  durationMs: number;
}

export type CapturedMedia = CapturedPhoto | CapturedVideo;

/** An Android document provider can return a file that is neither a photo nor a video. */
export type PickedMedia = CapturedMedia | { kind: 'unsupported' };

/** Both functions resolve to true when access is granted. */
export interface DevicePermission {
  /** Never shows the system prompt. */
  checkAccess: () => Promise<boolean>;
  /** Shows the system prompt, unless access is granted or the system no longer allows a prompt. */
  requestAccess: () => Promise<boolean>;
}

/** The viewfinder must stay mounted until a capture settles, or the capture is lost. */
export interface ViewfinderHandle {
  takePhoto: () => Promise<CapturedPhoto>;
  /** Resolves after `stopRecording`, or when the duration or size limit is reached. */
  recordVideo: () => Promise<CapturedVideo>;
  stopRecording: () => void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  mode: MediaKind;
  facing: 'back' | 'front';
  /** Fires the flash in photo mode, and keeps the torch on in video mode. */
  isFlashOn: boolean;
  /** Must be true unless microphone access is granted. */
  isMuted: boolean;
  onReady: () => void;
  onError: (error: unknown) => void;
}

export interface Gallery {
  /** Resolves to the items in selection order, or to an empty list when the user cancels. */
  pickMedia: (selectionLimit: number) => Promise<PickedMedia[]>;
  /** Returns, once, the selection that completed after Android killed the app's activity. */
  recoverPendingPick: () => Promise<PickedMedia[]>;
}

export interface VideoPoster {
  source: ImageProps['source'];
  /** Frees the native image. `source` must not be rendered afterwards. */
  release: () => void;
}

export interface VideoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoPlayerProps {
  source: VideoSource;
  accessibilityLabel: string;
  onError: () => void;
}

export interface PhotoCompositorProps {
  photoUri: string;
  /** In pixels. */
  photoSize: Size;
  /** Drawn over the photo, in a parent that has the photo's aspect ratio. */
  children: ReactNode;
  /** Receives the URI of a temporary JPEG of `photoSize`. */
  onComplete: (uri: string) => void;
  onError: (error: unknown) => void;
}

/** What the media screens need from their platform. */
export interface MediaDevices {
  cameraPermission: DevicePermission;
  microphonePermission: DevicePermission;
  /** Fills its parent with the camera's live image. */
  Viewfinder: ComponentType<ViewfinderProps>;
  gallery: Gallery;
  /** Writes an upright JPEG within the size limit to a new temporary file, and returns its URI. */
  processPhoto: (sourceUri: string) => Promise<string>;
  /** Starts rendering the photo and its overlay to a file when it mounts. */
  PhotoCompositor: ComponentType<PhotoCompositorProps>;
  /** Extracts the first frame of a local video. */
  createVideoPoster: (videoUri: string) => Promise<VideoPoster>;
  /** Call it once per playback, because a changed source restarts the player. */
  resolveVideoSource: (url: string, accessToken: string) => Promise<VideoSource>;
  /** Fills its parent, and plays from when it mounts until it unmounts. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
