import { setTimeout } from 'node:timers/promises';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../apps/mobile/src/components';

/** The mocked native animation's timer, then the one that the tab navigator starts after it. */
const TAB_TRANSITION_DELAYS_MS = [16, 32];

/** Lets the tab navigator's delayed state update happen inside `act`. */
export async function waitForTabTransition() {
  await act(async () => {
    for (const delayMs of TAB_TRANSITION_DELAYS_MS) await setTimeout(delayMs + 1);
  });
}

export async function waitForDoubleTapGuard() {
  await act(() => setTimeout(DOUBLE_TAP_INTERVAL_MS + 1));
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string) {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** React Navigation gives a tab the button role on iOS. A badge adds a count to the label. */
export async function openTab(
  tabName: 'Dashboard' | 'Records' | 'Inspections' | 'Sync' | 'Profile',
) {
  const name = new RegExp(`^${tabName}(, \\d+ failed)?$`);
  await fireEventAsync.press(screen.getByRole(/^(tab|button)$/, { name }));
  await waitForTabTransition();
}
