import { once } from 'node:events';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { openEventSocket, subscribeToEvents } from '../../../../test/support/server/eventClient';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  createReport,
  createTestTenant,
  type TestUser,
} from '../../../../test/support/server/testTenant';
import { reissueToken } from '../../../../test/support/server/testTokens';
import { waitUntil } from '../../../../test/support/server/waitUntil';
import { HEARTBEAT_INTERVAL_MS } from './heartbeat';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function signOut(user: TestUser) {
  return sendRequest(user, 'POST', '/auth/logout', { json: { refresh_token: user.refreshToken } });
}

/** Notifications keep their order, so the close after a sign-out follows every earlier event. */
async function collectChangedIds(user: TestUser, operation: () => Promise<unknown>) {
  const client = await subscribeToEvents(user);
  await operation();
  await signOut(user);
  await client.closeCode;
  return client.getChangedIds();
}

describe('event delivery', () => {
  it("sends ready, then the table and id of a worker's new report, to a supervisor", async () => {
    const { worker, addUser } = await createTestTenant(server);
    const { events } = await subscribeToEvents(await addUser('supervisor'));

    const { id } = await createReport(worker);

    await waitUntil(() => events.length === 2);
    expect(events).toEqual([
      { type: 'ready' },
      { type: 'record_changed', record_type: 'reports', record_id: id },
    ]);
  });

  it('sends no event for a PUT that changes nothing', async () => {
    const { worker } = await createTestTenant(server);

    const ids = await collectChangedIds(worker, async () => {
      const { id } = await createReport(worker);
      await createReport(worker, { id });
    });

    expect(ids).toHaveLength(1);
  });

  it("sends a worker nothing about a colleague's report", async () => {
    const { worker, addUser } = await createTestTenant(server);
    const colleague = await addUser('worker');

    expect(await collectChangedIds(worker, () => createReport(colleague))).toEqual([]);
  });

  it('sends nothing to another tenant', async () => {
    const { worker } = await createTestTenant(server);
    const otherTenantUser = await (await createTestTenant(server)).addUser('office');

    expect(await collectChangedIds(otherTenantUser, () => createReport(worker))).toEqual([]);
  });

  it.each([
    ['supervisor', 'worker', 0],
    ['worker', 'supervisor', 1],
  ] as const)('follows a change of role from %s to %s', async (role, newRole, expectedCount) => {
    const { worker, addUser } = await createTestTenant(server);
    const user = await addUser(role);

    const ids = await collectChangedIds(user, async () => {
      await server.query('update users set role = $1 where id = $2', [newRole, user.id]);
      await createReport(worker);
    });

    expect(ids).toHaveLength(expectedCount);
  });

  it('stops when the role loses the module', async () => {
    const { worker, addUser, file } = await createTestTenant(server);

    const ids = await collectChangedIds(await addUser('office'), async () => {
      await server.applyTenant({ ...file, role_modules: { office: ['actions'] } });
      await createReport(worker);
    });

    expect(ids).toEqual([]);
  });
});

describe('closing the socket', () => {
  it('uses 4408 when no token arrives', async () => {
    expect(await (await openEventSocket(server.url)).closeCode).toBe(4408);
  });

  it.each(['not JSON', '{"type":"ping"}', 'null'])(
    'uses 4400 for the first message %s',
    async (text) => {
      const { socket, closeCode } = await openEventSocket(server.url);

      socket.send(text);

      expect(await closeCode).toBe(4400);
    },
  );

  it('uses 4401 for a refresh token', async () => {
    const { worker } = await createTestTenant(server);

    const subscription = subscribeToEvents({ ...worker, accessToken: worker.refreshToken });

    await expect(subscription).rejects.toThrow('4401');
  });

  it('uses 4401 when the token expires', async () => {
    const { worker } = await createTestTenant(server);
    const accessToken = reissueToken(worker.accessToken, server.jwtSecret, 3);

    const { closeCode } = await subscribeToEvents({ ...worker, accessToken });

    expect(await closeCode).toBe(4401);
  });

  it('uses 4401 on sign-out', async () => {
    const { worker } = await createTestTenant(server);
    const { closeCode } = await subscribeToEvents(worker);

    await signOut(worker);

    expect(await closeCode).toBe(4401);
  });

  it('uses 4403 when the account is disabled', async () => {
    const { worker } = await createTestTenant(server);
    const { closeCode } = await subscribeToEvents(worker);

    await server.setUserActive(worker.email, false);

    expect(await closeCode).toBe(4403);
  });
});

describe('liveness', () => {
  async function subscribeWithFakeHeartbeat(autoPong: boolean) {
    const { worker } = await createTestTenant(server);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const client = await subscribeToEvents(worker, { autoPong });
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(client.socket, 'ping');
    return client;
  }

  async function exchangePing({
    socket,
    sendMessage,
  }: Awaited<ReturnType<typeof openEventSocket>>) {
    sendMessage({ type: 'ping' });
    const [data] = await once(socket, 'message');
    return JSON.parse(data.toString());
  }

  it('keeps a peer that answers ping frames', async () => {
    const client = await subscribeWithFakeHeartbeat(true);
    // After this round trip, the server has read the pong frame.
    await exchangePing(client);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await exchangePing(client)).toEqual({ type: 'pong' });
  });

  it('terminates a peer that does not answer ping frames', async () => {
    const { closeCode } = await subscribeWithFakeHeartbeat(false);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await closeCode).toBe(1006);
  });
});
