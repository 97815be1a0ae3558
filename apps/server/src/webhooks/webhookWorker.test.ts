import type { ServerResponse } from 'node:http';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  spawnServerProcess,
  startTestServer,
  type TestServer,
} from '../../../../test/support/server';
import { createReport, createTestTenant } from '../../../../test/support/server/testTenant';
import { addTestWebhook } from '../../../../test/support/server/testWebhooks';
import { POOL_SIZE } from '../db/database';
import { pruneDeliveries } from './deliveryService';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

const sendFailure = (response: ServerResponse) => response.writeHead(500).end();
const sendNothing = () => undefined;

/** Returns a webhook whose only delivery has failed its first attempt. */
async function createFailingWebhook() {
  const { file, worker } = await createTestTenant(server);
  const webhook = await addTestWebhook(server, file.slug, sendFailure);
  await createReport(worker);
  await webhook.waitForAttempts(1);
  return webhook;
}

function updateDeliveries(webhook: { id: string }, assignments: string) {
  return server.query(`update webhook_deliveries set ${assignments} where webhook_id = $1`, [
    webhook.id,
  ]);
}

describe('a failed attempt', () => {
  it('is retried with the same event id and payload', async () => {
    const webhook = await createFailingWebhook();

    await webhook.skipDelays();

    const [firstAttempt, secondAttempt] = await webhook.waitForEvents(2);
    expect(secondAttempt).toEqual(firstAttempt);
  });

  it('is followed by a delay of 30 minutes when it is the fourth', async () => {
    const webhook = await createFailingWebhook();

    await updateDeliveries(webhook, 'attempt_count = 3, next_attempt_at = now()');

    const { next_attempt_at } = await webhook.waitForAttempts(4);
    expect((Date.parse(next_attempt_at) - Date.now()) / 60_000).toBeCloseTo(30, 0);
  });

  it('is final when it is the tenth', async () => {
    const webhook = await createFailingWebhook();

    await updateDeliveries(webhook, 'attempt_count = 9, next_attempt_at = now()');

    expect(await webhook.waitForAttempts(10)).toMatchObject({
      status: 'failed',
      last_error: 'HTTP 500',
    });
  });
});

it('serves writes and other webhooks while more receivers hang than the pool has connections', async () => {
  const { file, worker } = await createTestTenant(server);
  const hangingWebhooks = await Promise.all(
    Array.from({ length: POOL_SIZE + 2 }, () => addTestWebhook(server, file.slug, sendNothing)),
  );
  await createReport(worker);
  await Promise.all(hangingWebhooks.map(({ waitForEvents }) => waitForEvents(1)));
  const webhook = await addTestWebhook(server, file.slug);

  await createReport(worker);

  await webhook.waitForAttempts(1);
  const finishedAttempts = await server.query(
    'select webhook_id from webhook_deliveries where tenant_id = $1 and attempt_count > 0',
    [worker.tenant_id],
  );
  expect(finishedAttempts).toEqual([{ webhook_id: webhook.id }]);
});

it('sends each event once when two processes drain the same webhook', async () => {
  const secondProcess = await spawnServerProcess(server);
  onTestFinished(async () => void (await secondProcess.stop()));
  const { file, worker } = await createTestTenant(server);
  // At this rate the backlog outlasts the poll interval, so both processes take part.
  const webhook = await addTestWebhook(server, file.slug, (response) =>
    setTimeout(() => response.end(), 75),
  );

  await Promise.all(Array.from({ length: 30 }, () => createReport(worker)));

  const events = await webhook.waitForEvents(30);
  expect([events.length, new Set(events.map(({ id }) => id)).size]).toEqual([30, 30]);
});

it.each([
  ['deletes one delivered 31 days ago', `status = 'delivered', finished_at = current_date - 31`, 0],
  ['deletes one that failed 31 days ago', `status = 'failed', finished_at = current_date - 31`, 0],
  ['keeps one that failed 28 days ago', `status = 'failed', finished_at = current_date - 28`, 1],
  ['keeps a pending one of any age', 'created_at = current_date - 365', 1],
])('pruning deliveries %s', async (_name, assignments, expectedCount) => {
  const { file, worker } = await createTestTenant(server);
  const webhook = await addTestWebhook(server, file.slug, sendNothing);
  await createReport(worker);
  await updateDeliveries(webhook, assignments);

  await pruneDeliveries({ database: server.database, signal: new AbortController().signal });

  expect(await webhook.listDeliveries()).toHaveLength(expectedCount);
});
