import { randomBytes, randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { sendDelivery } from './sendDelivery';

async function sendToReceiver(
  handleRequest: RequestListener,
  { timeoutMs = 30_000, signal = new AbortController().signal } = {},
) {
  const { url, close } = await startLoopbackServer(handleRequest);
  onTestFinished(close);
  const endpoint = { url, secret: randomBytes(32).toString('base64') };
  return sendDelivery(endpoint, { event_id: randomUUID(), payload: '{}' }, { timeoutMs, signal });
}

it.each([
  [200, { type: 'success' }],
  [204, { type: 'success' }],
  [404, { type: 'failure', error: 'HTTP 404' }],
  [503, { type: 'failure', error: 'HTTP 503' }],
])('classifies status %d', async (status, expectedResult) => {
  const result = await sendToReceiver((_request, response) => response.writeHead(status).end());

  expect(result).toEqual(expectedResult);
});

it('does not follow a redirect', async () => {
  const result = await sendToReceiver((request, response) =>
    response.writeHead(request.url === '/moved' ? 200 : 307, { location: '/moved' }).end(),
  );

  expect(result).toEqual({ type: 'failure', error: 'HTTP 307' });
});

it('does not wait for a response body that never ends', async () => {
  const result = await sendToReceiver((_request, response) => response.write('first chunk'));

  expect(result).toEqual({ type: 'success' });
});

it('fails when the receiver does not answer within the timeout', async () => {
  const result = await sendToReceiver(() => undefined, { timeoutMs: 50 });

  expect(result).toEqual({ type: 'failure', error: 'timeout after 50 ms' });
});

it('names the cause of a network error', async () => {
  const result = await sendToReceiver((request) => request.socket.resetAndDestroy());

  expect(result).toEqual({ type: 'failure', error: 'ECONNRESET' });
});

it('distinguishes an abort from a failure', async () => {
  const controller = new AbortController();

  const result = await sendToReceiver(() => controller.abort(), { signal: controller.signal });

  expect(result).toEqual({ type: 'aborted' });
});
