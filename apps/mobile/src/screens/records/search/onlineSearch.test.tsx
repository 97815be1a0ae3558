import { fireEventAsync, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import { seedOldAction, seedOldReport } from '../../../../../../test/support/archiveFixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../../../../../test/support/jest';
import { seedAction, seedReport } from '../../../../../../test/support/workFixtures';
import { enqueueUpdate } from '../../../store';

async function renderOfficeApp() {
  const backend = createDemoBackend();
  seedReport(backend, { title: 'Recent sling failure' });
  seedOldAction(backend, seedOldReport(backend, { title: 'Old sling failure' }), {
    title: 'Buy new chains',
  });
  const action = seedAction(backend, { title: 'Replace the sling' });
  return { app: await renderApp({ backend, user: DEMO_USERS.office }), action };
}

async function openEveryonesRecords() {
  await openTab('Records');
  await pressRadio('Everyone');
}

async function searchRecords(searchText: string) {
  await openEveryonesRecords();
  await pressButton('Search');
  await enterText('Search records', searchText);
}

function listRowTexts() {
  return screen.getAllByText(/sling failure|^Older records$/).map((text) => text.props.children);
}

it('lists older matches from the server after the cached ones', async () => {
  await renderOfficeApp();

  await searchRecords('sling');
  await screen.findByText('Old sling failure');

  expect(listRowTexts()).toEqual(['Recent sling failure', 'Older records', 'Old sling failure']);
});

it('loads older records at the end of an unfiltered list', async () => {
  await renderOfficeApp();

  await openEveryonesRecords();

  expect(await screen.findByText('Buy new chains')).toBeVisible();
});

it('searches only the cache offline, and says so', async () => {
  const { app } = await renderOfficeApp();
  await app.setAirplaneMode(true);

  await searchRecords('sling');

  expect(screen.getByText(/^Searching only the records on this phone/)).toBeVisible();
  expect(listRowTexts()).toEqual(['Recent sling failure']);
});

async function renderFailedSearch() {
  const { app } = await renderOfficeApp();
  app.backend.injectFault('searchRecords', { type: 'status', status: 500 }, Infinity);
  await searchRecords('sling');
  await screen.findByText('Could not search online');
  return app;
}

it('falls back to the cache when the search fails', async () => {
  await renderFailedSearch();

  expect(listRowTexts()).toEqual(['Recent sling failure']);
});

it('retries a failed search', async () => {
  const app = await renderFailedSearch();
  app.backend.clearFaults();

  await pressButton('Search again');

  expect(await screen.findByText('Old sling failure')).toBeVisible();
});

it('omits a server match that an unsent edit no longer matches', async () => {
  const { app, action } = await renderOfficeApp();
  app.backend.injectFault('upsertRecord', { type: 'drop_request' }, 100);
  await app.dispatch(
    enqueueUpdate({
      table: 'corrective_actions',
      id: action.id,
      fields: { title: 'Replace the hook' },
    }),
  );

  await searchRecords('sling');
  await screen.findByText('Old sling failure');

  expect(screen.queryByText(/^Replace the/)).toBeNull();
});

it('opens an older record with its linked action', async () => {
  await renderOfficeApp();
  await searchRecords('sling');

  await pressButton(/Old sling failure/);

  expect(await screen.findByText('Buy new chains')).toBeVisible();
});

it('keeps the row of an opened record among the older records', async () => {
  await renderOfficeApp();
  await searchRecords('sling');
  await pressButton(/Old sling failure/);
  await screen.findByText('Buy new chains');

  await pressButton('Back');

  expect(listRowTexts()).toEqual(['Recent sling failure', 'Older records', 'Old sling failure']);
});

it('retries the failed load of an older record', async () => {
  const { app } = await renderOfficeApp();
  await searchRecords('sling');
  app.backend.injectFault('getWorkingSet', { type: 'timeout' });
  await pressButton(/Old sling failure/);

  await pressButton('Try again');

  expect(await screen.findByText('Buy new chains')).toBeVisible();
});

it("does not show one user's results to the next user", async () => {
  const { app } = await renderOfficeApp();
  await searchRecords('sling');
  await screen.findByText('Old sling failure');
  await openTab('Profile');
  await pressButton('Sign out');

  await fireEventAsync.changeText(
    await screen.findByLabelText('E-mail'),
    DEMO_USERS.supervisor.email,
  );
  await enterText('Password', DEMO_USERS.supervisor.password);
  app.backend.injectFault('searchRecords', { type: 'timeout' }, 100);
  await pressButton('Sign in');
  await screen.findByText('Up next');
  await searchRecords('sling');

  expect(listRowTexts()).toEqual(['Recent sling failure']);
});
