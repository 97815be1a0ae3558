import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { loadJwtSecret } from './jwtSecret';

it('generates a secret once and returns it on later runs', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'toeboard-launcher-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const secretPath = join(directory, '.data', 'jwt-secret');

  const secret = loadJwtSecret(secretPath);

  expect(secret).toMatch(/^[0-9a-f]{64}$/);
  expect(loadJwtSecret(secretPath)).toBe(secret);
});
