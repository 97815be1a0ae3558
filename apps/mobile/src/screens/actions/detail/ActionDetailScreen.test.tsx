import { screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import { buildInspection, generateId } from '../../../../../../test/support/builders';
import { enterText, pressButton } from '../../../../../../test/support/jest';
import {
  findServerAction,
  openAction,
  seedTransition,
} from '../../../../../../test/support/jest/actionFixtures';
import {
  buildUserContext,
  getDateFromToday,
  seedAction,
  seedReport,
} from '../../../../../../test/support/workFixtures';

const { worker, supervisor, office } = DEMO_USERS;

let backend;

beforeEach(() => {
  backend = createDemoBackend();
});

function seedCompletedAction() {
  seedAction(backend);
  seedTransition(backend, worker, 'complete', 'New board fitted');
}

function seedActionFromReport() {
  const report = seedReport(backend, { title: 'Coupler fell' }, office);
  seedAction(backend, { source_type: 'report', source_id: report.id });
}

describe('an open action', () => {
  it('shows the number of days overdue', async () => {
    seedAction(backend, { due_date: getDateFromToday(-2) });
    await openAction(backend, worker);
    expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
  });

  it('warns when its owner is disabled', async () => {
    seedAction(backend);
    backend.setUserActive(worker.email, false);
    await openAction(backend, supervisor);
    expect(screen.getByText('No longer has access')).toBeOnTheScreen();
  });

  it('opens the report that it was raised from', async () => {
    seedActionFromReport();
    await openAction(backend, supervisor);
    await pressButton(/Raised from/);
    expect(screen.getByRole('heading', { name: 'Coupler fell' })).toBeOnTheScreen();
  });

  it('has no link to a report that the user may not see', async () => {
    seedActionFromReport();
    await openAction(backend, worker);
    expect(screen.getByText(/^Report [\dA-F]{4}-[\dA-F]{4}$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Raised from/ })).toBeNull();
  });

  it('names the inspection item that it was raised from', async () => {
    const context = buildUserContext(backend, worker);
    const [checklist] = context.config.checklists;
    const inspection = buildInspection(context);
    const answer = {
      id: generateId(),
      inspection_id: inspection.id,
      item_id: checklist.items[1].id,
      result: 'fail',
      note: 'Open edge',
    };
    backend.seedRecord({
      table: 'inspections',
      record: { ...inspection, status: 'completed', completed_at: context.now, answers: [answer] },
    });
    seedAction(backend, { source_type: 'inspection_answer', source_id: answer.id });
    await openAction(backend, worker);
    expect(screen.getByRole('button', { name: `${checklist.name}, item 2` })).toBeOnTheScreen();
  });

  it('is not closed without a reason', async () => {
    seedAction(backend);
    await openAction(backend, supervisor);
    await pressButton('Close action');
    await pressButton('Close without verifying');
    expect(screen.getByText('Enter a reason')).toBeOnTheScreen();
    expect(findServerAction(backend).status).toBe('open');
  });

  it('is closed with a reason', async () => {
    seedAction(backend);
    const app = await openAction(backend, supervisor);
    await pressButton('Close action');
    await enterText('Reason', 'Raised twice');
    await pressButton('Close without verifying');
    await app.waitForSync();
    expect(findServerAction(backend).status_events.at(-1)).toMatchObject({
      to_status: 'closed',
      reason: 'Raised twice',
    });
  });
});

describe('an action that awaits verification', () => {
  it('tells its owner who verifies it, and offers no Close button', async () => {
    seedCompletedAction();
    await openAction(backend, worker);
    expect(screen.getByText('Demo Supervisor will verify and close it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /close/i })).toBeNull();
  });

  it('offers no Close button to a supervisor who did the work', async () => {
    seedAction(backend, { owner_id: backend.getUser(supervisor.email).id });
    seedTransition(backend, supervisor, 'complete', 'New board fitted');
    await openAction(backend, supervisor);
    expect(screen.getByText(/^Another supervisor or safety office/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /close/i })).toBeNull();
  });

  it('shows as closed and queued once it is verified offline', async () => {
    seedCompletedAction();
    const app = await openAction(backend, supervisor);
    await app.setAirplaneMode(true);
    await pressButton('Verify and close');
    expect(screen.getByText('Verified and closed')).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  it('is reopened with a reason', async () => {
    seedCompletedAction();
    const app = await openAction(backend, supervisor);
    await pressButton('Reopen');
    await enterText('Reason', 'One clip is missing');
    await pressButton('Reopen action');
    await app.waitForSync();
    expect(findServerAction(backend).status_events.at(-1)).toMatchObject({
      to_status: 'reopened',
      reason: 'One clip is missing',
    });
  });

  it('shows a conflict and the reason when the work was redone while the sheet was open', async () => {
    seedCompletedAction();
    const app = await openAction(backend, supervisor);
    await pressButton('Reopen');
    await enterText('Reason', 'One clip is missing');
    seedTransition(backend, office, 'reopen', 'Wrong edge');
    seedTransition(backend, worker, 'complete', 'Moved to the east edge');
    await app.syncNow();
    await pressButton('Reopen action');
    expect(await screen.findByText('Record changed by someone else')).toBeOnTheScreen();
    expect(screen.getByText(/One clip is missing/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Verify and close' })).toBeNull();
  });
});

describe('a reopened action', () => {
  it('shows its owner the reason in a notice', async () => {
    seedCompletedAction();
    seedTransition(backend, supervisor, 'reopen', 'One clip is missing');
    await openAction(backend, worker);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Reopened by Demo Supervisor.*One clip is missing/,
    );
  });
});
