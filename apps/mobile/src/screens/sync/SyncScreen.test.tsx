import { act, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../dev/demo';
import { buildReportInput, generateId } from '../../../../../test/support/builders';
import {
  enqueueReport,
  enqueueReportWithoutWaiting,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/jest';
import { buildUserContext } from '../../../../../test/support/workFixtures';
import { enqueueItems } from '../../store';
import type { QueueOperation } from '../../sync/queueItem';

describe('Sync queue list', () => {
  it('says that everything is sent when the queue is empty', async () => {
    await renderApp();

    await openTab('Sync');

    expect(screen.getByRole('heading', { name: 'Everything is sent' })).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('shows a report and its media as one item', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReportWithoutWaiting(app, { mediaKinds: ['photo', 'photo', 'video'] });

    await openTab('Sync');

    expect(screen.getByText('1 item waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^New report · \d\d:\d\d · 2 photos · 1 video$/)).toBeOnTheScreen();
  });

  it('lists pending records in sending order, then failed records', async () => {
    const app = await renderApp();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await enqueueReport(app, 'Report A');
    await app.setAirplaneMode(true);
    await enqueueReport(app, 'Report B');
    await enqueueReport(app, 'Report C');

    await openTab('Sync');

    const rows = screen.getAllByText(/^(Report .|Needs attention)$/);
    expect(rows.map((row) => row.props.children)).toEqual([
      'Report B',
      'Report C',
      'Needs attention',
      'Report A',
    ]);
  });

  it('empties when the connection returns', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReport(app, 'Loose board');
    await openTab('Sync');

    await app.setAirplaneMode(false);

    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
    expect(screen.queryByText('Loose board')).not.toBeOnTheScreen();
  });

  it('says that it is waiting for a connection while offline', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReport(app, 'Loose board');

    await openTab('Sync');

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('keeps the queue and explains the pause when the account is disabled', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReport(app, 'Loose board');
    app.backend.setUserActive(DEMO_USERS.worker.email, false);
    await openTab('Sync');

    await app.setAirplaneMode(false);

    expect(screen.getByText('Your account has been disabled')).toBeOnTheScreen();
    expect(screen.getByText('Loose board')).toBeOnTheScreen();
  });

  it('opens a queued report from its card', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReportWithoutWaiting(app, {
      title: 'Loose board',
      description: 'Third lift, east side.',
    });
    await openTab('Sync');

    await pressButton(/^Loose board/);

    expect(screen.getByText('Third lift, east side.')).toBeOnTheScreen();
  });

  it('renders only the cards near the viewport when 1,000 records are queued', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    const payload = buildReportInput(buildUserContext(app.backend).config);
    const operations = Array.from({ length: 1000 }, (): QueueOperation => {
      const id = generateId();
      return { op: 'upsert', table: 'reports', record_id: id, partition_key: id, payload };
    });
    await app.dispatch(enqueueItems(operations));

    await openTab('Sync');

    expect(screen.getByText('1000 items waiting')).toBeOnTheScreen();
    expect(screen.getAllByText(payload.title).length).toBeLessThan(50);
  });
});

describe('Sync now', () => {
  it('confirms that everything is up to date', async () => {
    await renderApp();
    await openTab('Sync');

    await pressButton('Sync now');

    expect(await screen.findByText('Everything is up to date.')).toBeOnTheScreen();
  });

  it('says when the server cannot be reached', async () => {
    const app = await renderApp();
    await openTab('Sync');
    await act(async () => app.backend.setReachable(false));

    await pressButton('Sync now');

    expect(await screen.findByText('Could not reach the server')).toBeOnTheScreen();
  });

  it('says when the server is reachable but the refresh fails', async () => {
    const app = await renderApp();
    await openTab('Sync');
    app.backend.injectFault('getManifest', { type: 'status', status: 500 });

    await pressButton('Sync now');

    expect(await screen.findByText('Could not finish syncing')).toBeOnTheScreen();
  });

  it('sends a record that is in back-off', async () => {
    const app = await renderApp();
    app.backend.injectFault('upsertRecord', { type: 'timeout' });
    await enqueueReport(app, 'Loose board');
    await openTab('Sync');

    await pressButton('Sync now');
    await app.waitForSync();

    expect(app.backend.listReports()).toMatchObject([{ title: 'Loose board' }]);
  });
});
