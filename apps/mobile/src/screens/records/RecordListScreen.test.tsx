import { screen } from '@testing-library/react-native';
import { DEMO_USERS, QUARRY_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { buildAction } from '../../../../../test/support/builders';
import { pressButton, renderApp } from '../../../../../test/support/jest';
import { buildUserContext, seedReport } from '../../../../../test/support/jest/recordFixtures';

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

  it("lists only the user's open actions", async () => {
    const backend = createDemoBackend();
    for (const status of ['open', 'closed'] as const) {
      const record = buildAction(buildUserContext(backend), { status, due_date: '2025-03-15' });
      backend.seedRecord({ table: 'corrective_actions', record });
    }
    await renderApp({ backend });

    await pressButton(/My open actions/);

    expect(screen.getAllByText('Action · Due 15 Mar 2025')).toHaveLength(1);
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
