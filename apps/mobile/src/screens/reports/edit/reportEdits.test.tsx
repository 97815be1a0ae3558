import { screen } from '@testing-library/react-native';
import { addMedia } from '@toeboard/shared';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { generateId } from '../../../../../../test/support/builders';
import {
  enterText,
  pressButton,
  pressRadio,
  selectOption,
  waitForDoubleTapGuard,
  type RenderedApp,
} from '../../../../../../test/support/jest';
import {
  createReviewBackend,
  openReport,
  readServerReport,
  receiveTransition,
  REJECTION_REASON,
} from '../../../../../../test/support/jest/reviewFixtures';
import { selectQueueItems } from '../../../store';

const { supervisor, worker } = DEMO_USERS;

function buildPhotos(count: number) {
  const references = Array.from({ length: count }, () => ({
    id: generateId(),
    kind: 'photo' as const,
  }));
  return addMedia([], references, {
    parent_type: 'report',
    parent_id: generateId(),
    uploader_id: generateId(),
  });
}

async function pickPhoto({ device }: RenderedApp, expectedLabel: string) {
  device.media.gallery.nextSelection = [device.media.files.createPhoto('new photo')];
  await pressButton('Gallery');
  await screen.findByLabelText(expectedLabel);
}

describe('Edit and resubmit', () => {
  async function openEditForm(photoCount = 0) {
    const app = await openReport(
      worker,
      createReviewBackend(['reject'], { media: buildPhotos(photoCount) }),
    );
    await pressButton('Edit and resubmit');
    await waitForDoubleTapGuard();
    return app;
  }

  it('ignores a second tap that lands on Resubmit', async () => {
    const app = await openReport(worker, createReviewBackend(['reject']));

    jest.useFakeTimers();
    await pressButton('Edit and resubmit');
    await pressButton('Resubmit');
    jest.useRealTimers();

    expect(await readServerReport(app)).toMatchObject({ status: 'rejected' });
  });

  it('shows the reason for the rejection above the form', async () => {
    await openEditForm();

    expect(screen.getByText(REJECTION_REASON)).toBeOnTheScreen();
  });

  it('keeps the changes when the author leaves and returns', async () => {
    await openEditForm();
    await enterText('Description', 'From bay 4.');

    await pressButton('Back');
    await waitForDoubleTapGuard();
    await pressButton('Edit and resubmit');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('From bay 4.');
  });

  it('leaves no draft when the author changes nothing', async () => {
    const app = await openEditForm();

    await pressButton('Back');

    expect(app.getStore().getState().drafts.entities).toEqual({});
  });

  it('does not resubmit an invalid form', async () => {
    const app = await openEditForm();
    await enterText('Title', '');

    await pressButton('Resubmit');

    expect(await screen.findByText(/Enter a title/)).toBeOnTheScreen();
    expect(await readServerReport(app)).toMatchObject({ status: 'rejected' });
  });

  it('resubmits without a photo that the author removed', async () => {
    const app = await openEditForm(2);
    const [, keptPhoto] = (await readServerReport(app)).media;

    await pressButton('Remove: Photo 1 of 2');
    await pressButton('Remove');
    await pressButton('Resubmit');

    expect(await readServerReport(app)).toMatchObject({ status: 'in_review', media: [keptPhoto] });
  });

  it('lists the changed fields as one edit in the history', async () => {
    const app = await openEditForm();
    await enterText('Title', 'Coupler fell from bay 4');
    selectOption('Site', 'Depot');

    await pressButton('Resubmit');
    await app.waitForSync();

    expect(screen.getAllByText('Edited')).toHaveLength(1);
    expect(screen.getByText('Site: North Yard → Depot')).toBeOnTheScreen();
    expect(
      screen.getByText('Title: Coupler fell from level 3 → Coupler fell from bay 4'),
    ).toBeOnTheScreen();
  });

  it('disables Resubmit once the report was resubmitted elsewhere', async () => {
    const app = await openEditForm();

    await receiveTransition(app, 'resubmit');

    expect(screen.getByRole('button', { name: 'Resubmit' })).toBeDisabled();
  });
});

describe('Correct answers', () => {
  const answers = { treatment: 'None', work_stopped: false, immediate_action: 'Dressed the cut.' };

  async function openAnswersForm() {
    const app = await openReport(
      supervisor,
      createReviewBackend([], { type: 'incident', answers }),
    );
    await pressButton('Correct answers');
    return app;
  }

  it('queues only the changed answers', async () => {
    const app = await openAnswersForm();
    await app.setAirplaneMode(true);
    await enterText('Days lost', '3');

    await pressButton('Save changes');

    const items = selectQueueItems(app.getStore().getState());
    expect(items.map(({ payload }) => payload)).toEqual([{ answers: { days_lost: 3 } }]);
  });

  it('shows the old and the new answer in the history while offline', async () => {
    const app = await openAnswersForm();
    await app.setAirplaneMode(true);
    await pressRadio('Yes');

    await pressButton('Save changes');

    expect(await screen.findByText('Was work stopped? No → Yes')).toBeOnTheScreen();
  });

  it('omits a refused correction from the history', async () => {
    const app = await openAnswersForm();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await pressRadio('Yes');

    await pressButton('Save changes');
    await screen.findByText('Open Sync queue');

    expect(screen.queryByText('Was work stopped? No → Yes')).not.toBeOnTheScreen();
  });

  it('asks before leaving with unsaved changes', async () => {
    await openAnswersForm();
    await enterText('Days lost', '3');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Days lost')).toHaveDisplayValue('3');
  });
});

describe('Add photo or video', () => {
  async function openMediaForm(photoCount: number) {
    const app = await openReport(
      worker,
      createReviewBackend(['approve'], { media: buildPhotos(photoCount) }),
    );
    await pressButton('Add photo or video');
    await pickPhoto(app, `Photo ${photoCount + 1} of ${photoCount + 1}`);
    return app;
  }

  it('adds a photo without changing the status', async () => {
    const app = await openMediaForm(0);

    await pressButton('Submit');

    expect(await readServerReport(app)).toMatchObject({
      status: 'approved',
      media: [{ upload_state: 'uploaded' }],
    });
  });

  it("blocks an eleventh item, counting the report's own", async () => {
    await openMediaForm(9);

    await pressButton('Gallery');

    expect(screen.getByText(/You can add up to 10/)).toBeOnTheScreen();
  });

  it('explains that the report was closed meanwhile', async () => {
    const app = await openMediaForm(0);

    await receiveTransition(app, 'close');

    expect(screen.getByText('This report has been closed')).toBeOnTheScreen();
  });
});
