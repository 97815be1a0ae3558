import { randomUUID } from 'node:crypto';
import type { PasswordChange } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { BACKENDS, createTestTenant } from './backends';
import { signInUser, type SignedInUser } from './signInUser';

describe.each(BACKENDS)('a password change on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  /** Returns the new password. */
  async function changePassword(user: SignedInUser, overrides?: Partial<PasswordChange>) {
    const change = {
      current_password: user.credentials.password,
      new_password: randomUUID(),
      ...overrides,
    };
    await backend.client.changePassword(change, user.options);
    return change.new_password;
  }

  it('lets the new password sign in', async () => {
    const { worker } = await createTestTenant(backend);

    const password = await changePassword(worker);

    expect((await backend.client.signIn({ email: worker.email, password })).user.id).toBe(
      worker.id,
    );
  });

  it('invalidates the old password', async () => {
    const { worker } = await createTestTenant(backend);

    await changePassword(worker);

    await expect(backend.client.signIn(worker.credentials)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('keeps the session that made it', async () => {
    const { worker } = await createTestTenant(backend);

    await changePassword(worker);

    expect((await backend.client.refreshSession(worker.refreshToken)).user.id).toBe(worker.id);
  });

  it("ends the user's other sessions", async () => {
    const { worker } = await createTestTenant(backend);
    const otherSession = await signInUser(backend.client, worker.credentials);

    await changePassword(worker);

    await expect(otherSession.getConfig()).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it.each([
    ['a wrong', 'current_password', () => randomUUID()],
    ['a short', 'new_password', () => 'x'.repeat(7)],
    ['an unchanged', 'new_password', (user: SignedInUser) => user.credentials.password],
  ])('returns 400 that names %s %s', async (_description, field, getValue) => {
    const { worker } = await createTestTenant(backend);

    await expect(changePassword(worker, { [field]: getValue(worker) })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('returns 401 for an invalid access token', async () => {
    const { worker } = await createTestTenant(backend);

    const change = changePassword({ ...worker, options: { accessToken: 'invalid' } });

    await expect(change).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
  });
});
