import { screen, waitFor } from '@testing-library/react-native';
import {
  deleteCachedRecord,
  FAIL_NOTE,
  listServerInspections,
} from '../../../../../../test/support/inspectionFixtures';
import {
  openTab,
  pressButton,
  pressRadio,
  selectOption,
  waitForDoubleTapGuard,
} from '../../../../../../test/support/jest';
import {
  getResultButton,
  openRun,
  pressInspectionCard,
  pressResults,
  receiveConflict,
  typeNote,
} from '../../../../../../test/support/jest/inspectionScreens';
import { createDelay } from '../../../../../../test/support/jest/mediaForm';

async function pressFinish(label = 'Finish') {
  await waitForDoubleTapGuard();
  await pressButton(label);
}

describe('answering', () => {
  it('says what is left while Finish is disabled', async () => {
    await openRun();

    await pressResults('Fail');

    expect(screen.getByText('2 items, 1 note left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('plays a different haptic for a pass and a fail', async () => {
    const { app } = await openRun();

    await pressResults('Pass', 'Fail');

    expect(app.device.playedFeedback).toEqual(['selection', 'warning']);
  });

  it('shows the answers again after the app is killed', async () => {
    const { app } = await openRun();
    await pressResults('Pass', 'N/A');

    await app.restartApp();
    await openTab('Inspections');
    await pressInspectionCard();

    expect(getResultButton(2, 'N/A')).toBeChecked();
  });

  it('shows a notice when the inspection is reassigned', async () => {
    const { app, inspection } = await openRun();
    await pressResults('Pass');

    await receiveConflict(app, inspection, 'reassigned');

    expect(screen.getByText('This inspection is no longer assigned to you')).toBeOnTheScreen();
  });

  it('shows a failed write until a retry succeeds', async () => {
    const { app } = await openRun();
    app.phone.durableStore.injectFailure('multiSet');
    await pressResults('Pass');
    const notice = await screen.findByText('Your latest answers are not saved');
    app.phone.durableStore.clearFailures();

    await pressButton('Try again');

    expect(notice).not.toBeOnTheScreen();
  });

  it("prefills a raised action with the item's note", async () => {
    await openRun();
    await pressResults('Fail');
    await typeNote(1, FAIL_NOTE);

    await pressButton('Raise action');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(FAIL_NOTE);
  });

  it('lists a raised action on its item', async () => {
    await openRun();
    await pressResults('Fail');

    await pressButton('Raise action');
    selectOption('Owner', 'Demo Supervisor');
    await pressRadio('Tomorrow');
    await pressButton('Raise');

    expect(await screen.findByRole('button', { name: /^Fix: Item 1/ })).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  it('queues the inspection offline and shows its result', async () => {
    const { app } = await openRun();
    await app.setAirplaneMode(true);
    await pressResults('Pass', 'Pass', 'N/A');

    await pressFinish();

    expect(await screen.findByLabelText('Passed: 2')).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  it('waits for a photo that is still being processed', async () => {
    const { app } = await openRun(1);
    const delay = createDelay();
    app.device.media.processingDelay = delay.promise;
    await pressResults('Pass');
    for (const name of ['Add note or photo', 'Photo', 'Take photo', 'Done'])
      await pressButton(name);

    await pressFinish();
    await screen.findByText('Finishing once your photos are added…');
    await delay.resolve();

    await waitFor(() =>
      expect(listServerInspections(app.backend, 'scheduled')).toMatchObject([
        { status: 'completed', media: [{ upload_state: 'uploaded' }] },
      ]),
    );
    await app.waitForSync();
  });

  it('becomes Send as ad hoc when the inspection is reassigned', async () => {
    const { app, inspection } = await openRun();
    await pressResults('Pass', 'Pass', 'Pass');
    await receiveConflict(app, inspection, 'reassigned');

    await pressFinish('Send as ad hoc');
    await screen.findByLabelText('Passed: 3');
    await app.waitForSync();

    expect(listServerInspections(app.backend, 'ad_hoc')).toMatchObject([{ status: 'completed' }]);
  });
});

describe('after an offline restart without the cached inspection', () => {
  beforeEach(async () => {
    const { app, inspection } = await openRun();
    await app.setAirplaneMode(true);
    await pressResults('Pass', 'Pass', 'Pass');
    deleteCachedRecord(app.phone, inspection.id);
    await app.restartApp();
    await openTab('Inspections');
  });

  it('lists the run as unfinished', () => {
    expect(screen.getByText('Unfinished')).toBeOnTheScreen();
  });

  it('finishes the run and shows its queued totals', async () => {
    await pressInspectionCard();

    await pressFinish();

    expect(await screen.findByLabelText('Passed: 3')).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('leaves no draft when nothing was answered', async () => {
    const { app } = await openRun();

    await pressButton('Back');

    expect(app.getStore().getState().drafts.entities).toEqual({});
  });

  it.each([
    ['Delete answers', 'Start inspection'],
    ['Keep answers', '1 of 3 answered'],
  ])('after "%s" in the abandon dialog, shows "%s"', async (buttonName, expectedText) => {
    await openRun();
    await pressResults('Pass');

    await pressButton('Abandon inspection');
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
