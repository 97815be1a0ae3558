import { screen } from '@testing-library/react-native';
import { QUARRY_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import {
  createDraft,
  enqueueReport,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/jest';
import {
  seedAction,
  seedScaffoldInspection,
  startScaffoldRun,
} from '../../../../../test/support/workFixtures';
import { startActionCompletion, updateDraftValues } from '../../store';

const DIALOG_TITLE = 'Sign out and lose unsent work?';

async function requestSignOut() {
  await openTab('Profile');
  await pressButton('Sign out');
}

async function renderOfflineWithQueuedReport() {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await enqueueReport(app, 'Loose board');
  return app;
}

describe('ProfileScreen', () => {
  it.each([
    ['name', 'Quarry Supervisor'],
    ['role', 'Shift boss'],
    ['tenant', 'Example Quarries'],
    ['app version and build number', /^\d+\.\d+\.\d+ \(build 42\)$/],
    ['last configuration refresh', /^Today, \d\d:\d\d$/],
  ])('shows the %s', async (_fieldName, expectedText) => {
    await renderApp({ user: QUARRY_USERS.supervisor });

    await openTab('Profile');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('needs no confirmation when everything is sent', async () => {
    await renderApp();

    await requestSignOut();

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('names a queued report that would be lost', async () => {
    await renderOfflineWithQueuedReport();

    await requestSignOut();

    expect(screen.getByText('Waiting to sync: Loose board')).toBeOnTheScreen();
  });

  it('names a draft that would be lost', async () => {
    await createDraft(await renderApp(), 'Oil spill');

    await requestSignOut();

    expect(screen.getByText('Draft: Oil spill')).toBeOnTheScreen();
  });

  it('names an unfinished run that would be lost', async () => {
    const backend = createDemoBackend();
    const inspection = seedScaffoldInspection(backend);
    const app = await renderApp({ backend });
    await app.dispatch(startScaffoldRun(inspection));

    await requestSignOut();

    expect(screen.getByText('In progress: Weekly scaffold check')).toBeOnTheScreen();
  });

  it('names a completion note that would be lost', async () => {
    const backend = createDemoBackend();
    const action = seedAction(backend, { title: 'Replace sling' });
    const app = await renderApp({ backend });
    const draftId = await app.dispatch(startActionCompletion(action));
    await app.dispatch(
      updateDraftValues(draftId, 'action_completion', { completion_note: 'Fitted' }),
    );

    await requestSignOut();

    expect(screen.getByText('Draft note: Replace sling')).toBeOnTheScreen();
  });

  it('keeps the queue when the user cancels', async () => {
    const app = await renderOfflineWithQueuedReport();
    await requestSignOut();

    await pressButton('Stay signed in');
    await app.setAirplaneMode(false);

    expect(app.backend.listReports()).toMatchObject([{ title: 'Loose board' }]);
  });

  it('deletes the unsent work when the user confirms', async () => {
    const app = await renderOfflineWithQueuedReport();
    await requestSignOut();

    await pressButton('Delete and sign out');
    await screen.findByLabelText('E-mail');

    expect([...app.phone.durableStore.rows.values()].join()).not.toContain('Loose board');
  });

  it('closes the confirmation once the work has been sent', async () => {
    const app = await renderOfflineWithQueuedReport();
    await requestSignOut();
    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();

    await app.setAirplaneMode(false);

    expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
  });

  it("says when the user's data could not be removed", async () => {
    const app = await renderApp();
    app.phone.cacheStore.injectFailure('multiRemove');

    await requestSignOut();

    expect(await screen.findByText('Could not sign out. Try again.')).toBeOnTheScreen();
  });
});
