import { fireEventAsync, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { RefreshControl } from 'react-native';
import { CONSTRUCTION_TENANT, DEMO_USERS, QUARRY_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { buildReport, buildRuleContext } from '../../../../../test/support/builders';
import {
  createDraft,
  enqueueReport,
  pressButton,
  renderApp,
  waitForTabTransition,
} from '../../../../../test/support/jest';
import {
  getDateFromToday,
  getUserId,
  seedAction,
  seedScaffoldInspection,
  startScaffoldRun,
} from '../../../../../test/support/workFixtures';
import { lightTheme } from '../../theme/colors';

const { supervisor, worker } = DEMO_USERS;

function getTileLabels() {
  return screen.getAllByLabelText(/: \d+, /).map((tile) => tile.props.accessibilityLabel);
}

function renderWorkerWithActions(dueInDaysList) {
  const backend = createDemoBackend();
  dueInDaysList.forEach((dueInDays) =>
    seedAction(backend, { due_date: getDateFromToday(dueInDays) }),
  );
  return renderApp({ backend });
}

function renderSupervisorWithReport(ageInDays) {
  const backend = createDemoBackend();
  const context = { ...buildRuleContext(), now: dayjs().subtract(ageInDays, 'day').toISOString() };
  backend.seedRecord({ table: 'reports', record: buildReport(context, { title: 'Loose board' }) });
  return renderApp({ backend, user: supervisor });
}

async function renderWorkerWithRefusedReport() {
  const app = await renderApp();
  app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
  await enqueueReport(app, 'Loose board');
}

async function pullToRefresh(app) {
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await app.waitForSync();
}

describe('count tiles', () => {
  it.each([
    [
      worker.name,
      worker,
      ['My open actions: 0, None overdue', 'Inspections due: 0, Within 7 days'],
    ],
    [
      supervisor.name,
      supervisor,
      [
        'My open actions: 0, None overdue',
        'Approvals waiting: 0, Nothing to review',
        'Inspections due: 0, Within 7 days',
      ],
    ],
    [
      QUARRY_USERS.supervisor.name,
      QUARRY_USERS.supervisor,
      ['My open tasks: 0, None overdue', 'Approvals waiting: 0, Nothing to review'],
    ],
    [QUARRY_USERS.worker.name, QUARRY_USERS.worker, []],
  ])('follow the role, modules and terminology of %s', async (_userName, user, expectedLabels) => {
    await renderApp({ user });

    expect(getTileLabels()).toEqual([...expectedLabels, 'Sync queue: 0, Nothing to send']);
  });

  it('count overdue inspections and those due within 7 days', async () => {
    const backend = createDemoBackend();
    for (const dayCount of [-1, 7, 8])
      seedScaffoldInspection(backend, { scheduled_for: getDateFromToday(dayCount) });

    await renderApp({ backend });

    expect(getTileLabels()).toContain('Inspections due: 2, 1 overdue');
  });

  it('open the list of a worker with an action that awaits their verification', async () => {
    const backend = createDemoBackend();
    seedAction(backend, {
      status: 'done_pending_verification',
      raised_by: getUserId(backend, 'worker'),
      owner_id: getUserId(backend, 'office'),
    });
    await renderApp({ backend });

    await pressButton(/^Work to verify: 1/);

    expect(screen.getByRole('heading', { name: 'Actions to verify' })).toBeOnTheScreen();
  });

  it('say how many of the open actions are marked done', async () => {
    const backend = createDemoBackend();
    seedAction(backend);
    seedAction(backend, { status: 'done_pending_verification' });

    await renderApp({ backend });

    expect(getTileLabels()).toContain('My open actions: 2, 1 marked done');
  });

  it('show the overdue count in red', async () => {
    await renderWorkerWithActions([-1, 0, 1]);

    expect(screen.getByText('1 overdue')).toHaveStyle({
      color: lightTheme.tones.danger.foreground,
    });
  });

  it.each([
    [0, 'All from today'],
    [2, 'Oldest 2 days'],
  ])('describe an approval that is %i days old', async (ageInDays, expectedCaption) => {
    await renderSupervisorWithReport(ageInDays);

    expect(getTileLabels()).toContain(`Approvals waiting: 1, ${expectedCaption}`);
  });

  it.each(['My open actions', 'Approvals waiting', 'Inspections due', 'Sync queue'])(
    'open %s',
    async (label) => {
      await renderApp({ user: supervisor });

      await pressButton(new RegExp(`^${label}: `));
      await waitForTabTransition();

      expect(await screen.findByRole('heading', { name: label })).toBeOnTheScreen();
    },
  );
});

describe('offline banner', () => {
  it.each([
    [[], 'Offline — nothing waiting'],
    [['Loose board'], 'Offline — 1 items waiting'],
    [['Loose board', 'Oil spill'], 'Offline — 2 items waiting'],
  ])('counts the queued reports %j', async (titles, expectedText) => {
    const app = await renderApp();
    await app.setAirplaneMode(true);

    for (const title of titles) await enqueueReport(app, title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the Sync queue', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);

    await pressButton(/^Offline/);
    await waitForTabTransition();

    expect(await screen.findByRole('heading', { name: 'Sync queue' })).toBeOnTheScreen();
  });

  it('disappears on reconnect', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);

    await app.setAirplaneMode(false);

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('Up next', () => {
  it('says when nothing is assigned', async () => {
    await renderApp({ user: DEMO_USERS.newWorker });

    expect(screen.getByText('Nothing assigned to you.')).toBeOnTheScreen();
  });

  it('lists the five actions that are due first', async () => {
    await renderWorkerWithActions([30, 0, -2, 1, -9, -1]);

    const subtitles = screen.getAllByText(/^Due |days? overdue/).map(({ props }) => props.children);

    expect(subtitles).toEqual([
      '9\u00a0days overdue',
      '2\u00a0days overdue',
      '1\u00a0day overdue',
      'Due today',
      'Due tomorrow',
    ]);
  });

  it('names the site of an overdue inspection', async () => {
    const backend = createDemoBackend();
    seedScaffoldInspection(backend, { scheduled_for: getDateFromToday(-3) });

    await renderApp({ backend });

    expect(screen.getByText('North Yard · 3 days overdue')).toBeOnTheScreen();
  });

  it('lists the rest after Show more', async () => {
    await renderWorkerWithActions([0, 0, 0, 0, 0, 1]);

    await pressButton('Show more');

    expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
  });

  it('resumes an unfinished run', async () => {
    const backend = createDemoBackend();
    const inspection = seedScaffoldInspection(backend);
    const app = await renderApp({ backend });
    await app.dispatch(startScaffoldRun(inspection));

    await pressButton(/In progress · 1 answer/);

    expect(await screen.findByText(/Base plates sit on firm ground/)).toBeOnTheScreen();
  });

  it('opens a report that awaits review', async () => {
    await renderSupervisorWithReport(0);

    await pressButton(/Loose board/);

    expect(await screen.findByText(/^Landed inside the barrier/)).toBeOnTheScreen();
  });

  it('resumes a draft', async () => {
    await createDraft(await renderApp(), 'Loose board');

    await pressButton(/Loose board/);

    expect(await screen.findByDisplayValue('Loose board')).toBeOnTheScreen();
  });
});

describe('a failed sync', () => {
  it('is listed under Up next', async () => {
    await renderWorkerWithRefusedReport();

    expect(screen.getByRole('button', { name: /Loose board/ })).toHaveTextContent(/Failed to sync/);
  });

  it('adds a badge to the Sync tab', async () => {
    await renderWorkerWithRefusedReport();

    expect(screen.getByLabelText('Sync, 1 failed')).toHaveTextContent(/1/);
  });
});

describe('when the first load fails', () => {
  beforeEach(async () => {
    const backend = createDemoBackend();
    backend.injectFault('getManifest', { type: 'status', status: 500 }, Infinity);
    await renderApp({ backend });
  });

  it('shows no empty state', () => {
    expect(screen.getByText('Could not load your records')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing assigned to you.')).toBeNull();
  });

  it('shows a count only for the queue', () => {
    expect(screen.getByLabelText('My open actions: Not loaded yet')).toBeOnTheScreen();
    expect(getTileLabels()).toEqual(['Sync queue: 0, Nothing to send']);
  });
});

describe('pull to refresh', () => {
  it('hides New report once the role loses the reports module', async () => {
    const app = await renderApp();
    app.backend.applyTenant({ ...CONSTRUCTION_TENANT, role_modules: { worker: ['actions'] } });
    expect(screen.getByRole('button', { name: 'New report' })).toBeOnTheScreen();

    await pullToRefresh(app);

    expect(screen.queryByRole('button', { name: 'New report' })).toBeNull();
  });

  it('says when the refresh failed', async () => {
    const app = await renderApp();
    app.backend.injectFault('getManifest', { type: 'status', status: 500 }, Infinity);

    await pullToRefresh(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not check for updates/);
  });
});
