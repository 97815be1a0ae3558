import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderWithProviders } from '../../../../test/support/jest/renderWithProviders';
import { Button } from '../components';
import { useToast } from './ToastProvider';

const WARNING = { variant: 'warning', message: 'Not sent' } as const;

function ToastButtons() {
  const { showToast, dismissToast } = useToast();
  return (
    <>
      <Button label="Confirm" onPress={() => showToast({ message: 'Draft saved' })} />
      <Button label="Warn" onPress={() => showToast(WARNING)} />
      <Button label="Resolve" onPress={() => dismissToast(WARNING)} />
      <Button label="Resolve another" onPress={() => dismissToast({ ...WARNING })} />
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('useToast', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    renderWithProviders(<ToastButtons />);
  });

  afterEach(() => jest.useRealTimers());

  it('announces the message to screen readers', () => {
    pressButton('Confirm');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Draft saved');
  });

  it.each([
    [4999, 1],
    [5000, 0],
  ])('after %i ms, shows %i confirmation toasts', (elapsedMs, expectedCount) => {
    pressButton('Confirm');

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByText('Draft saved')).toHaveLength(expectedCount);
  });

  it('removes a confirmation that the user dismisses', () => {
    pressButton('Confirm');

    pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a warning again after a later confirmation expires', () => {
    pressButton('Warn');
    pressButton('Confirm');

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByRole('alert')).toHaveTextContent('Not sent');
  });

  it('keeps a warning when a different one is dismissed', () => {
    pressButton('Warn');

    pressButton('Resolve another');

    expect(screen.getByRole('alert')).toHaveTextContent('Not sent');
  });

  it.each([
    ['the user', 'Dismiss'],
    ['its caller', 'Resolve'],
  ])('removes a warning that %s dismisses', (_actorName, buttonName) => {
    pressButton('Warn');

    pressButton(buttonName);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
