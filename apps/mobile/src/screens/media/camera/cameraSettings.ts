import type { ViewfinderProps } from '../../../device/media/MediaDevices';

export type CameraSettings = Pick<ViewfinderProps, 'mode' | 'facing' | 'isFlashOn'>;

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  mode: 'photo',
  facing: 'back',
  isFlashOn: false,
};

/** Also turns the flash off: Android drops the torch when it rebinds the camera for either change. */
export function switchCamera(
  settings: CameraSettings,
  change: Partial<Pick<CameraSettings, 'mode' | 'facing'>>,
): CameraSettings {
  return { ...settings, ...change, isFlashOn: false };
}
