import { expect, it, onTestFinished, vi } from 'vitest';
import { spawnServerProcess, startTestServer } from '../../../../test/support/server';
import { createScheduledTenant } from '../../../../test/support/server/testSchedules';
import { waitUntil } from '../../../../test/support/server/waitUntil';

const HOUR_MS = 60 * 60 * 1000;

/** The schedule was last expanded in March 2026, so the next run has dates to create. */
async function startServerWithSchedule() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { listDates } = await createScheduledTenant(server);
  const listNewDates = async () => (await listDates()).filter((date) => date! > '2026-03-16');
  return { server, listNewDates };
}

it('creates each date once when three processes start together', async () => {
  const { server, listNewDates } = await startServerWithSchedule();

  const processes = await Promise.all([server, server, server].map(spawnServerProcess));
  await waitUntil(async () => (await listNewDates()).length > 0);
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));

  const dates = await listNewDates();
  expect(dates).toEqual([...new Set(dates)]);
});

it('runs again after an hour', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { listNewDates } = await startServerWithSchedule();
  expect(await listNewDates()).toEqual([]);

  vi.advanceTimersByTime(HOUR_MS);

  await expect.poll(listNewDates).not.toEqual([]);
});
