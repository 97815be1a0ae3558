import { screen } from '@testing-library/react-native';
import { DEMO_USERS, QUARRY_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { pressButton, renderApp } from '../../../../../test/support/jest';
import {
  getDateFromToday,
  seedAction,
  seedReport,
  seedScaffoldInspection,
} from '../../../../../test/support/workFixtures';

describe('the list behind a Dashboard count', () => {
  it("lists only the reports at the user's approval step", async () => {
    const backend = createDemoBackend();
    seedReport(backend, { title: 'At supervisor step' });
    seedReport(backend, { title: 'At office step', approval_chain: ['office'] });
    await renderApp({ backend, user: DEMO_USERS.supervisor });

    await pressButton(/Approvals waiting/);

    expect(screen.getByRole('button', { name: /^At supervisor step/ })).toHaveTextContent(
      /In review/,
    );
    expect(screen.queryByText('At office step')).not.toBeOnTheScreen();
  });

  it("names the author of another user's report", async () => {
    const backend = createDemoBackend();
    seedReport(backend, { title: 'Loose board' });
    await renderApp({ backend, user: DEMO_USERS.supervisor });

    await pressButton(/Approvals waiting/);

    expect(screen.getByRole('button', { name: /^Loose board/ })).toHaveTextContent(/Demo Worker/);
  });

  it("lists only the user's open actions", async () => {
    const backend = createDemoBackend();
    for (const status of ['open', 'closed'] as const) {
      seedAction(backend, { status, due_date: '2025-03-15' });
    }
    await renderApp({ backend });

    await pressButton(/My open actions/);

    expect(screen.getAllByText('Action · Due 15 Mar 2025')).toHaveLength(1);
  });

  it('has a section for each kind of approval', async () => {
    const backend = createDemoBackend();
    seedReport(backend);
    seedAction(backend, { status: 'done_pending_verification' });
    seedReport(backend, { status: 'approved' });
    await renderApp({ backend, user: DEMO_USERS.supervisor });

    await pressButton(/^Approvals waiting: 3/);

    for (const name of ['Reports to review', 'Actions to verify', 'Reports ready to close']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('lists only the inspections that are overdue or due within 7 days', async () => {
    const backend = createDemoBackend();
    for (const dayCount of [-1, 7, 8])
      seedScaffoldInspection(backend, { scheduled_for: getDateFromToday(dayCount) });
    await renderApp({ backend });

    await pressButton(/^Inspections due/);

    expect(screen.getAllByText('Weekly scaffold check')).toHaveLength(2);
  });

  it('opens the form for an action with no source', async () => {
    await renderApp();
    await pressButton(/^My open actions/);

    await pressButton('Raise action');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it.each([
    [/Approvals waiting/, 'Nothing to review'],
    [/My open tasks/, 'No open tasks'],
  ])('shows an empty state for %s', async (countLabel, expectedTitle) => {
    await renderApp({ user: QUARRY_USERS.supervisor });

    await pressButton(countLabel);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
