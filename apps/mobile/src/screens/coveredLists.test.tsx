import { screen } from '@testing-library/react-native';
import { CHECKLIST_NAME, startAnsweredRun } from '../../../../test/support/inspectionFixtures';
import {
  createDraft,
  enterText,
  openTab,
  pressButton,
  renderApp,
  waitForDoubleTapGuard,
} from '../../../../test/support/jest';
import {
  openInspectionsTab,
  pressInspectionCard,
} from '../../../../test/support/jest/inspectionScreens';

// These lists do not subscribe to the store while another screen covers them.
describe.each(['Dashboard', 'Records'] as const)('after going back to the %s tab', (tabName) => {
  async function openDraft() {
    await createDraft(await renderApp(), 'Loose board');
    await openTab(tabName);
    await pressButton(/^Loose board/);
  }

  it('shows the edited title of a draft', async () => {
    await openDraft();
    await enterText('Title', 'Missing board');

    await pressButton('Back');

    expect(screen.getByText('Missing board')).toBeVisible();
  });

  it('omits a draft that was deleted in its form', async () => {
    await openDraft();

    await pressButton('Delete this draft');
    await pressButton('Delete draft');

    expect(screen.getByText(/^(Nothing assigned to you\.|No records yet)$/)).toBeVisible();
  });
});

it('replaces a finished run with its result in Records', async () => {
  const { app, inspection } = await openInspectionsTab();
  await app.dispatch(startAnsweredRun(inspection));
  await openTab('Records');
  await pressInspectionCard();
  await waitForDoubleTapGuard();
  await pressButton('Finish');
  await screen.findByText('Failed items');
  await app.waitForSync();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: CHECKLIST_NAME })).toHaveTextContent(/Completed/);
});
