import { Camera } from 'expo-camera';
import { cameraPermission, microphonePermission } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));

describe.each([
  {
    name: 'cameraPermission',
    permission: cameraPermission,
    getPermission: Camera.getCameraPermissionsAsync as jest.Mock,
    showPrompt: Camera.requestCameraPermissionsAsync as jest.Mock,
  },
  {
    name: 'microphonePermission',
    permission: microphonePermission,
    getPermission: Camera.getMicrophonePermissionsAsync as jest.Mock,
    showPrompt: Camera.requestMicrophonePermissionsAsync as jest.Mock,
  },
])('$name', ({ permission, getPermission, showPrompt }) => {
  beforeEach(() => {
    getPermission.mockResolvedValue({ granted: false });
    showPrompt.mockReset();
  });

  it.each([true, false])('reports granted=%s without a prompt', async (granted) => {
    getPermission.mockResolvedValue({ granted });

    expect(await permission.checkAccess()).toBe(granted);
    expect(showPrompt).not.toHaveBeenCalled();
  });

  it.each([true, false])('returns granted=%s from the prompt', async (granted) => {
    showPrompt.mockResolvedValue({ granted });

    expect(await permission.requestAccess()).toBe(granted);
  });

  it('skips the prompt when access is already granted', async () => {
    getPermission.mockResolvedValue({ granted: true });

    expect(await permission.requestAccess()).toBe(true);
    expect(showPrompt).not.toHaveBeenCalled();
  });

  it('rejects when the prompt fails', async () => {
    showPrompt.mockRejectedValue(new Error('no activity'));

    await expect(permission.requestAccess()).rejects.toThrow('no activity');
  });
});
