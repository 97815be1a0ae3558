import { Camera, type PermissionResponse } from 'expo-camera';
import type { DevicePermission } from './MediaDevices';

function createPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): DevicePermission {
  const checkAccess = async (): Promise<boolean> => (await getPermission()).granted;
  return {
    checkAccess,
    requestAccess: async () => (await checkAccess()) || (await requestPermission()).granted,
  };
}

export const cameraPermission = createPermission(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);

export const microphonePermission = createPermission(
  Camera.getMicrophonePermissionsAsync,
  Camera.requestMicrophonePermissionsAsync,
);
