import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import { enterText, pressButton, selectOption } from '../../../../../../test/support/jest';
import {
  findServerAction,
  openAction,
  seedEdit,
  seedTransition,
} from '../../../../../../test/support/jest/actionFixtures';
import { getDateFromToday, seedAction } from '../../../../../../test/support/workFixtures';

async function openEditForm(overrides = {}) {
  const backend = createDemoBackend();
  seedAction(backend, overrides);
  const app = await openAction(backend, DEMO_USERS.supervisor);
  await pressButton('Edit');
  return app;
}

describe('editing an action', () => {
  it('reassigns an overdue action without a new due date', async () => {
    const app = await openEditForm({ due_date: getDateFromToday(-3) });
    selectOption('Owner', 'Demo Office');
    await pressButton('Save changes');
    await app.waitForSync();
    expect(await screen.findByText('Reassigned')).toBeOnTheScreen();
  });

  it('keeps a title that a colleague changed while the form was open', async () => {
    const app = await openEditForm();
    seedEdit(app.backend, { title: 'Fit two toe boards' });
    await app.syncNow();
    fireEvent.press(screen.getByRole('radio', { name: 'In a week' }));
    await pressButton('Save changes');
    await app.waitForSync();
    expect(findServerAction(app.backend)).toMatchObject({
      title: 'Fit two toe boards',
      due_date: getDateFromToday(7),
    });
  });

  it('asks before it discards typed text', async () => {
    await openEditForm();
    await enterText('Title', 'Fit two toe boards');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Fit two toe boards')).toBeOnTheScreen();
  });

  it('disables Save once the action is closed', async () => {
    const app = await openEditForm();
    seedTransition(app.backend, DEMO_USERS.office, 'close', 'Raised twice');
    await app.syncNow();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });
});
