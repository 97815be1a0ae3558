import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { runAdmin } from '../../../../test/support/server/adminProcess';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { createTestTenant, signIn } from '../../../../test/support/server/testTenant';
import { resetPassword } from './users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe('user list', () => {
  it("prints the tenant's own users with their role and state", async () => {
    await createTestTenant(server);
    const { file, worker, addUser } = await createTestTenant(server);
    const office = await addUser('office');
    await server.setUserActive(worker.email, false);

    const { stdout } = await runAdmin(server, ['user', 'list', '--tenant', file.slug]);

    const lines = stdout.trimEnd().split('\n');
    expect(lines.map((line) => line.split(/ +/))).toEqual([
      ['EMAIL', 'ROLE', 'STATE', 'NAME'],
      [office.email, 'office', 'active', office.name],
      [worker.email, 'worker', 'disabled', worker.name],
    ]);
  });
});

describe('user reset-password', () => {
  it('prints a generated password that signs in', async () => {
    const { worker } = await createTestTenant(server);

    const { stdout } = await runAdmin(server, ['user', 'reset-password', '--email', worker.email]);

    const password = stdout.match(/Password.*: (\S+)/)![1]!;
    expect((await signIn(server, worker.email, password)).status).toBe(200);
  });

  it('invalidates the previous password', async () => {
    const { worker } = await createTestTenant(server);

    await resetPassword(server.database, worker.email, randomUUID());

    expect((await signIn(server, worker.email, worker.password)).status).toBe(401);
  });

  it('refuses a short password from standard input', async () => {
    const { worker } = await createTestTenant(server);
    const args = ['user', 'reset-password', '--email', worker.email, '--password-stdin'];

    const { exitCode, stderr } = await runAdmin(server, args, 'x'.repeat(7));

    expect([exitCode, stderr]).toEqual([1, expect.stringContaining('password:')]);
  });
});

describe('user set-role', () => {
  it('applies to a session that is already open', async () => {
    const { worker } = await createTestTenant(server);

    await runAdmin(server, ['user', 'set-role', '--email', worker.email, '--role', 'office']);

    expect((await sendRequest(worker, 'GET', '/insights')).status).toBe(200);
  });
});
