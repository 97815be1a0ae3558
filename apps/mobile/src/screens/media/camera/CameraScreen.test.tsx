import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../../test/support/jest';
import {
  createDelay,
  openMediaForm,
  type MediaForm,
} from '../../../../../../test/support/jest/mediaForm';

let form: MediaForm;

beforeEach(async () => {
  form = await openMediaForm();
});

describe('taking photos', () => {
  beforeEach(() => pressButton('Camera'));

  it('attaches each photo as soon as it is taken', async () => {
    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(await form.readAttachedFiles()).toEqual([
      'jpeg(camera photo 1)',
      'jpeg(camera photo 2)',
    ]);
    expect(screen.getByRole('heading', { name: '2 of 10' })).toBeOnTheScreen();
  });

  it('keeps a photo when the app is killed before Done', async () => {
    await pressButton('Take photo');
    await form.readAttachedFiles();

    await form.app.restartApp();

    expect(await form.readAttachedFiles()).toEqual(['jpeg(camera photo 1)']);
  });

  it('returns to the form on Done', async () => {
    await pressButton('Take photo');

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('finishes a capture that is in progress before it closes', async () => {
    const delay = createDelay();
    form.devices.camera.captureDelay = delay.promise;
    await pressButton('Take photo');

    await pressButton('Done');
    await delay.resolve();

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('shows the same count in the heading and the badge while a photo is processed', async () => {
    await pressButton('Take photo');
    await screen.findByRole('heading', { name: '1 of 10' });
    const delay = createDelay();
    form.devices.processingDelay = delay.promise;

    await pressButton('Take photo');

    expect(screen.getByRole('heading', { name: '1 of 10' })).toBeOnTheScreen();
    expect(screen.getByText('1', { includeHiddenElements: true })).toBeOnTheScreen();
    await delay.resolve();
  });

  it('continues to process a photo after the camera has closed', async () => {
    const delay = createDelay();
    form.devices.processingDelay = delay.promise;
    await pressButton('Take photo');

    await pressButton('Done');

    expect(form.getProcessingCount()).toBe(1);
    await delay.resolve();
    expect(await form.readAttachedFiles()).toEqual(['jpeg(camera photo 1)']);
  });

  it('counts photos that are still being processed towards the limit', async () => {
    form.devices.processingDelay = createDelay().promise;

    for (let index = 0; index < 11; index += 1) await pressButton('Take photo');

    expect(screen.getByText(/up to 10 photos and videos/)).toBeOnTheScreen();
    expect(form.getProcessingCount()).toBe(10);
  });

  it('reports a failed capture and allows another', async () => {
    const delay = createDelay();
    form.devices.camera.captureDelay = delay.promise;
    await pressButton('Take photo');

    await delay.reject('capture failed');

    expect(await screen.findByText('The camera did not save that. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('releases the camera while the latest photo is reviewed', async () => {
    await pressButton('Take photo');

    await pressButton('Review 1 item');

    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
    expect(form.devices.camera.props).toBeNull();
  });

  it('turns the flash on', async () => {
    await fireEventAsync.press(await screen.findByRole('switch', { name: 'Flash' }));

    expect(form.devices.camera.props?.isFlashOn).toBe(true);
  });

  it('switches to the front camera', async () => {
    await pressButton('Use front camera');

    expect(form.devices.camera.props?.facing).toBe('front');
  });

  it('does not ask for the microphone', async () => {
    await pressButton('Take photo');

    expect(form.devices.microphonePermission.status).toBe('undetermined');
  });

  it('restarts a camera that failed to start', async () => {
    await act(async () => form.devices.camera.props!.onError(new Error('camera in use')));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('with camera access denied', () => {
  beforeEach(async () => {
    form.devices.cameraPermission.status = 'denied';
    await pressButton('Camera');
  });

  it('explains the denial instead of showing the camera', async () => {
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(form.devices.camera.props).toBeNull();
  });

  it('opens the device settings', async () => {
    await pressButton('Open settings');

    expect(form.app.device.isSettingsOpen).toBe(true);
  });

  it('returns to the form with the items picked from the gallery', async () => {
    const { gallery, files } = form.devices;
    gallery.nextSelection = [files.createPhoto('a'), files.createPhoto('b')];

    await pressButton('Choose from gallery');

    expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('starts the camera when the user returns with access granted', async () => {
    await act(async () => form.app.phone.setForeground(false));
    form.devices.cameraPermission.status = 'granted';

    await act(async () => form.app.phone.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
