import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  createTestEnvironment,
  spawnServerProcess,
  type TestEnvironment,
} from '../../../../test/support/server';
import { createReport, createTestTenant } from '../../../../test/support/server/testTenant';
import { addTestWebhook } from '../../../../test/support/server/testWebhooks';
import { waitUntil } from '../../../../test/support/server/waitUntil';

let environment: TestEnvironment;
beforeAll(async () => {
  environment = await createTestEnvironment();
  return environment.destroy;
});

async function startServerProcess() {
  const server = await spawnServerProcess(environment);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

it('delivers every event through a receiver outage and kills during writes and deliveries', async () => {
  const firstServer = await startServerProcess();
  const { file, worker } = await createTestTenant({ ...environment, url: firstServer.url });
  let receiverState: 'down' | 'hanging' | 'up' = 'down';
  const acceptedEventIds = new Set<unknown>();
  const webhook = await addTestWebhook(environment, file.slug, (response) => {
    if (receiverState === 'down') response.destroy();
    if (receiverState !== 'up') return;
    acceptedEventIds.add(response.req.headers['webhook-id']);
    response.end();
  });
  const reportIds = Array.from({ length: 40 }, () => randomUUID());

  // The first kill interrupts writes, which the client then repeats.
  const writes = reportIds.map((id) => createReport(worker, { id }));
  await Promise.any(writes);
  await firstServer.stop('SIGKILL');
  const secondServer = await startServerProcess();
  await Promise.all(
    reportIds.map((id) => createReport({ ...worker, url: secondServer.url }, { id })),
  );
  await waitUntil(async () =>
    (await webhook.listDeliveries()).some(({ last_error }) => last_error),
  );

  // The second kill interrupts a delivery that is claimed and in flight.
  receiverState = 'hanging';
  await webhook.waitForEvents(webhook.listVerifiedEvents().length + 1);
  await secondServer.stop('SIGKILL');

  receiverState = 'up';
  await webhook.skipDelays();
  await startServerProcess();

  await waitUntil(async () =>
    (await webhook.listDeliveries()).every(({ finished_at }) => finished_at),
  );
  const recordIdByEventId = new Map<unknown, string>(
    webhook.listVerifiedEvents().map(({ id, data }) => [id, data.record.id]),
  );
  const acceptedReportIds = [...acceptedEventIds].map((id) => recordIdByEventId.get(id));
  expect(acceptedReportIds.sort()).toEqual(reportIds.sort());
});

it('releases a delivery in flight on SIGTERM, without counting an attempt', async () => {
  const server = await startServerProcess();
  const { file, worker } = await createTestTenant({ ...environment, url: server.url });
  const webhook = await addTestWebhook(environment, file.slug, () => undefined);
  await createReport(worker);
  await webhook.waitForEvents(1);

  const exitCode = await server.stop('SIGTERM');

  const { attempt_count, next_attempt_at } = (await webhook.listDeliveries())[0]!;
  expect([exitCode, attempt_count]).toEqual([0, 0]);
  expect(Date.parse(next_attempt_at)).toBeLessThanOrEqual(Date.now());
});
