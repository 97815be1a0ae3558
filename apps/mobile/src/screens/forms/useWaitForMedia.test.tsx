import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../test/support/jest';
import { createDelay } from '../../../../../test/support/jest/mediaForm';
import { renderFilledForm } from '../../../../../test/support/jest/reportForm';

async function submitDuringPick() {
  const app = await renderFilledForm();
  const pickDelay = createDelay();
  app.device.media.gallery.nextSelection = pickDelay.promise.then(() => []);
  await pressButton('Gallery');
  await pressButton('Submit');
  return pickDelay;
}

it('submits when the pending pick is cancelled', async () => {
  const pickDelay = await submitDuringPick();

  await pickDelay.resolve();

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
});

it('does not submit when the pending pick fails', async () => {
  const pickDelay = await submitDuringPick();

  await pickDelay.reject('download failed');

  expect(await screen.findByText(/Check what is attached/)).toBeVisible();
});
