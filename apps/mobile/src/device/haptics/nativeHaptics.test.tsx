import { waitFor } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { logError } from '../system/logError';
import { nativeHaptics } from './nativeHaptics';

jest.mock('../system/logError');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it('plays the selection feedback', () => {
  nativeHaptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledWith();
});

it.each(['success', 'warning', 'error'] as const)('plays the %s notification', (feedback) => {
  nativeHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

it('logs a failure instead of throwing', async () => {
  const error = new Error('No vibrator is available');
  jest.mocked(notificationAsync).mockRejectedValueOnce(error);

  nativeHaptics.playFeedback('success');

  await waitFor(() => expect(logError).toHaveBeenCalledWith(error));
});
