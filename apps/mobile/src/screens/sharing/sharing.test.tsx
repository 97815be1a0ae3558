import { screen, waitFor } from '@testing-library/react-native';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { openTab, pressButton, renderApp, selectOption } from '../../../../../test/support/jest';
import { createDelay } from '../../../../../test/support/jest/mediaForm';
import { seedReport } from '../../../../../test/support/workFixtures';

async function openRecords() {
  const backend = createDemoBackend();
  seedReport(backend, { title: 'Coupler fell' });
  seedReport(backend, { title: 'Złamana ręka', type: 'incident' });
  const app = await renderApp({ backend });
  await openTab('Records');
  return app;
}

describe('Share as PDF', () => {
  it('shares the open report', async () => {
    const { phone } = await openRecords();
    await pressButton(/Coupler fell/);

    await pressButton('Share as PDF');

    await waitFor(() => expect(phone.sharing.files[0]?.fileName).toMatch(/Coupler fell\.pdf$/));
  });

  it('says when the file could not be written', async () => {
    const { phone } = await openRecords();
    phone.sharing.isStorageFull = true;
    await pressButton(/Coupler fell/);

    await pressButton('Share as PDF');

    expect(await screen.findByText('Could not share the PDF')).toBeOnTheScreen();
  });
});

describe('Share as CSV', () => {
  it('shares the filtered records with the byte-order mark', async () => {
    const { phone } = await openRecords();
    selectOption('Type', 'Incident');
    await pressButton('Share as CSV');

    await pressButton(/^Reports/);

    await waitFor(() => expect(phone.sharing.files).toHaveLength(1));
    const lines = phone.sharing.files[0]!.content.trimEnd().split('\r\n');
    expect(lines).toEqual([
      expect.stringMatching(/^\uFEFF/),
      expect.stringContaining('Złamana ręka'),
    ]);
  });

  it('keeps its sheet open after sharing, because the share sheet may still be over it', async () => {
    const { phone } = await openRecords();
    await pressButton('Share as CSV');

    await pressButton(/^Reports/);
    await waitFor(() => expect(phone.sharing.files).toHaveLength(1));

    expect(await screen.findByRole('button', { name: /^Inspection answers/ })).toBeVisible();
  });

  it('offers one export per table when the list has several kinds', async () => {
    await openRecords();

    await pressButton('Share as CSV');

    expect(screen.getByText(/Which do you need/)).toBeVisible();
    expect(screen.getByRole('button', { name: /^Inspection answers/ })).toBeVisible();
  });

  it('shows a notice instead of sharing a file without rows', async () => {
    const { phone } = await openRecords();
    await pressButton('Share as CSV');

    await pressButton(/^Inspection answers/);

    expect(await screen.findByText('Nothing to share')).toBeVisible();
    expect(phone.sharing.files).toEqual([]);
  });

  it('says why it needs a connection', async () => {
    const app = await openRecords();
    await app.setAirplaneMode(true);

    await pressButton('Share as CSV');

    expect(screen.getByText(/not all on this phone/)).toBeVisible();
  });

  it('says when the download failed', async () => {
    const { backend } = await openRecords();
    backend.injectFault('exportCsv', { type: 'timeout' });
    await pressButton('Share as CSV');

    await pressButton(/^Reports/);

    expect(await screen.findByText('Check your connection and try again.')).toBeVisible();
  });

  it('shares nothing when the sheet is closed during the download', async () => {
    const { backend, phone } = await openRecords();
    const downloadDelay = createDelay();
    backend.injectFault('exportCsv', { type: 'delay', until: downloadDelay.promise });
    await pressButton('Share as CSV');
    await pressButton(/^Reports/);

    await pressButton('Close');
    await downloadDelay.resolve();

    expect(phone.sharing.files).toEqual([]);
  });
});
