import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { subscribeToEvents } from '../../../../test/support/server/eventClient';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  createTestTenant,
  signIn,
  type TestUser,
} from '../../../../test/support/server/testTenant';
import { waitUntil } from '../../../../test/support/server/waitUntil';
import { resetPassword } from '../admin/users';
import { updateUser } from '../db/owner/userRepository';
import { hashPassword } from './passwords';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function changePassword(user: TestUser) {
  const json = { current_password: user.password, new_password: randomUUID() };
  return sendRequest(user, 'POST', '/auth/password', { json });
}

async function changePasswordInNewSession(user: TestUser) {
  const { body } = await signIn(server, user.email, user.password);
  await changePassword({ ...user, accessToken: body.access_token });
}

async function isWaitingForLock() {
  const rows = await server.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

describe.each<[string, (user: TestUser) => Promise<unknown>]>([
  ['a password reset', (user) => resetPassword(server.database, user.email, randomUUID())],
  ['a password change in another session', changePasswordInNewSession],
])('%s', (_name, endSession) => {
  it('invalidates the access token', async () => {
    const { worker } = await createTestTenant(server);

    await endSession(worker);

    expect((await sendRequest(worker, 'GET', '/config')).status).toBe(401);
  });

  it('invalidates the refresh token', async () => {
    const { worker } = await createTestTenant(server);

    await endSession(worker);

    const json = { refresh_token: worker.refreshToken };
    expect((await sendRequest(server, 'POST', '/auth/refresh', { json })).status).toBe(401);
  });

  it('closes the event socket', async () => {
    const { worker } = await createTestTenant(server);
    const { closeCode } = await subscribeToEvents(worker);

    await endSession(worker);

    expect(await closeCode).toBe(4401);
  });
});

it.each([
  ['sign-in', (user: TestUser) => signIn(server, user.email, user.password), 401],
  ['password change', changePassword, 400],
])(
  'refuses a %s that verified the old password during a reset',
  async (_name, sendOldPassword, expectedStatus) => {
    const { worker } = await createTestTenant(server);
    const reset = await server.database.startTransaction().execute();
    await updateUser(reset, worker.email, { password_hash: await hashPassword(randomUUID()) });

    const response = sendOldPassword(worker);
    await waitUntil(isWaitingForLock);
    await reset.commit().execute();

    expect((await response).status).toBe(expectedStatus);
  },
);
