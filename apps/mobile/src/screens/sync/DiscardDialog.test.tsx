import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  enqueueReport,
  enqueueReportWithoutWaiting,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/jest';

const TITLE = 'Loose board';

async function openDiscardDialog() {
  await openTab('Sync');
  await pressButton(`Discard: ${TITLE}`);
}

async function confirmDiscard() {
  await fireEventAsync.press(screen.getByLabelText('Discard'));
}

async function renderDialogForUnsentReport() {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await enqueueReportWithoutWaiting(app, { title: TITLE, mediaKinds: ['photo', 'photo', 'video'] });
  await openDiscardDialog();
  return app;
}

async function renderDialogForFailedPhoto() {
  const app = await renderApp();
  app.backend.injectFault('uploadMedia', { type: 'status', status: 413 });
  await enqueueReportWithoutWaiting(app, { title: TITLE, mediaKinds: ['photo', 'photo'] });
  await app.waitForSync();
  await openDiscardDialog();
}

describe('Discard', () => {
  it('lists everything that an unsent report would lose', async () => {
    await renderDialogForUnsentReport();

    expect(screen.getByLabelText('Discard this report?')).toHaveTextContent(
      /Nobody has received.*Near miss: Loose board.*description and answers.*2 photos.*1 video/,
    );
  });

  it('never sends a report that the user discarded', async () => {
    const app = await renderDialogForUnsentReport();

    await confirmDiscard();
    await screen.findByText('Discarded.');
    await app.setAirplaneMode(false);

    expect(app.backend.listReports()).toEqual([]);
    expect(app.backend.listMedia()).toEqual([]);
  });

  it('still sends a report that the user kept', async () => {
    const app = await renderDialogForUnsentReport();

    await pressButton('Keep');
    await app.setAirplaneMode(false);

    expect(app.backend.listReports()).toMatchObject([{ title: TITLE }]);
  });

  it('keeps the report and says so when its rows cannot be deleted', async () => {
    const app = await renderDialogForUnsentReport();
    app.phone.durableStore.injectFailure('multiRemove', Infinity);

    await confirmDiscard();

    expect(await screen.findByText(/^Could not discard it/)).toBeOnTheScreen();
    expect(screen.getByText('1 item waiting')).toBeOnTheScreen();
  });

  it('closes when the report is sent before the user answers', async () => {
    const app = await renderDialogForUnsentReport();

    await app.setAirplaneMode(false);

    expect(screen.getByText(/^It has just been sent/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
  });

  it('warns that the server may have a report whose request timed out', async () => {
    const app = await renderApp();
    app.backend.injectFault('upsertRecord', { type: 'timeout' }, Infinity);
    await enqueueReport(app, TITLE);

    await openDiscardDialog();

    expect(screen.getByText(/may already have reached the server/)).toBeOnTheScreen();
  });

  it('lists only the failed photo of a report that has arrived', async () => {
    await renderDialogForFailedPhoto();

    expect(screen.getByLabelText('Discard what is not sent?')).toHaveTextContent(
      /“Loose board” stays on the server.*1 photo/,
    );
  });

  it('leaves the report synced after its failed photo is discarded', async () => {
    await renderDialogForFailedPhoto();

    await confirmDiscard();
    await screen.findByText('Discarded.');
    await openTab('Records');

    expect(screen.getByRole('button', { name: /^Loose board/ })).toHaveTextContent(/Synced/);
  });
});
