import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest, type TestResponse } from '../../../../test/support/server/httpClient';
import { createTestTenant, signIn } from '../../../../test/support/server/testTenant';
import { reissueToken } from '../../../../test/support/server/testTokens';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function getConfig(accessToken?: string) {
  return sendRequest({ url: server.url, accessToken }, 'GET', '/config');
}

function getOutcome({ status, body }: TestResponse) {
  return [status, body?.error?.code];
}

describe('POST /auth/login', () => {
  it('returns the user without the password hash', async () => {
    const { worker } = await createTestTenant(server);
    const { id, tenant_id, email } = worker;

    const { body } = await signIn(server, email, worker.password);

    expect(body.user).toEqual({
      id,
      tenant_id,
      email,
      name: 'worker',
      role: 'worker',
      active: true,
    });
  });

  it('gives an unknown account the same 401 as a wrong password', async () => {
    const { worker } = await createTestTenant(server);

    const wrongPassword = await signIn(server, worker.email, randomUUID());
    const unknownAccount = await signIn(server, 'unknown@example.test', randomUUID());

    expect(getOutcome(wrongPassword)).toEqual([401, 'invalid_credentials']);
    expect([unknownAccount.status, unknownAccount.body]).toEqual([401, wrongPassword.body]);
  });

  it.each([
    { isPasswordCorrect: true, expected: [403, 'account_disabled'] },
    { isPasswordCorrect: false, expected: [401, 'invalid_credentials'] },
  ])(
    'returns $expected for a disabled account when isPasswordCorrect is $isPasswordCorrect',
    async ({ isPasswordCorrect, expected }) => {
      const { worker } = await createTestTenant(server);
      await server.setUserActive(worker.email, false);

      const password = isPasswordCorrect ? worker.password : randomUUID();

      expect(getOutcome(await signIn(server, worker.email, password))).toEqual(expected);
    },
  );
});

describe('POST /auth/refresh', () => {
  it('extends the session, so a later sign-in does not remove it as expired', async () => {
    const { worker } = await createTestTenant(server);
    await server.query(`update sessions set expires_at = now() where user_id = $1`, [worker.id]);

    await sendRequest(server, 'POST', '/auth/refresh', {
      json: { refresh_token: worker.refreshToken },
    });
    await signIn(server, worker.email, worker.password);

    expect((await getConfig(worker.accessToken)).status).toBe(200);
  });
});

describe('an authenticated route', () => {
  const id = randomUUID();

  it.each([
    ['GET', '/config'],
    ['GET', '/mine'],
    ['GET', '/mine/manifest'],
    ['GET', `/records/reports/${id}`],
    ['PUT', `/records/reports/${id}`],
    ['POST', '/media'],
    ['GET', `/media/${id}`],
    ['GET', `/media/${id}/thumbnail`],
    ['POST', '/media/uploads'],
    ['HEAD', `/media/uploads/${id}`],
    ['PATCH', `/media/uploads/${id}`],
  ])('returns 401 to %s %s without a token', async (method, path) => {
    expect((await sendRequest(server, method, path)).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const { worker } = await createTestTenant(server);
    const token = reissueToken(worker.accessToken, server.jwtSecret, -1);

    expect(getOutcome(await getConfig(token))).toEqual([401, 'invalid_token']);
  });

  it('refuses a token signed with another secret', async () => {
    const { worker } = await createTestTenant(server);
    const token = reissueToken(worker.accessToken, randomUUID(), 60);

    expect(getOutcome(await getConfig(token))).toEqual([401, 'invalid_token']);
  });
});
