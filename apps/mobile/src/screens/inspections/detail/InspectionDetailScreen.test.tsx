import { screen } from '@testing-library/react-native';
import { addDays, getLocalDate, type AnswerResult } from '@toeboard/shared';
import { DEMO_USERS } from '../../../../../../dev/demo';
import {
  applyChecklist,
  FAIL_NOTE,
  listServerInspections,
  seedCompletion,
  seedConflict,
  startAnsweredRun,
} from '../../../../../../test/support/inspectionFixtures';
import {
  enterText,
  pressButton,
  pressRadio,
  selectOption,
} from '../../../../../../test/support/jest';
import {
  openInspectionsTab,
  pressInspectionCard,
} from '../../../../../../test/support/jest/inspectionScreens';
import { finishInspectionRun, selectQueueItems } from '../../../store';

async function openAsSupervisor(results?: AnswerResult[]) {
  const context = await openInspectionsTab({
    user: DEMO_USERS.supervisor,
    itemCount: results?.length,
    seed: (backend, inspection) => results && seedCompletion(backend, inspection, results),
  });
  await pressRadio('Everyone');
  await pressInspectionCard();
  return context;
}

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

describe('a planned inspection', () => {
  const OPERATION_PATTERN = /^(Start inspection|Reassign|Reschedule|Cancel this inspection)$/;

  it('offers its assignee Start only', async () => {
    await openInspectionsTab();

    await pressInspectionCard();

    expect(listTexts(OPERATION_PATTERN)).toEqual(['Start inspection']);
  });

  it('offers a supervisor every operation but Start', async () => {
    await openAsSupervisor();

    expect(listTexts(OPERATION_PATTERN)).toEqual([
      'Cancel this inspection',
      'Reassign',
      'Reschedule',
    ]);
  });

  it('records a reassignment in the history', async () => {
    const { app } = await openAsSupervisor();

    await pressButton('Reassign');
    selectOption('Assigned to', 'Demo Office');
    await pressButton('Save');
    await app.waitForSync();

    expect(await screen.findByText('Assigned to: Demo Worker → Demo Office')).toBeOnTheScreen();
  });

  it('queues only the date when it is rescheduled', async () => {
    const { app } = await openAsSupervisor();
    await app.setAirplaneMode(true);

    await pressButton('Reschedule');
    await pressRadio('Tomorrow');
    await pressButton('Save');

    const payloads = selectQueueItems(app.getStore().getState()).map(({ payload }) => payload);
    expect(payloads).toEqual([{ scheduled_for: addDays(getLocalDate(Date.now()), 1) }]);
  });

  it('shows the reason and no operation once it is cancelled', async () => {
    const { app } = await openAsSupervisor();
    await app.setAirplaneMode(true);

    await pressButton('Cancel this inspection');
    await enterText('Reason', 'Hoist removed');
    await pressButton('Cancel inspection');

    expect(screen.getByRole('alert', { name: /Why it was cancelled/ })).toHaveTextContent(
      /Hoist removed/,
    );
    expect(listTexts(OPERATION_PATTERN)).toEqual([]);
  });
});

describe('a result', () => {
  const ITEM_PATTERN = /^\d+\. Item/;

  it('lists the failed items first', async () => {
    await openAsSupervisor(['pass', 'na', 'fail']);

    expect(listTexts(ITEM_PATTERN)).toEqual(['3. Item 3', '1. Item 1', '2. Item 2']);
  });

  it('collapses a long list of passes until the user asks for it', async () => {
    await openAsSupervisor(['fail', ...Array(21).fill('pass')]);
    expect(listTexts(ITEM_PATTERN)).toEqual(['1. Item 1']);

    await pressButton('Show all 21 items');

    expect(listTexts(ITEM_PATTERN)).toHaveLength(22);
  });

  it("lets a supervisor raise an action from another user's failed item", async () => {
    await openAsSupervisor(['pass', 'fail', 'pass']);

    await pressButton('Raise action');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fix: Item 2');
  });

  it('offers no Raise action to a role without the actions module', async () => {
    await openInspectionsTab({
      seed: (backend, inspection) => {
        seedCompletion(backend, inspection, ['fail', 'pass', 'pass']);
        applyChecklist(backend, 3, { role_modules: { worker: ['inspections'] } });
      },
    });

    await pressInspectionCard();

    expect(screen.getByText(FAIL_NOTE)).toBeOnTheScreen();
    expect(screen.queryByText('Raise action')).toBeNull();
  });
});

describe('a refused Finish', () => {
  async function openRefusedRun() {
    const { app, inspection } = await openInspectionsTab();
    await app.setAirplaneMode(true);
    await app.dispatch(finishInspectionRun(await app.dispatch(startAnsweredRun(inspection))));
    seedConflict(app.backend, inspection, 'completed');
    await app.setAirplaneMode(false);
    await pressButton(/Not sent/);
    return app;
  }

  it("shows the cause with this phone's answers", async () => {
    await openRefusedRun();

    expect(screen.getByText('This inspection has already been completed')).toBeOnTheScreen();
    expect(screen.getByText(FAIL_NOTE)).toBeOnTheScreen();
  });

  it('shows the new inspection after Send as ad hoc', async () => {
    const app = await openRefusedRun();

    await pressButton('Send as ad hoc');
    await app.waitForSync();

    expect(screen.getByText('North Yard · Ad hoc')).toBeOnTheScreen();
    expect(listServerInspections(app.backend, 'ad_hoc')).toMatchObject([{ status: 'completed' }]);
  });
});
