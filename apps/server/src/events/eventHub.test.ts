import { randomUUID } from 'node:crypto';
import type { ApiError } from '@toeboard/shared';
import { beforeAll, expect, it } from 'vitest';
import { createDeferred } from '../../../../test/support/runtime';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { createTestTenant } from '../../../../test/support/server/testTenant';
import { decodeClaims } from '../../../../test/support/server/testTokens';
import { waitUntil } from '../../../../test/support/server/waitUntil';
import type { ConfigCache } from '../config/configCache';
import type { Dependencies } from '../dependencies';
import { EventHub, type Subscriber } from './eventHub';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function createHub() {
  const { worker } = await createTestTenant(server);
  const claims = decodeClaims(worker.accessToken);
  const configCache: ConfigCache = { getConfig: async () => worker.config };
  const hub = new EventHub({ database: server.database, configCache } as Dependencies);
  hub.handleConnect();

  /** `messages` lists the type of each event and the code of each error. */
  function addSubscriber() {
    const messages: string[] = [];
    const subscriber: Subscriber = {
      sendEvent: ({ type }) => messages.push(type),
      closeWithError: (error) => messages.push((error as ApiError).code),
    };
    hub.addSubscriber(subscriber, claims);
    return { subscriber, messages };
  }

  async function addReadySubscriber() {
    const { messages } = addSubscriber();
    await waitUntil(() => messages.includes('ready'));
    return { messages };
  }

  /** Pauses the load after the session's row has been read. */
  async function addLoadingSubscriber() {
    const started = createDeferred();
    const finished = createDeferred();
    configCache.getConfig = () => {
      started.resolve();
      return finished.promise.then(() => worker.config);
    };
    const added = addSubscriber();
    await started.promise;
    return { ...added, finishLoading: finished.resolve };
  }

  return { hub, worker, sessionId: claims.sid, addReadySubscriber, addLoadingSubscriber };
}

it("delivers an event while another subscriber's session loads", async () => {
  const { hub, worker, addReadySubscriber, addLoadingSubscriber } = await createHub();
  const { messages } = await addReadySubscriber();
  await addLoadingSubscriber();

  hub.handleNotification({
    type: 'record_changed',
    record_id: randomUUID(),
    audience: { table: 'reports', tenant_id: worker.tenant_id, participant_ids: [worker.id] },
  });

  await waitUntil(() => messages.length > 1);
  expect(messages).toEqual(['ready', 'record_changed']);
});

it('refuses a session that ends while it loads', async () => {
  const { hub, sessionId, addLoadingSubscriber } = await createHub();
  const { messages, finishLoading } = await addLoadingSubscriber();

  await server.query('delete from sessions where id = $1', [sessionId]);
  hub.handleNotification({ type: 'session_ended', session_id: sessionId });
  finishLoading();

  await waitUntil(() => messages.length > 0);
  expect(messages).toEqual(['invalid_token']);
});

it('refuses a session that ends while it loads and notifications are interrupted', async () => {
  const { hub, sessionId, addLoadingSubscriber } = await createHub();
  const { messages, finishLoading } = await addLoadingSubscriber();

  hub.handleDisconnect();
  await server.query('delete from sessions where id = $1', [sessionId]);
  hub.handleConnect();
  finishLoading();

  await waitUntil(() => messages.length > 0);
  expect(messages).toEqual(['invalid_token']);
});

it('sends nothing to a subscriber that is removed while its session loads', async () => {
  const { hub, addReadySubscriber, addLoadingSubscriber } = await createHub();
  const { subscriber, messages, finishLoading } = await addLoadingSubscriber();

  hub.removeSubscriber(subscriber);
  finishLoading();

  await addReadySubscriber();
  expect(messages).toEqual([]);
});
