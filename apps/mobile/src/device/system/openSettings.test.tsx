import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { logError } from './logError';
import { openSettings } from './openSettings';

jest.mock('./logError');

it("opens the app's page in the system settings", () => {
  jest.mocked(Linking.openSettings).mockResolvedValueOnce();

  openSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

it('logs a failure instead of throwing', async () => {
  const error = new Error('Unable to open app settings');
  jest.mocked(Linking.openSettings).mockRejectedValueOnce(error);

  openSettings();

  await waitFor(() => expect(logError).toHaveBeenCalledWith(error));
});
