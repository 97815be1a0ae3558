import { screen } from '@testing-library/react-native';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../dev/demo';
import { openTab, pressButton } from '../../../../../test/support/jest';
import { createReviewBackend, openReport } from '../../../../../test/support/jest/reviewFixtures';
import { seedAction } from '../../../../../test/support/workFixtures';

/** Closes a report offline while the server has an open action that the phone has not seen. */
async function closeReportWithOpenAction(modules = CONSTRUCTION_TENANT.modules) {
  const backend = createReviewBackend(['approve']);
  backend.applyTenant({ ...CONSTRUCTION_TENANT, modules });
  const app = await openReport(DEMO_USERS.supervisor, backend);
  await app.setAirplaneMode(true);
  await pressButton('Close report');
  seedAction(backend, { source_type: 'report', source_id: backend.listReports()[0]!.id });
  await app.setAirplaneMode(false);
}

describe('a report that is refused closure for an open action', () => {
  it('names open actions as the cause of the conflict', async () => {
    await closeReportWithOpenAction();

    expect(screen.getByText('Record changed by someone else')).toBeOnTheScreen();
    expect(screen.getByText(/because it had open actions/)).toBeOnTheScreen();
  });

  it('says to contact the administrator when the actions module is disabled', async () => {
    await closeReportWithOpenAction(['reports']);

    await pressButton('Back');
    await openTab('Sync');

    expect(screen.getByText(/open actions.*Contact your administrator/)).toBeOnTheScreen();
    expect(screen.queryByText('Record changed by someone else')).not.toBeOnTheScreen();
  });
});
