import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import {
  createDraft,
  enqueueReport,
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
  type RenderAppOptions,
} from '../../../../../test/support/jest';
import {
  getDateFromToday,
  seedAction,
  seedReport,
  seedScaffoldInspection,
} from '../../../../../test/support/workFixtures';
import { startActionDraft, updateDraftValues } from '../../store';

async function renderMyRecords(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Records');
  return app;
}

function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Sorted, because the tree order of recycled views is not their order on screen. */
function listTitles() {
  return screen
    .queryAllByText(/^Record [A-Z]$/)
    .map((title) => title.props.children)
    .sort();
}

describe('My records', () => {
  it('offers a new report when the user has no records', async () => {
    await renderMyRecords();

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New report' })).toBeOnTheScreen();
  });

  it("shows a report's type, site, status, severity and sync state", async () => {
    const backend = createDemoBackend();
    seedReport(backend, { title: 'Cut hand', risk_score: 12, severity_label: 'High' });

    await renderMyRecords({ backend });

    expect(getRow('Cut hand')).toHaveTextContent(
      /Near miss · North Yard · \d\d:\d\d.*In review.*High 12.*Synced/,
    );
  });

  it("uses the tenant's terminology", async () => {
    const backend = createDemoBackend();
    backend.applyTenant({ ...CONSTRUCTION_TENANT, terminology: { near_miss: 'Close call' } });
    seedReport(backend, { title: 'Rockfall' });

    await renderMyRecords({ backend });

    expect(getRow('Rockfall')).toHaveTextContent(/Close call/);
  });

  it("omits other users' reports for a supervisor", async () => {
    const backend = createDemoBackend();
    seedReport(backend, { title: 'Record A' }, DEMO_USERS.worker);
    seedReport(backend, { title: 'Record B' }, DEMO_USERS.supervisor);

    await renderMyRecords({ backend, user: DEMO_USERS.supervisor });

    expect(listTitles()).toEqual(['Record B']);
  });

  it('lists actions and inspections with their status', async () => {
    const backend = createDemoBackend();
    seedAction(backend, { title: 'Replace sling', due_date: getDateFromToday(-1) });
    seedScaffoldInspection(backend, { status: 'cancelled' });

    await renderMyRecords({ backend });

    expect(getRow('Replace sling')).toHaveTextContent(/Open.*Overdue.*Synced/);
    expect(getRow('Weekly scaffold check')).toHaveTextContent(/Cancelled.*Synced/);
  });

  it('keeps each sync state with its record when rows are inserted', async () => {
    const app = await renderMyRecords();
    await enqueueReport(app, 'Record A');
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await enqueueReport(app, 'Record B');
    await app.setAirplaneMode(true);

    await enqueueReport(app, 'Record C');

    expect(getRow('Record A')).toHaveTextContent(/In review.*Synced/);
    expect(getRow('Record B')).toHaveTextContent(/Submitted.*Failed/);
    expect(getRow('Record C')).toHaveTextContent(/Submitted.*Queued/);
  });

  it('shows a queued report as synced after the connection returns', async () => {
    const app = await renderMyRecords();
    await app.setAirplaneMode(true);
    await enqueueReport(app, 'Loose board');

    await app.setAirplaneMode(false);

    expect(getRow('Loose board')).toHaveTextContent(/Synced/);
  });
});

describe('drafts in My records', () => {
  it('resumes a draft', async () => {
    await createDraft(await renderMyRecords(), 'Loose board');

    await fireEventAsync.press(getRow('Loose board'));

    expect(await screen.findByDisplayValue('Loose board')).toBeOnTheScreen();
  });

  it('resumes an action draft', async () => {
    const app = await renderMyRecords();
    const draftId = await app.dispatch(startActionDraft());
    await app.dispatch(updateDraftValues(draftId, 'new_action', { title: 'Replace sling' }));

    await fireEventAsync.press(getRow('Replace sling'));

    expect(await screen.findByDisplayValue('Replace sling')).toBeOnTheScreen();
  });

  it.each([
    ['Delete draft', []],
    ['Keep draft', ['Record A']],
  ])('after "%s" in the confirmation, lists %j', async (answer, expectedTitles) => {
    await createDraft(await renderMyRecords(), 'Record A');

    await pressButton('Delete draft: Record A');
    await pressButton(answer);

    expect(listTitles()).toEqual(expectedTitles);
  });
});

describe('filters in My records', () => {
  async function renderMixedRecords() {
    const backend = createDemoBackend();
    seedReport(backend, { title: 'Record A', created_at: '2026-01-01T09:00:00.000Z' });
    seedReport(backend, { title: 'Record B', type: 'incident', status: 'approved' });
    await createDraft(await renderMyRecords({ backend }), 'Record C');
  }

  it.each([
    ['Type', 'Near miss', ['Record A', 'Record C']],
    ['Status', 'Approved', ['Record B']],
    ['Status', 'Draft', ['Record C']],
  ])('filters by %s "%s"', async (filterLabel, optionLabel, expectedTitles) => {
    await renderMixedRecords();

    selectOption(filterLabel, optionLabel);

    expect(listTitles()).toEqual(expectedTitles);
  });

  async function searchRecords(searchText: string) {
    await pressButton('Search');
    await enterText('Search records', searchText);
  }

  it('filters by search text', async () => {
    await renderMixedRecords();

    await searchRecords('BARRIER');

    expect(listTitles()).toEqual(['Record A', 'Record B']);
  });

  it('lists every record again once the search is closed', async () => {
    await renderMixedRecords();
    await searchRecords('barrier');

    await pressButton('Close search');

    expect(listTitles()).toHaveLength(3);
  });

  it('offers a worker no Everyone filter', async () => {
    await renderMixedRecords();

    expect(screen.queryByText('Everyone')).not.toBeOnTheScreen();
  });

  it('is headed All records under Everyone', async () => {
    await renderMyRecords({ user: DEMO_USERS.office });

    await pressRadio('Everyone');

    expect(screen.getByRole('heading', { name: 'All records' })).toBeOnTheScreen();
  });

  it("lets office staff list everyone's overdue work", async () => {
    const backend = createDemoBackend();
    seedAction(backend, { title: 'Record A', due_date: getDateFromToday(-1) });
    seedAction(backend, { title: 'Record B' });
    await renderMyRecords({ backend, user: DEMO_USERS.office });

    await pressButton("Show everyone's");
    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Overdue' }));

    expect(listTitles()).toEqual(['Record A']);
  });

  it('offers to clear filters that together match nothing', async () => {
    await renderMixedRecords();
    selectOption('Type', 'Incident');
    selectOption('Status', 'Draft');

    await pressButton('Clear filters');

    expect(listTitles()).toHaveLength(3);
  });
});

describe('loading My records', () => {
  async function renderFailedFirstLoad() {
    const backend = createDemoBackend();
    seedReport(backend, { title: 'Record A' });
    backend.injectFault('getManifest', { type: 'status', status: 500 }, Infinity);
    const app = await renderMyRecords({ backend });
    backend.clearFaults();
    return app;
  }

  it('loads the records on "Try again" after the first load failed', async () => {
    await renderFailedFirstLoad();

    await pressButton('Try again');

    expect(await screen.findByText('Record A')).toBeOnTheScreen();
  });

  it('shows a loading state while the first load is in flight', async () => {
    const app = await renderFailedFirstLoad();
    app.backend.injectFault('getManifest', { type: 'delay', until: new Promise(() => undefined) });

    await pressButton('Try again');

    expect(screen.getByText('Loading your records…')).toBeOnTheScreen();
  });

  it('shows the offline state before the first load', async () => {
    const app = await renderFailedFirstLoad();

    await app.setAirplaneMode(true);

    expect(
      screen.getByText('Your records will appear once this phone is online.'),
    ).toBeOnTheScreen();
  });

  it('keeps the rows and says so when a pull to refresh fails', async () => {
    const app = await renderMyRecords();
    await enqueueReport(app, 'Record A');
    app.backend.injectFault('getManifest', { type: 'status', status: 500 });

    await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');

    expect(await screen.findByText(/^This list may be out of date/)).toBeOnTheScreen();
    expect(listTitles()).toEqual(['Record A']);
  });
});
