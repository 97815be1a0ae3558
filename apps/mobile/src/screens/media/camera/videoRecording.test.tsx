import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { MEBIBYTE } from '@toeboard/shared';
import { BackHandler, Platform } from 'react-native';
import { pressButton } from '../../../../../../test/support/jest';
import {
  createDelay,
  openMediaForm,
  type MediaForm,
} from '../../../../../../test/support/jest/mediaForm';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

let form: MediaForm;

async function selectVideoMode() {
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Video' }));
}

async function startRecording() {
  await selectVideoMode();
  await pressButton('Start recording');
}

async function pressSystemBack() {
  const [, listener] = addBackListener.mock.lastCall!;
  await act(async () => listener());
}

beforeEach(async () => {
  form = await openMediaForm();
  await pressButton('Camera');
});

describe('recording a video', () => {
  it('attaches the clip, with sound, when the user stops', async () => {
    await startRecording();

    await pressButton('Stop recording');

    expect(await form.readAttachedFiles()).toEqual(['camera video 1']);
  });

  it('records without sound when the microphone is denied', async () => {
    form.devices.microphonePermission.status = 'denied';
    await startRecording();

    await pressButton('Stop recording');

    expect(await form.readAttachedFiles()).toEqual(['muted camera video 1']);
    expect(screen.getByText(/^No sound/)).toBeOnTheScreen();
  });

  it('asks for an upright phone only on Android', async () => {
    await selectVideoMode();

    const expectedCount = Platform.OS === 'android' ? 1 : 0;
    expect(screen.queryAllByText(/^Hold your phone upright/)).toHaveLength(expectedCount);
  });

  it('does not start when the storage could fill during the clip', async () => {
    form.app.phone.files.availableBytes = 10 * MEBIBYTE;

    await startRecording();

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it('advances the timer while it records', async () => {
    await startRecording();

    expect(await screen.findByText(/^0:(?!00)\d\d \/ 1:00$/)).toBeOnTheScreen();
  });

  it('attaches the clip when the recorder stops at its limit', async () => {
    await startRecording();

    await act(async () => form.devices.camera.stopRecording());

    expect(await form.readAttachedFiles()).toEqual(['camera video 1']);
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it.each([
    ['the close button', () => pressButton('Close camera')],
    ['the system back button', pressSystemBack],
  ])('keeps the clip when the user leaves with %s', async (_name, leaveCamera) => {
    const delay = createDelay();
    form.devices.camera.captureDelay = delay.promise;
    await startRecording();

    await leaveCamera();
    await delay.resolve();

    expect(await screen.findByRole('button', { name: 'Video 1 of 1, 0:18' })).toBeOnTheScreen();
  });

  it('keeps the clip when the app leaves the foreground', async () => {
    await startRecording();

    await act(async () => form.app.phone.setForeground(false));

    expect(await form.readAttachedFiles()).toEqual(['camera video 1']);
  });

  it('disables the controls that would end the recording', async () => {
    await startRecording();

    expect(screen.getByRole('radio', { name: 'Photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Use front camera' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeDisabled();
  });

  it('turns the torch on during a recording', async () => {
    await startRecording();

    await fireEventAsync.press(screen.getByRole('switch', { name: 'Torch' }));

    expect(form.devices.camera.props).toMatchObject({ mode: 'video', isFlashOn: true });
  });
});
