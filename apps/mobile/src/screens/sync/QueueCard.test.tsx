import { act, screen } from '@testing-library/react-native';
import { MEBIBYTE } from '@toeboard/shared';
import {
  enqueueReport,
  enqueueReportWithoutWaiting,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/jest';
import { flushDrafts, retryRecordItems, selectActiveItem } from '../../store';
import { drainActions } from '../../store/slices/drainSlice';
import { FAILED_ATTEMPT_COUNT } from '../../sync/retryPolicy';

const STALLED_REQUEST = { type: 'delay', until: new Promise(() => undefined) } as const;

async function renderSyncScreen() {
  const app = await renderApp();
  await openTab('Sync');
  return app;
}

describe('a card in the Sync queue', () => {
  it('shows the progress of an upload', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('uploadMediaResumable', STALLED_REQUEST);
    await enqueueReportWithoutWaiting(app, { mediaKinds: ['video'], mediaSizeBytes: 2 * MEBIBYTE });
    const store = app.getStore();
    const itemId = selectActiveItem(store.getState())!.id;

    await act(async () =>
      store.dispatch(drainActions.uploadProgressed({ itemId, sentBytes: 1.5 * MEBIBYTE })),
    );

    expect(screen.getByText('Sending video, 1.5 of 2 MB')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
  });

  it('counts down to the next attempt', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'timeout' }, 2);
    const reportId = await enqueueReport(app, 'Loose board');

    await app.dispatch(retryRecordItems(reportId));

    // The second back-off is 30 s.
    expect(await screen.findByText(/^2 attempts · Next in 2[0-8] s$/)).toBeOnTheScreen();
  });

  it('shows as failed after five attempts, with the next retry time', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 500 }, Infinity);
    const reportId = await enqueueReport(app, 'Loose board');

    for (let attemptCount = 1; attemptCount < FAILED_ATTEMPT_COUNT; attemptCount += 1) {
      await app.dispatch(retryRecordItems(reportId));
      await app.waitForSync();
    }

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('5 attempts · Next in 30 min')).toBeOnTheScreen();
  });

  it('shows no retry time while offline', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'timeout' });
    await enqueueReport(app, 'Loose board');

    await app.setAirplaneMode(true);

    expect(screen.getByText('1 attempt · Next when online')).toBeOnTheScreen();
  });

  it('names the fields of a validation refusal by their labels', async () => {
    const app = await renderSyncScreen();

    await enqueueReportWithoutWaiting(app, {
      type: 'incident',
      answers: { work_stopped: false, immediate_action: 'None' },
    });

    expect(await screen.findByText(/Check: “Treatment given”\./)).toBeOnTheScreen();
  });

  it('says that the report has arrived when only its photo failed', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('uploadMedia', { type: 'status', status: 413 });

    await enqueueReportWithoutWaiting(app, { mediaKinds: ['photo'] });

    expect(
      await screen.findByText(
        'The server refused a photo as too large. The report itself has arrived.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Retry', () => {
  it('sends a refused report again', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await enqueueReport(app, 'Loose board');

    await pressButton('Retry: Loose board');
    await app.waitForSync();

    expect(app.backend.listReports()).toMatchObject([{ title: 'Loose board' }]);
  });

  it('says when the server cannot be reached', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await enqueueReport(app, 'Loose board');
    await app.setAirplaneMode(true);

    await pressButton('Retry: Loose board');

    expect(await screen.findByText('Could not reach the server')).toBeOnTheScreen();
  });
});

describe('Edit as draft', () => {
  it('opens a refused report in the form', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    await enqueueReport(app, 'Loose board');

    await pressButton('Edit as draft: Loose board');

    expect(await screen.findByDisplayValue('Loose board')).toBeOnTheScreen();
  });

  it('keeps the report queued when the draft cannot be stored', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    await enqueueReport(app, 'Loose board');
    app.phone.durableStore.injectFailure('multiSet', Infinity);

    await pressButton('Edit as draft: Loose board');

    expect(await screen.findByText(/^Could not make a draft/)).toBeOnTheScreen();
    await app.dispatch(flushDrafts());
    expect(screen.getByText('1 item waiting')).toBeOnTheScreen();
  });

  it('is not offered for a report that the server may have received', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('upsertRecord', { type: 'timeout' });

    await enqueueReport(app, 'Loose board');

    expect(screen.getByText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('Edit as draft')).not.toBeOnTheScreen();
  });
});

describe('Send first', () => {
  it("delivers a report that waits behind another record's video", async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('uploadMediaResumable', STALLED_REQUEST, Infinity);
    await enqueueReportWithoutWaiting(app, { title: 'Loose board', mediaKinds: ['video'] });
    await enqueueReportWithoutWaiting(app, { title: 'Cut hand' });

    await pressButton('Send first: Cut hand');

    expect(await screen.findByText('1 item waiting')).toBeOnTheScreen();
    expect(app.backend.listReports()).toMatchObject([{ title: 'Cut hand' }]);
  });

  it('delivers a report that waits behind its own video', async () => {
    const app = await renderSyncScreen();
    app.backend.injectFault('uploadMediaResumable', STALLED_REQUEST, Infinity);
    await enqueueReportWithoutWaiting(app, { title: 'Cut hand', mediaKinds: ['video'] });

    await pressButton('Send first: Cut hand');

    expect(await screen.findByText(/^Sending video/)).toBeOnTheScreen();
    expect(app.backend.listReports()).toMatchObject([{ title: 'Cut hand' }]);
  });

  it('is not offered for the record that is sent next', async () => {
    const app = await renderSyncScreen();
    await app.setAirplaneMode(true);

    await enqueueReport(app, 'Loose board');
    await enqueueReport(app, 'Cut hand');

    expect(screen.getByRole('button', { name: /^Send first/ })).toHaveAccessibleName(
      'Send first: Cut hand',
    );
  });
});
