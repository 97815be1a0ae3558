import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  spawnServerProcess,
  startTestServer,
  type TestServer,
} from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';
import { resetPassword } from '../admin/users';

const CREW_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ trustProxy: ['127.0.0.1'] });
  return server.stop;
});

function signIn({ url, email, password }: TestUser, forwardedFor = CREW_ADDRESS) {
  return sendRequest({ url }, 'POST', '/auth/login', {
    json: { email, password },
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

/** Sends the attempts in parallel, and returns their statuses in ascending order. */
async function failSignIns(user: TestUser, attemptCount: number) {
  const attempts = Array.from({ length: attemptCount }, () =>
    signIn({ ...user, password: randomUUID() }),
  );
  return (await Promise.all(attempts)).map(({ status }) => status).sort();
}

async function createLimitedTenant() {
  const tenant = await createTestTenant(server);
  await failSignIns(tenant.worker, 10);
  return tenant;
}

function expireFailures() {
  return server.query(
    `update password_failures set expires_at = expires_at - interval '15 minutes'`,
  );
}

it('accepts the right password after 9 failures', async () => {
  const { worker } = await createTestTenant(server);
  await failSignIns(worker, 9);

  expect((await signIn(worker)).status).toBe(200);
});

it.each([
  ['an existing', {}],
  ['an unknown', { email: 'unknown@example.test' }],
])('returns 429 for 5 of 15 parallel wrong passwords for %s account', async (_name, overrides) => {
  const { worker } = await createTestTenant(server);

  const statuses = await failSignIns({ ...worker, ...overrides }, 15);

  expect(statuses).toEqual([...Array(10).fill(401), ...Array(5).fill(429)]);
});

it('does not count parallel sign-ins that succeed', async () => {
  const { worker } = await createTestTenant(server);

  const responses = await Promise.all(Array.from({ length: 15 }, () => signIn(worker)));

  expect(responses.map(({ status }) => status)).toEqual(Array(15).fill(200));
});

it('counts wrong current passwords', async () => {
  const { worker } = await createTestTenant(server);
  await failSignIns(worker, 9);

  await sendRequest(worker, 'POST', '/auth/password', {
    json: { current_password: randomUUID(), new_password: randomUUID() },
    headers: { 'x-forwarded-for': CREW_ADDRESS },
  });

  expect((await signIn(worker)).status).toBe(429);
});

it('shares the count between processes', async () => {
  const otherProcess = await spawnServerProcess({
    ...server,
    variables: { TRUST_PROXY: '127.0.0.1' },
  });
  onTestFinished(async () => void (await otherProcess.stop()));
  const { worker } = await createTestTenant(server);

  const statuses = await Promise.all([
    failSignIns(worker, 8),
    failSignIns({ ...worker, url: otherProcess.url }, 8),
  ]);

  expect(statuses.flat().filter((status) => status === 429)).toHaveLength(6);
});

it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
  const directServer = await startTestServer();
  onTestFinished(directServer.stop);
  const { worker } = await createTestTenant(directServer);
  await failSignIns(worker, 10);

  expect((await signIn(worker, OTHER_ADDRESS)).status).toBe(429);
});

describe('after 10 failures', () => {
  it('refuses the right password, with the seconds to wait', async () => {
    const { worker } = await createLimitedTenant();

    const { status, body, headers } = await signIn(worker);

    expect([status, body.error.code]).toEqual([429, 'rate_limited']);
    expect(Math.ceil(Number(headers.get('retry-after')) / 60)).toBe(15);
  });

  it('refuses the same email in another case', async () => {
    const { worker } = await createLimitedTenant();

    expect((await signIn({ ...worker, email: worker.email.toUpperCase() })).status).toBe(429);
  });

  it('ignores an address that the client put ahead of the one from the proxy', async () => {
    const { worker } = await createLimitedTenant();

    expect((await signIn(worker, `${OTHER_ADDRESS}, ${CREW_ADDRESS}`)).status).toBe(429);
  });

  it('accepts a colleague at the same address', async () => {
    const { addUser } = await createLimitedTenant();

    expect((await signIn(await addUser('worker'))).status).toBe(200);
  });

  it('accepts the account from another address', async () => {
    const { worker } = await createLimitedTenant();

    expect((await signIn(worker, OTHER_ADDRESS)).status).toBe(200);
  });

  it('accepts the account 15 minutes later', async () => {
    const { worker } = await createLimitedTenant();

    await expireFailures();

    expect((await signIn(worker)).status).toBe(200);
  });

  it('accepts the account after a password reset', async () => {
    const { worker } = await createLimitedTenant();
    const password = randomUUID();

    await resetPassword(server.database, worker.email, password);

    expect((await signIn({ ...worker, password })).status).toBe(200);
  });

  it('deletes the expired failures at the next one', async () => {
    const { worker } = await createLimitedTenant();
    await expireFailures();

    await failSignIns(worker, 1);

    expect(await server.query('select from password_failures')).toHaveLength(1);
  });
});
