import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { stringify as stringifyYaml } from 'yaml';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { REPOSITORY_DIRECTORY } from '../../../../test/support/server/serverProcess';
import { createEmptyDatabase } from '../../../../test/support/server/testDatabase';
import {
  buildTenantFile,
  createTestTenant,
  signIn,
} from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function runAdmin(args: string[], { input = '', databaseUrl = server.databaseUrl } = {}) {
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', 'apps/server/src/admin/main.ts', ...args],
      { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin!.end(input);
  });
}

async function applyFile(content: string | Buffer) {
  const filePath = path.join(server.mediaDirectory, randomUUID());
  await writeFile(filePath, content);
  return runAdmin(['tenant', 'apply', filePath]);
}

function buildCreateArguments(slug: string, email: string) {
  return `user create --tenant ${slug} --email ${email} --name Crew --role worker`.split(' ');
}

describe('migrate', () => {
  it('prints the migrations that it applies', async () => {
    const { databaseUrl, drop } = await createEmptyDatabase();
    onTestFinished(drop);

    const { exitCode, stdout } = await runAdmin(['migrate'], { databaseUrl });

    expect([exitCode, stdout]).toEqual([0, expect.stringContaining('Applied migration 0001')]);
  });

  it('is suggested by a command that finds an empty database', async () => {
    const { databaseUrl, drop } = await createEmptyDatabase();
    onTestFinished(drop);

    const { stderr } = await runAdmin(buildCreateArguments('a', 'a@example.test'), { databaseUrl });

    expect(stderr).toContain('npm run admin -- migrate');
  });
});

describe('tenant apply', () => {
  it('reads the same tenant from YAML, and from JSON with a byte-order mark and tabs', async () => {
    const file = buildTenantFile();

    const yamlResult = await applyFile(stringifyYaml(file));
    const jsonResult = await applyFile(`\uFEFF${JSON.stringify(file, null, '\t')}`);

    expect(yamlResult.stdout).toContain(`Created tenant ${file.slug}`);
    expect(jsonResult).toEqual({ exitCode: 0, stdout: 'No changes\n', stderr: '' });
  });

  it.each([
    ['the path of a mistake', stringifyYaml(buildTenantFile({ time_zone: 'x' })), 'time_zone:'],
    ['the line of a syntax error', 'slug: a\nslug: b\n', 'line 2'],
    ['the expected encoding', Buffer.from('name: Café', 'latin1'), 'not UTF-8'],
  ])('fails and prints %s', async (_name, content, expectedText) => {
    const { exitCode, stderr } = await applyFile(content);

    expect([exitCode, stderr]).toEqual([1, expect.stringContaining(expectedText)]);
  });
});

describe('user create', () => {
  it('prints a generated password that signs in', async () => {
    const { file } = await createTestTenant(server);

    const { stdout } = await runAdmin(buildCreateArguments(file.slug, 'generated@example.test'));

    const password = stdout.match(/Password.*: (\S+)/)![1]!;
    expect((await signIn(server, 'generated@example.test', password)).status).toBe(200);
  });

  it('takes the password from standard input without printing it', async () => {
    const { file } = await createTestTenant(server);
    const password = randomUUID();
    const args = [...buildCreateArguments(file.slug, 'stdin@example.test'), '--password-stdin'];

    const { stdout } = await runAdmin(args, { input: `${password}\r\n` });

    expect(stdout).not.toContain(password);
    expect((await signIn(server, 'stdin@example.test', password)).status).toBe(200);
  });

  it('refuses an email that another tenant uses, in any case', async () => {
    const { worker } = await createTestTenant(server);
    const { file } = await createTestTenant(server);

    const result = await runAdmin(buildCreateArguments(file.slug, worker.email.toUpperCase()));

    const stderr = `A user with the email ${worker.email} already exists\n`;
    expect(result).toEqual({ exitCode: 1, stdout: '', stderr });
  });

  it.each([
    ['email:', { email: 'crew' }],
    ['name:', { name: 'x'.repeat(121) }],
    ['password:', { password: 'x'.repeat(7) }],
    ['No tenant has the slug unknown', { tenantSlug: 'unknown' }],
  ])('refuses invalid input with "%s"', async (expectedMessage, overrides) => {
    const { file, worker } = await createTestTenant(server);
    const newUser = { ...worker, email: 'new@example.test', tenantSlug: file.slug, ...overrides };

    await expect(server.createUser(newUser)).rejects.toThrow(expectedMessage);
  });
});

describe('user disable and user enable', () => {
  it.each([
    ['disable', true, 403],
    ['enable', false, 200],
  ])('%s decides whether the user can sign in', async (command, wasActive, expectedStatus) => {
    const { worker } = await createTestTenant(server);
    await server.setUserActive(worker.email, wasActive);

    await runAdmin(['user', command, '--email', worker.email]);

    expect((await signIn(server, worker.email, worker.password)).status).toBe(expectedStatus);
  });

  it('fail for an unknown email', async () => {
    const { exitCode, stderr } = await runAdmin(['user', 'disable', '--email', 'x@example.test']);

    expect([exitCode, stderr]).toEqual([1, 'No user has the email x@example.test\n']);
  });
});
