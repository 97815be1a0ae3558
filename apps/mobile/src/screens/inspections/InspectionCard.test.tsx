import { screen } from '@testing-library/react-native';
import { seedConflict } from '../../../../../test/support/inspectionFixtures';
import { openTab } from '../../../../../test/support/jest';
import { openInspectionsTab } from '../../../../../test/support/jest/inspectionScreens';

it('shows the due date of a cancelled inspection', async () => {
  await openInspectionsTab({
    seed: (backend, inspection) => seedConflict(backend, inspection, 'cancelled'),
  });

  await openTab('Records');

  expect(screen.getByText(/Was due today/)).toBeOnTheScreen();
});
