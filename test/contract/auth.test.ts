import { jwtDecode } from 'jwt-decode';
import { describe, expect, it } from 'vitest';
import { generateId } from '../support/builders';
import { BACKENDS, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

const INVALID_TOKEN = { status: 401, code: 'invalid_token' };

describe.each(BACKENDS)('authentication on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  const tokenCalls: [string, (user: SignedInUser) => Promise<unknown>][] = [
    ['access token', (user) => user.getConfig()],
    ['refresh token', (user) => backend.client.refreshSession(user.refreshToken)],
  ];

  it('passes the health check without a token', async () => {
    expect(await backend.client.checkHealth()).toBe(true);
  });

  it('returns the user for an email with other case and surrounding spaces', async () => {
    const { id, tenant_id, email, credentials } = (await createTestTenant(backend)).worker;

    const { user } = await backend.client.signIn({
      ...credentials,
      email: ` ${email.toUpperCase()} `,
    });

    expect(user).toEqual({
      id,
      tenant_id,
      email,
      name: 'Test worker',
      role: 'worker',
      active: true,
    });
  });

  it.each([
    ['access_token', 15 * 60],
    ['refresh_token', 90 * 24 * 60 * 60],
  ] as const)('issues a JWT as %s that lasts %d seconds', async (name, lifetimeSeconds) => {
    const { worker } = await createTestTenant(backend);

    const { iat, exp } = jwtDecode((await backend.client.signIn(worker.credentials))[name]);

    expect(exp! - iat!).toBe(lifetimeSeconds);
  });

  it.each(['email', 'password'])('returns invalid_credentials for a wrong %s', async (field) => {
    const { worker } = await createTestTenant(backend);

    const result = backend.client.signIn({ ...worker.credentials, [field]: generateId() });

    await expect(result).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it.each(['email', 'password'])('names an empty %s', async (field) => {
    const { worker } = await createTestTenant(backend);

    const result = backend.client.signIn({ ...worker.credentials, [field]: '' });

    await expect(result).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('issues a working access token on refresh', async () => {
    const { worker } = await createTestTenant(backend);

    const { access_token } = await backend.client.refreshSession(worker.refreshToken);

    const config = await backend.client.getConfig(null, { accessToken: access_token });
    expect(config!.body.tenant.id).toBe(worker.tenant_id);
  });

  it('accepts a refresh token again, so that a lost response ends no session', async () => {
    const { worker } = await createTestTenant(backend);
    await backend.client.refreshSession(worker.refreshToken);

    const { user } = await backend.client.refreshSession(worker.refreshToken);

    expect(user.id).toBe(worker.id);
  });

  it('refuses a malformed access token', async () => {
    const result = backend.client.getConfig(null, { accessToken: 'malformed' });

    await expect(result).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('refuses a refresh token as an access token', async () => {
    const { worker } = await createTestTenant(backend);

    const result = backend.client.getConfig(null, { accessToken: worker.refreshToken });

    await expect(result).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('refuses an access token as a refresh token', async () => {
    const { worker } = await createTestTenant(backend);

    const result = backend.client.refreshSession(worker.options.accessToken);

    await expect(result).rejects.toMatchObject(INVALID_TOKEN);
  });

  it.each(tokenCalls)('refuses the %s after sign-out', async (_tokenName, sendCall) => {
    const { worker } = await createTestTenant(backend);

    await backend.client.signOut(worker.refreshToken);

    await expect(sendCall(worker)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('keeps the other sessions of a user who signs out', async () => {
    const { worker } = await createTestTenant(backend);
    const otherSession = await backend.client.signIn(worker.credentials);

    await backend.client.signOut(otherSession.refresh_token);

    expect(await worker.getConfig()).toEqual(worker.config);
  });

  it('refuses a sign-out with an access token', async () => {
    const { worker } = await createTestTenant(backend);

    const result = backend.client.signOut(worker.options.accessToken);

    await expect(result).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('accepts a repeated sign-out', async () => {
    const { worker } = await createTestTenant(backend);
    await backend.client.signOut(worker.refreshToken);

    await expect(backend.client.signOut(worker.refreshToken)).resolves.toBeUndefined();
  });

  it.each([
    ...tokenCalls,
    ['password', (user: SignedInUser) => backend.client.signIn(user.credentials)],
  ])('returns account_disabled for the %s of a disabled user', async (_secretName, sendCall) => {
    const { worker } = await createTestTenant(backend);

    await backend.admin.setUserActive(worker.email, false);

    await expect(sendCall(worker)).rejects.toMatchObject({ status: 403, code: 'account_disabled' });
  });

  it.each(tokenCalls)(
    'refuses the old %s of a user who is enabled again',
    async (_tokenName, sendCall) => {
      const { worker } = await createTestTenant(backend);
      await backend.admin.setUserActive(worker.email, false);

      await backend.admin.setUserActive(worker.email, true);

      await expect(sendCall(worker)).rejects.toMatchObject(INVALID_TOKEN);
    },
  );
});
