import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook as WebhookVerifier } from 'standardwebhooks';
import { onTestFinished } from 'vitest';
import { addWebhook } from '../../../apps/server/src/admin/webhooks';
import type { Delivery } from '../../../apps/server/src/db/owner/deliveryRepository';
import type { WebhookEvent } from '../../../apps/server/src/webhooks/enqueueEvent';
import { startLoopbackServer } from '../loopbackServer';
import type { TestEnvironment } from './testEnvironment';
import { waitUntil } from './waitUntil';

/** Adds a webhook whose receiver is a loopback server, for the length of the current test. */
export async function addTestWebhook(
  { database, query }: Pick<TestEnvironment, 'database' | 'query'>,
  tenant: string,
  sendResponse: (response: ServerResponse) => unknown = (response) => response.end(),
) {
  const requests: { headers: Record<string, string>; body: string }[] = [];
  const receiver = await startLoopbackServer(async (request, response) => {
    requests.push({
      headers: request.headers as Record<string, string>,
      body: await text(request),
    });
    sendResponse(response);
  });
  const { id, secret } = await addWebhook(database, { tenant, url: receiver.url });
  onTestFinished(async () => {
    // Another test could be given the receiver's port, and must not get this webhook's retries.
    await query('update webhooks set active = false where id = $1', [id]);
    await receiver.close();
  });

  function listDeliveries() {
    return query<Delivery>(
      'select * from webhook_deliveries where webhook_id = $1 order by created_at',
      [id],
    );
  }

  /** Throws if any request's signature is invalid. */
  function listVerifiedEvents() {
    return requests.map(({ headers, body }) => ({
      id: headers['webhook-id']!,
      ...(new WebhookVerifier(secret).verify(body, headers) as WebhookEvent),
    }));
  }

  async function waitForEvents(eventCount: number) {
    await waitUntil(() => requests.length >= eventCount);
    return listVerifiedEvents();
  }

  /** Resolves to the first delivery once it has recorded that many attempts. */
  async function waitForAttempts(attemptCount: number) {
    await waitUntil(async () => (await listDeliveries())[0]!.attempt_count >= attemptCount);
    return (await listDeliveries())[0]!;
  }

  /** Ends every back-off and lease, as the passing of time would. */
  function skipDelays() {
    return query(
      'update webhook_deliveries set next_attempt_at = created_at where webhook_id = $1',
      [id],
    );
  }

  return {
    id,
    tenant,
    listDeliveries,
    listVerifiedEvents,
    waitForEvents,
    waitForAttempts,
    skipDelays,
  };
}
