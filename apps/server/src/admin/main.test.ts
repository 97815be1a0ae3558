import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { stringify as stringifyYaml } from 'yaml';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { runAdmin, writeInputFile } from '../../../../test/support/server/adminProcess';
import { createEmptyDatabase } from '../../../../test/support/server/testDatabase';
import {
  buildMinimalTenantFile,
  createTestTenant,
  signIn,
} from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function applyFile(content: string | Buffer, ...options: string[]) {
  return runAdmin(server, ['tenant', 'apply', await writeInputFile(server, content), ...options]);
}

function buildCreateArguments(slug: string, email: string) {
  return `user create --tenant ${slug} --email ${email} --name Crew --role worker`.split(' ');
}

it('prints one line with the address when the connection handshake fails', async () => {
  const { port, close } = await startLoopbackServer();
  onTestFinished(close);
  const databaseUrl = `postgres://owner@127.0.0.1:${port}/toeboard?sslmode=verify-full`;

  const { stderr } = await runAdmin({ databaseUrl }, ['tenant', 'export', 'a']);

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL at owner@127.0.0.1.*\n$/);
});

describe('migrate', () => {
  it('prints the migrations that it applies', async () => {
    const { databaseUrl, drop } = await createEmptyDatabase();
    onTestFinished(drop);

    const { exitCode, stdout } = await runAdmin({ databaseUrl }, ['migrate']);

    expect([exitCode, stdout]).toEqual([0, expect.stringContaining('Applied migration 0001')]);
  });

  it('is suggested by a command that finds an empty database', async () => {
    const { databaseUrl, drop } = await createEmptyDatabase();
    onTestFinished(drop);

    const { stderr } = await runAdmin({ databaseUrl }, buildCreateArguments('a', 'a@example.test'));

    expect(stderr).toContain('npm run admin -- migrate');
  });
});

describe('tenant apply', () => {
  it('prints with --dry-run the changes that a later apply still makes', async () => {
    const file = buildMinimalTenantFile();

    const { stdout } = await applyFile(stringifyYaml(file), '--dry-run');

    const changes = await server.applyTenant(file);
    expect(stdout).toBe([...changes, 'Dry run: nothing was saved\n'].join('\n'));
  });

  it('reads the same tenant from YAML, and from JSON with a byte-order mark and tabs', async () => {
    const file = buildMinimalTenantFile();

    const yamlResult = await applyFile(stringifyYaml(file));
    const jsonResult = await applyFile(`\uFEFF${JSON.stringify(file, null, '\t')}`);

    expect(yamlResult.stdout).toContain(`Created tenant ${file.slug}`);
    expect(jsonResult).toEqual({ exitCode: 0, stdout: 'No changes\n', stderr: '' });
  });

  it.each([
    [
      'the path of an invalid value',
      stringifyYaml(buildMinimalTenantFile({ time_zone: 'x' })),
      'time_zone:',
    ],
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

    const { stdout } = await runAdmin(
      server,
      buildCreateArguments(file.slug, 'generated@example.test'),
    );

    const password = stdout.match(/Password.*: (\S+)/)![1]!;
    expect((await signIn(server, 'generated@example.test', password)).status).toBe(200);
  });

  it('takes the password from standard input without printing it', async () => {
    const { file } = await createTestTenant(server);
    const password = randomUUID();
    const args = [...buildCreateArguments(file.slug, 'stdin@example.test'), '--password-stdin'];

    const { stdout } = await runAdmin(server, args, `${password}\r\n`);

    expect(stdout).not.toContain(password);
    expect((await signIn(server, 'stdin@example.test', password)).status).toBe(200);
  });

  it('refuses an email that another tenant uses, in any case', async () => {
    const { worker } = await createTestTenant(server);
    const { file } = await createTestTenant(server);

    const result = await runAdmin(
      server,
      buildCreateArguments(file.slug, worker.email.toUpperCase()),
    );

    const stderr = `A user with the email ${worker.email} already exists\n`;
    expect(result).toEqual({ exitCode: 1, stdout: '', stderr });
  });

  it.each([
    ['email:', { email: 'crew' }],
    ['must be an e-mail address', { email: 'o’crew@example.test' }],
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

    await runAdmin(server, ['user', command, '--email', worker.email]);

    expect((await signIn(server, worker.email, worker.password)).status).toBe(expectedStatus);
  });

  it('fail for an unknown email', async () => {
    const { exitCode, stderr } = await runAdmin(server, [
      'user',
      'disable',
      '--email',
      'x@example.test',
    ]);

    expect([exitCode, stderr]).toEqual([1, 'No user has the email x@example.test\n']);
  });
});
