import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../../../test/support/jest';
import {
  renderFilledForm,
  REPORT_TITLE,
  submitReport,
} from '../../../../../../test/support/jest/reportForm';

it('counts the media that the report already has', async () => {
  const app = await renderFilledForm();
  app.device.media.gallery.nextSelection = [app.device.media.files.createPhoto('scaffold')];
  await pressButton('Gallery');
  await submitReport(app);
  await openTab('Records');
  await pressButton(new RegExp(REPORT_TITLE));
  await pressButton('Add photo or video');

  await pressButton('Camera');

  expect(await screen.findByRole('heading', { name: '1 of 10' })).toBeOnTheScreen();
});
