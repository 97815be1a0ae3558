import { screen } from '@testing-library/react-native';
import { addMedia, getActionMediaOwner } from '@toeboard/shared';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import { generateId } from '../../../../../../test/support/builders';
import { enterText, pressButton, waitForDoubleTapGuard } from '../../../../../../test/support/jest';
import {
  findServerAction,
  openAction,
  seedEdit,
  seedTransition,
} from '../../../../../../test/support/jest/actionFixtures';
import { seedAction } from '../../../../../../test/support/workFixtures';

const { worker, supervisor, office } = DEMO_USERS;
const NOTE = 'New board fitted';

let backend;

beforeEach(() => {
  backend = createDemoBackend();
  seedAction(backend);
});

async function openCompletionForm() {
  const app = await openAction(backend, worker);
  await pressButton('Mark done');
  return app;
}

describe('marking an action done', () => {
  it('sends the note for verification', async () => {
    const app = await openCompletionForm();
    await enterText('Work done', NOTE);
    await pressButton('Submit');
    await app.waitForSync();
    expect(await screen.findByText('Awaiting verification')).toBeOnTheScreen();
    expect(findServerAction(backend).completion_note).toBe(NOTE);
  });

  it('asks for a note when it is blank', async () => {
    await openCompletionForm();
    await enterText('Work done', '  ');
    await pressButton('Submit');
    expect(await screen.findByText('Say what you did')).toBeOnTheScreen();
  });

  it("counts the action's media towards the limit", async () => {
    const owner = getActionMediaOwner(
      findServerAction(backend).id,
      backend.getUser(supervisor.email),
    );
    const photos = Array.from({ length: 9 }, () => ({ id: generateId(), kind: 'photo' }));
    seedEdit(backend, { media: addMedia([], photos, owner) });
    await openCompletionForm();
    expect(screen.getByText('9 of 10')).toBeOnTheScreen();
  });

  it('resumes the note after the user goes back', async () => {
    await openCompletionForm();
    await enterText('Work done', NOTE);
    await pressButton('Back');
    await waitForDoubleTapGuard();
    await pressButton('Mark done');
    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('keeps the note readable when the action is closed meanwhile', async () => {
    const app = await openCompletionForm();
    await enterText('Work done', NOTE);
    await pressButton('Back');
    seedTransition(backend, supervisor, 'close', 'Raised twice');
    await app.syncNow();
    await pressButton('Open draft');
    expect(screen.getByText('This action was closed before you marked it done')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('keeps the note readable when the action is reassigned meanwhile', async () => {
    const app = await openCompletionForm();
    await enterText('Work done', NOTE);
    seedEdit(backend, { owner_id: backend.getUser(office.email).id });
    await app.syncNow();
    expect(screen.getByText('This action is no longer available to you')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('shows the note with the refusal when the action was reassigned before it synced', async () => {
    const app = await openCompletionForm();
    await app.setAirplaneMode(true);
    await enterText('Work done', NOTE);
    await pressButton('Submit');
    seedEdit(backend, { owner_id: backend.getUser(office.email).id });
    await app.setAirplaneMode(false);
    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});
