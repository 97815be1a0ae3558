import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';
import type { ViewfinderHandle, ViewfinderProps } from './MediaDevices';
import { Viewfinder } from './Viewfinder';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function renderViewfinder(props: Partial<ViewfinderProps> = {}) {
  const ref = createRef<ViewfinderHandle>();
  render(
    <Viewfinder
      ref={ref}
      mode="photo"
      facing="back"
      isFlashOn={false}
      isMuted={false}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return { viewfinder: ref.current!, cameraProps: screen.UNSAFE_getByType(CameraView).props };
}

const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync');
const stopRecording = jest.spyOn(CameraView.prototype, 'stopRecording');

afterEach(() => jest.useRealTimers());

describe('Viewfinder', () => {
  it('configures 720p video at 2.5 Mbit/s', () => {
    const { cameraProps } = renderViewfinder({ mode: 'video' });

    expect(cameraProps).toMatchObject({
      mode: 'video',
      videoQuality: '720p',
      videoBitrate: 2_500_000,
    });
  });

  it('mutes the camera when the microphone is denied', () => {
    expect(renderViewfinder({ mode: 'video', isMuted: true }).cameraProps.mute).toBe(true);
  });

  it.each([
    { mode: 'photo', facing: 'back', isFlashOn: false, flash: 'off', enableTorch: false },
    { mode: 'photo', facing: 'back', isFlashOn: true, flash: 'on', enableTorch: false },
    { mode: 'photo', facing: 'front', isFlashOn: true, flash: 'screen', enableTorch: false },
    { mode: 'video', facing: 'back', isFlashOn: true, flash: 'off', enableTorch: true },
  ] as const)(
    'sets flash=$flash and enableTorch=$enableTorch for a $facing $mode with isFlashOn=$isFlashOn',
    ({ flash, enableTorch, ...props }) => {
      expect(renderViewfinder(props).cameraProps).toMatchObject({ flash, enableTorch });
    },
  );

  it('keeps the screen awake', () => {
    renderViewfinder();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('reports a camera that fails to start', () => {
    const onError = jest.fn();

    renderViewfinder({ onError }).cameraProps.onMountError({ message: 'camera in use' });

    expect(onError).toHaveBeenCalledWith(new Error('camera in use'));
  });
});

describe('takePhoto', () => {
  it('returns the captured file', async () => {
    takePictureAsync.mockResolvedValue({
      uri: 'file:///a.jpg',
      width: 4,
      height: 3,
      format: 'jpg',
    });

    const photo = await renderViewfinder().viewfinder.takePhoto();

    expect(photo).toEqual({ kind: 'photo', uri: 'file:///a.jpg' });
  });

  it('rejects when the capture fails', async () => {
    takePictureAsync.mockRejectedValue(new Error('capture failed'));

    await expect(renderViewfinder().viewfinder.takePhoto()).rejects.toThrow('capture failed');
  });
});

describe('recordVideo', () => {
  it('limits an H.264 recording to 60 s and under 100 MiB', async () => {
    recordAsync.mockResolvedValue({ uri: 'file:///a.mp4' });

    await renderViewfinder().viewfinder.recordVideo();

    expect(recordAsync).toHaveBeenLastCalledWith({
      maxDuration: 60,
      maxFileSize: 99 * 1024 * 1024,
      codec: 'avc1',
    });
  });

  it('resolves with the file after stopRecording', async () => {
    recordAsync.mockReturnValue(
      new Promise((resolve) => {
        stopRecording.mockImplementation(() => resolve({ uri: 'file:///a.mp4' }));
      }),
    );
    const { viewfinder } = renderViewfinder();

    const recording = viewfinder.recordVideo();
    viewfinder.stopRecording();

    expect(await recording).toMatchObject({ kind: 'video', uri: 'file:///a.mp4' });
  });

  it.each([
    { elapsedMs: 18_000, expectedMs: 18_000 },
    { elapsedMs: 60_700, expectedMs: 60_000 },
  ])('reports $expectedMs ms after $elapsedMs ms', async ({ elapsedMs, expectedMs }) => {
    jest.useFakeTimers();
    recordAsync.mockImplementation(async () => {
      jest.advanceTimersByTime(elapsedMs);
      return { uri: 'file:///a.mp4' };
    });

    const video = await renderViewfinder().viewfinder.recordVideo();

    expect(video.durationMs).toBe(expectedMs);
  });

  it('rejects when the recording is cancelled without a file', async () => {
    recordAsync.mockResolvedValue(undefined);

    await expect(renderViewfinder().viewfinder.recordVideo()).rejects.toThrow('returned no file');
  });

  it('rejects when the recorder fails', async () => {
    recordAsync.mockRejectedValue(new Error('encoder error'));

    await expect(renderViewfinder().viewfinder.recordVideo()).rejects.toThrow('encoder error');
  });
});
