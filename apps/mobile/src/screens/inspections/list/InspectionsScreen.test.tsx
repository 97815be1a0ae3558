import { screen } from '@testing-library/react-native';
import { addDays, getLocalDate } from '@toeboard/shared';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import {
  applyChecklist,
  CHECKLIST_NAME,
  listServerInspections,
  seedInspection,
  startAnsweredRun,
} from '../../../../../../test/support/inspectionFixtures';
import {
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
} from '../../../../../../test/support/jest';
import {
  openInspectionsTab,
  pressInspectionCard,
  pressResults,
  receiveConflict,
} from '../../../../../../test/support/jest/inspectionScreens';

const TODAY = getLocalDate(Date.now());

it.each([
  [
    'is hidden from a role without the module',
    { role_modules: { worker: ['reports' as const] } },
    [],
  ],
  ["has the tenant's term", { terminology: { inspections: 'Audits' } }, ['Audits']],
])('the tab %s', async (_description, overrides, expectedLabels) => {
  const backend = createDemoBackend();
  applyChecklist(backend, 3, overrides);

  await renderApp({ backend });

  const labels = screen.queryAllByText(/^(Inspections|Audits)$/).map(({ props }) => props.children);
  expect(labels).toEqual(expectedLabels);
});

it('groups inspections by due date', async () => {
  await openInspectionsTab({
    seed: (backend) => {
      for (const dayCount of [8, 7, -1])
        seedInspection(backend, { scheduled_for: addDays(TODAY, dayCount) });
    },
  });

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

  expect(headings).toEqual(['Inspections', 'Overdue', 'Today', 'Next 7 days', 'Later']);
});

it('keeps a run reachable after its inspection is reassigned', async () => {
  const { app, inspection } = await openInspectionsTab();
  await app.dispatch(startAnsweredRun(inspection, ['pass']));
  await receiveConflict(app, inspection, 'reassigned');
  expect(screen.getByText('North Yard · Reassigned')).toBeOnTheScreen();

  await pressInspectionCard();

  expect(screen.getByText('1 of 3 answered')).toBeOnTheScreen();
});

describe('a cancelled inspection', () => {
  it('stays listed for its assignee', async () => {
    const { app, inspection } = await openInspectionsTab();

    await receiveConflict(app, inspection, 'cancelled');

    expect(screen.getByRole('heading', { name: 'Recently cancelled' })).toBeOnTheScreen();
    expect(screen.getByText(CHECKLIST_NAME)).toBeOnTheScreen();
  });

  it('is listed once when it has an unfinished run', async () => {
    const { app, inspection } = await openInspectionsTab();
    await app.dispatch(startAnsweredRun(inspection, ['pass']));

    await receiveConflict(app, inspection, 'cancelled');

    expect(screen.getAllByText(CHECKLIST_NAME)).toHaveLength(1);
  });

  it('is omitted after 7 days', async () => {
    const updated_at = `${addDays(TODAY, -9)}T12:00:00.000Z`;

    await openInspectionsTab({
      seed: (backend) => seedInspection(backend, { status: 'cancelled', updated_at }),
    });

    expect(screen.queryByText('Recently cancelled')).toBeNull();
  });
});

describe('Ad hoc', () => {
  it('does not start without a site', async () => {
    await openInspectionsTab();
    await pressButton('Ad hoc');

    await pressButton('Start');

    expect(await screen.findByText('Choose one')).toBeOnTheScreen();
  });

  it('lists an unfinished run with its progress', async () => {
    await openInspectionsTab();
    await pressButton('Ad hoc');
    selectOption('Site', 'Depot');
    await pressButton('Start');

    await pressResults('Pass');
    await pressButton('Back');

    expect(screen.getByText(/^Depot · Ad hoc/)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: '1 of 3 answered' })).toBeOnTheScreen();
  });
});

describe('scheduling', () => {
  it('is not offered to a worker', async () => {
    await openInspectionsTab();

    expect(screen.queryAllByText(/^(Schedule|Everyone)$/)).toEqual([]);
  });

  it("shows a supervisor other users' inspections under Everyone only", async () => {
    await openInspectionsTab({ user: DEMO_USERS.supervisor });
    expect(screen.queryByText(CHECKLIST_NAME)).toBeNull();

    await pressRadio('Everyone');

    expect(screen.getByText('North Yard · Due today · Demo Worker')).toBeOnTheScreen();
  });

  it('points a supervisor without inspections to Everyone', async () => {
    await openInspectionsTab({ user: DEMO_USERS.supervisor });

    expect(screen.getByText(/Choose Everyone to see/)).toBeOnTheScreen();
  });

  async function fillScheduleSheet() {
    const { app } = await openInspectionsTab({ user: DEMO_USERS.supervisor });
    await app.setAirplaneMode(true);
    await pressButton('Schedule');
    selectOption('Site', 'Depot');
    selectOption('Assigned to', 'Demo Office');
    await pressRadio('Tomorrow');
    return app;
  }

  it('opens no picker while the sheet is saving', async () => {
    const app = await fillScheduleSheet();
    app.phone.durableStore.injectDelay('multiSet', new Promise(() => undefined));
    await pressButton('Save');

    await pressButton('Due');

    expect(app.device.dateTimePicker.getProps()).toBeNull();
  });

  it('lists an inspection that was scheduled offline', async () => {
    await fillScheduleSheet();

    await pressButton('Save');

    expect(await screen.findByText('Depot · Due tomorrow · Demo Office')).toBeOnTheScreen();
  });

  it('sends an inspection that was scheduled offline on reconnect', async () => {
    const app = await fillScheduleSheet();
    await pressButton('Save');

    await app.setAirplaneMode(false);

    expect(listServerInspections(app.backend, 'scheduled')).toMatchObject([
      { scheduled_for: TODAY },
      { scheduled_for: addDays(TODAY, 1) },
    ]);
  });
});
