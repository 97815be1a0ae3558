import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** React Navigation gives a tab the button role on iOS. A badge adds a count to the label. */
export async function openTab(tabName: 'Dashboard' | 'Records' | 'Sync' | 'Profile') {
  const name = new RegExp(`^${tabName}(, \\d+ failed)?$`);
  await fireEventAsync.press(screen.getByRole(/^(tab|button)$/, { name }));
}
