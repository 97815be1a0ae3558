import { act, fireEventAsync, waitFor } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { pressButton } from '../../../../../../test/support/jest';
import {
  getResultButton,
  openRun,
  pressResults,
} from '../../../../../../test/support/jest/inspectionScreens';
import { createDelay } from '../../../../../../test/support/jest/mediaForm';

// Jest has no keyboard and no scroll offset, so these tests observe the calls to the native modules.

/** FlashList resolves an animated `scrollToIndex` after this time. */
const SCROLL_DURATION_MS = 300;

beforeEach(() => jest.mocked(ScrollView.prototype.scrollTo).mockClear());
afterEach(() => jest.useRealTimers());

it('scrolls to the next item only once the keyboard has closed', async () => {
  await openRun(40);
  await pressResults('Pass');
  const keyboardDelay = createDelay();
  jest.mocked(KeyboardController.dismiss).mockReturnValueOnce(keyboardDelay.promise);

  await pressButton(/Go to next$/);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  await keyboardDelay.resolve();

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
});

it('ignores a tap on a result until an automatic scroll has ended', async () => {
  await openRun();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await pressButton(/Go to next$/);

  await pressResults('Pass');
  expect(getResultButton(1, 'Pass')).not.toBeChecked();

  await act(() => jest.advanceTimersByTimeAsync(SCROLL_DURATION_MS));
  await pressResults('Pass');
  expect(getResultButton(1, 'Pass')).toBeChecked();
});

it('closes the keyboard when the list is dragged', async () => {
  await openRun();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await fireEventAsync(getResultButton(1, 'Pass'), 'scrollBeginDrag');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
