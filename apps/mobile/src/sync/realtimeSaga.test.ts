import { expect, it, vi } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { selectRecords } from '../store';
import { getReconnectDelayMs } from './realtimeSaga';

async function startTwoApps(socketFault?) {
  const workerApp = await startSignedInApp();
  if (socketFault) workerApp.backend.injectFault('connectEvents', socketFault);
  const supervisorApp = await workerApp.startOtherApp(DEMO_USERS.supervisor);
  return { workerApp, countSupervisorRecords: () => selectRecords(supervisorApp.state).length };
}

it("loads another user's new report without a refresh", async () => {
  const { workerApp, countSupervisorRecords } = await startTwoApps();
  await workerApp.submitReport();
  expect(countSupervisorRecords()).toBe(1);
});

it('loads the events of consecutive writes in one request', async () => {
  const app = await startSignedInApp();
  const firstWrite = createDeferred();
  app.backend.injectFault('upsertRecord', { type: 'delay', until: firstWrite.promise });
  const ids = [await app.submitReport(), await app.submitReport(), await app.submitReport()];
  const getWorkingSet = vi.spyOn(app.backend, 'getWorkingSet');
  firstWrite.resolve();
  await flushPromises();
  expect(getWorkingSet.mock.calls.map(([query]) => query)).toEqual([{ ids }]);
});

it('keeps a socket that answers its pings', async () => {
  const { workerApp, countSupervisorRecords } = await startTwoApps();
  workerApp.backend.injectFault('connectEvents', { type: 'drop_request' }, Infinity);
  for (let pingCount = 0; pingCount < 4; pingCount += 1) await workerApp.advanceTime(25_000);
  await workerApp.submitReport();
  expect(countSupervisorRecords()).toBe(1);
});

it('reconnects after a close and loads the missed change', async () => {
  const { workerApp, countSupervisorRecords } = await startTwoApps({ type: 'drop_request' });
  await workerApp.submitReport();
  const countWhileClosed = countSupervisorRecords();
  await workerApp.advanceTime(1_000);
  expect([countWhileClosed, countSupervisorRecords()]).toEqual([0, 1]);
});

it('replaces a socket that stays silent', async () => {
  const { workerApp, countSupervisorRecords } = await startTwoApps({ type: 'drop_response' });
  await workerApp.submitReport();
  const countWhileSilent = countSupervisorRecords();
  await workerApp.advanceTime(15_000);
  await workerApp.advanceTime(1_000);
  expect([countWhileSilent, countSupervisorRecords()]).toEqual([0, 1]);
});

it('replaces a ready socket that stops answering pings', async () => {
  const workerApp = await startSignedInApp();
  const { backend } = workerApp;
  const connectEvents = backend.connectEvents.bind(backend);
  vi.spyOn(backend, 'connectEvents').mockImplementationOnce((accessToken, listener) =>
    connectEvents(accessToken, (event) => event.type === 'ready' && listener(event)),
  );
  const supervisorApp = await workerApp.startOtherApp(DEMO_USERS.supervisor);
  await workerApp.submitReport();
  const countWhileSilent = selectRecords(supervisorApp.state).length;
  for (const durationMs of [25_000, 15_000, 1_000]) await workerApp.advanceTime(durationMs);
  await workerApp.submitReport();
  expect([countWhileSilent, selectRecords(supervisorApp.state).length]).toEqual([0, 2]);
});

it.each([
  { failureCount: 0, random: 0, expectedMs: 500 },
  { failureCount: 0, random: 1, expectedMs: 1_000 },
  { failureCount: 3, random: 0.5, expectedMs: 6_000 },
  { failureCount: 2_000, random: 1, expectedMs: 60_000 },
])(
  'waits $expectedMs ms after $failureCount failures with random $random',
  ({ failureCount, random, expectedMs }) => {
    expect(getReconnectDelayMs(failureCount, random)).toBe(expectedMs);
  },
);
