import { randomUUID } from 'node:crypto';
import { access } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { hashPassword, verifyPassword } from './passwords';

/** CPU time, unlike elapsed time, does not depend on the machine's load. */
async function measureVerificationCpuTime(passwordHash: string | undefined) {
  const start = process.cpuUsage();
  for (let index = 0; index < 10; index += 1) await verifyPassword(randomUUID(), passwordHash);
  const { user, system } = process.cpuUsage(start);
  return user + system;
}

it('hashes with Argon2id', async () => {
  expect(await hashPassword(randomUUID())).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});

it('does about as much work for an unknown account as for a wrong password', async () => {
  const knownAccountTime = await measureVerificationCpuTime(await hashPassword(randomUUID()));
  const unknownAccountTime = await measureVerificationCpuTime(undefined);

  expect(unknownAccountTime).toBeGreaterThan(knownAccountTime / 3);
  expect(unknownAccountTime).toBeLessThan(knownAccountTime * 3);
});

it('runs a file operation ahead of waiting verifications', async () => {
  const passwordHash = await hashPassword(randomUUID());
  const verifications = Array.from({ length: 30 }, () => verifyPassword('wrong', passwordHash));

  const firstToFinish = await Promise.race([
    access('.').then(() => 'file operation'),
    verifications[20]!.then(() => 'verification'),
  ]);

  await Promise.all(verifications);
  expect(firstToFinish).toBe('file operation');
});
