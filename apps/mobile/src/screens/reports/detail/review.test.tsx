import { screen } from '@testing-library/react-native';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../../dev/demo';
import { enterText, pressButton, waitForDoubleTapGuard } from '../../../../../../test/support/jest';
import {
  createReviewBackend,
  openReport,
  readServerReport,
  receiveTransition,
  rejectReport,
} from '../../../../../../test/support/jest/reviewFixtures';
import { seedAction } from '../../../../../../test/support/workFixtures';
import { selectQueueItems } from '../../../store';

const { supervisor } = DEMO_USERS;

const OPERATIONS = [
  'Approve',
  'Reject',
  'Close report',
  'Edit and resubmit',
  'Add photo or video',
  'Set severity',
  'Correct answers',
  'Raise action',
];
const REVIEWER_EDITS = ['Set severity', 'Correct answers', 'Raise action'];

function listOfferedOperations() {
  return OPERATIONS.filter((label) => screen.queryByText(label));
}

describe('the operations in Report detail', () => {
  it.each([
    ['worker', [], ['Add photo or video']],
    ['worker', ['reject'], ['Edit and resubmit']],
    ['supervisor', [], ['Approve', 'Reject', ...REVIEWER_EDITS]],
    ['office', [], REVIEWER_EDITS],
    ['office', ['approve'], ['Close report', ...REVIEWER_EDITS]],
    ['supervisor', ['approve', 'close'], []],
  ] as const)('for a %s after %j are %j', async (role, transitions, expectedOperations) => {
    await openReport(DEMO_USERS[role], createReviewBackend([...transitions]));

    expect(listOfferedOperations()).toEqual(expectedOperations);
  });
});

describe('approving and closing', () => {
  it('moves to the next step while offline', async () => {
    const app = await openReport(
      supervisor,
      createReviewBackend([], { approval_chain: ['supervisor', 'office'] }),
    );
    await app.setAirplaneMode(true);

    await pressButton('Approve');

    expect(screen.getByLabelText('Step 1, Supervisor: approved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 2, Safety office: waiting')).toBeOnTheScreen();
  });

  it('says who reviews the report next', async () => {
    await openReport(
      supervisor,
      createReviewBackend([], { approval_chain: ['supervisor', 'office'] }),
    );

    await pressButton('Approve');

    expect(await screen.findByText(/The safety office reviews it next/)).toBeOnTheScreen();
  });

  it('says that an approval waits for the next sign-in after the session has ended', async () => {
    const app = await openReport(supervisor);
    app.backend.setUserActive(supervisor.email, false);
    await app.syncNow();

    await pressButton('Approve');

    expect(await screen.findByText(/sent after you sign in again/)).toBeOnTheScreen();
  });

  it('delivers an approval and a closing that were both made offline', async () => {
    const app = await openReport(supervisor);
    await app.setAirplaneMode(true);

    await pressButton('Approve');
    await waitForDoubleTapGuard();
    await pressButton('Close report');
    await app.setAirplaneMode(false);

    expect(await readServerReport(app)).toMatchObject({ status: 'closed' });
  });

  it.each([
    ['Close report', ['supervisor']],
    ['Approve', ['supervisor', 'supervisor']],
  ] as const)('ignores a second tap that lands on %s', async (secondButton, chain) => {
    const app = await openReport(
      supervisor,
      createReviewBackend([], { approval_chain: [...chain] }),
    );

    jest.useFakeTimers();
    await pressButton('Approve');
    await pressButton(secondButton);
    jest.useRealTimers();

    expect(await readServerReport(app)).toMatchObject({ status_version: 1 });
  });

  it('disables Close report with the number of open actions', async () => {
    const backend = createReviewBackend(['approve']);
    const source = { source_type: 'report', source_id: backend.listReports()[0]!.id } as const;
    for (const status of ['open', 'done_pending_verification', 'closed'] as const) {
      seedAction(backend, { ...source, status });
    }

    await openReport(supervisor, backend);

    expect(screen.getByRole('button', { name: 'Close report' })).toBeDisabled();
    expect(screen.getByText('2 actions are still open')).toBeOnTheScreen();
  });

  it('disables Close report for a role that cannot see actions', async () => {
    const backend = createReviewBackend(['approve']);
    backend.applyTenant({ ...CONSTRUCTION_TENANT, role_modules: { supervisor: ['reports'] } });

    await openReport(supervisor, backend);

    expect(screen.getByRole('button', { name: 'Close report' })).toBeDisabled();
    expect(
      screen.getByText('The safety office checks its actions and closes it'),
    ).toBeOnTheScreen();
  });
});

describe('rejecting', () => {
  it('asks for a reason when it is blank', async () => {
    const app = await openReport(supervisor);

    await rejectReport('  ');

    expect(screen.getByText('Enter a reason')).toBeOnTheScreen();
    expect(await readServerReport(app)).toMatchObject({ status: 'in_review' });
  });

  it('sends the trimmed reason', async () => {
    const app = await openReport(supervisor);

    await rejectReport(' Wrong site. ');

    expect(await readServerReport(app)).toMatchObject({
      status: 'rejected',
      reject_reason: 'Wrong site.',
    });
  });

  it('asks for confirmation before it discards a typed reason', async () => {
    await openReport(supervisor);
    await pressButton('Reject');
    await enterText('Reason', 'Wrong site.');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong site.');
  });

  it('keeps the reason when the queue cannot be stored', async () => {
    const app = await openReport(supervisor);
    app.phone.durableStore.injectFailure('multiSet');

    await rejectReport('Wrong site.');

    // The sheet repeats the toast, which it hides.
    expect(screen.getAllByText(/storage may be full/)).toHaveLength(2);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong site.');
  });
});

describe('a rejection begun before a colleague approved', () => {
  async function renderConflict() {
    const app = await openReport(supervisor);
    await pressButton('Reject');
    await enterText('Reason', 'Wrong site.');
    await receiveTransition(app, 'approve');
    await pressButton('Reject report');
    await app.waitForSync();
    return app;
  }

  it('is sent with the version that the user read', async () => {
    const app = await renderConflict();

    expect(selectQueueItems(app.getStore().getState())).toMatchObject([
      { payload: { status_version: 0 } },
    ]);
  });

  it('shows the conflict with the reason, and offers no other change', async () => {
    await renderConflict();

    expect(screen.getByText('Record changed by someone else')).toBeOnTheScreen();
    expect(screen.getByText('Wrong site.')).toBeOnTheScreen();
    expect(listOfferedOperations()).toEqual([]);
  });

  it("offers the server copy's operations once it is discarded", async () => {
    await renderConflict();

    await pressButton('Discard my change');
    await pressButton('Discard');

    expect(await screen.findByText('Close report')).toBeOnTheScreen();
  });
});
