import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { runAdmin, writeInputFile } from '../../../../test/support/server/adminProcess';
import { createTestTenant, signIn } from '../../../../test/support/server/testTenant';
import { importUsers } from './importUsers';
import { parseUserFile } from './userFile';
import { listUsers } from './users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

const generateEmail = () => `${randomUUID()}@example.test`;
const buildFile = (rows: string[]) => ['name,email,role', ...rows].join('\n');

function importRows(slug: string, rows: string[]) {
  return importUsers(server.database, slug, parseUserFile(buildFile(rows)));
}

async function runImport(content: string | Buffer) {
  const { file } = await createTestTenant(server);
  const filePath = await writeInputFile(server, content);
  const result = await runAdmin(server, ['user', 'import', '--tenant', file.slug, filePath]);
  return {
    ...result,
    rows: parse<Record<string, string>>(result.stdout, { bom: true, columns: true }),
  };
}

describe('importUsers', () => {
  it('accepts an email and a role in any case', async () => {
    const { file } = await createTestTenant(server);
    const email = generateEmail();

    await importRows(file.slug, [`Crew,${email.toUpperCase()},Supervisor`]);

    expect(await listUsers(server.database, file.slug)).toContainEqual(
      expect.objectContaining({ email, role: 'supervisor' }),
    );
  });

  it('names every invalid row', async () => {
    const { file } = await createTestTenant(server);
    const otherTenantEmail = (await createTestTenant(server)).worker.email;

    const result = importRows(file.slug, [
      'Valid,valid@example.test,worker',
      `Other tenant,${otherTenantEmail},worker`,
      ',<crew@example.test>,manager',
      'Repeat,VALID@example.test,worker',
      'Extra,extra@example.test,worker,cell',
      'Caf\ufffd,lost@example.test,worker',
    ]);

    await expect(result).rejects.toThrow(
      [
        'Nothing was imported. Invalid rows:',
        `  row 3: email "${otherTenantEmail}": belongs to another tenant`,
        '  row 4: name is empty',
        '  row 4: email "<crew@example.test>": must be an e-mail address',
        '  row 4: role "manager": must be one of worker, supervisor, office',
        '  row 5: email "valid@example.test": repeats row 2',
        '  row 6: has more cells than the header row',
        '  row 7: has a character that an earlier conversion replaced with \ufffd',
      ].join('\n'),
    );
  });

  it('refuses a name with a terminal escape sequence, and quotes it as text', async () => {
    const { file } = await createTestTenant(server);

    await expect(
      importRows(file.slug, [`Crew\u001b[2K,${generateEmail()},office`]),
    ).rejects.toThrow('row 2: name "Crew\\u001b[2K": must not contain a control character');
  });

  it('creates no user when one row is invalid', async () => {
    const { file } = await createTestTenant(server);

    await expect(
      importRows(file.slug, [`Crew,${generateEmail()},worker`, 'Crew,,worker']),
    ).rejects.toThrow('row 3');

    expect(await listUsers(server.database, file.slug)).toHaveLength(1);
  });

  it('rolls back an import that loses an email to a parallel one', async () => {
    const slugs = [
      (await createTestTenant(server)).file.slug,
      (await createTestTenant(server)).file.slug,
    ];
    const sharedRow = `Shared,${generateEmail()},worker`;

    await Promise.allSettled(
      slugs.map((slug) => importRows(slug, [`Own,${generateEmail()},worker`, sharedRow])),
    );

    const userLists = await Promise.all(slugs.map((slug) => listUsers(server.database, slug)));
    expect(userLists.map((users) => users.length).sort()).toEqual([1, 3]);
  });

  it("updates an existing user's name and role", async () => {
    const { file, worker } = await createTestTenant(server);

    await importRows(file.slug, [`Renamed,${worker.email},office`]);

    expect(await listUsers(server.database, file.slug)).toMatchObject([
      { id: worker.id, name: 'Renamed', role: 'office' },
    ]);
  });

  it("keeps an existing user's password", async () => {
    const { file, worker } = await createTestTenant(server);

    await importRows(file.slug, [`Renamed,${worker.email},office`]);

    expect((await signIn(server, worker.email, worker.password)).status).toBe(200);
  });

  it('leaves a disabled user disabled', async () => {
    const { file, worker } = await createTestTenant(server);
    await server.setUserActive(worker.email, false);

    await importRows(file.slug, [`Renamed,${worker.email},worker`]);

    expect(await listUsers(server.database, file.slug)).toMatchObject([{ active: false }]);
  });
});

describe('user import', () => {
  it('stores a name in any script from a file with a byte-order mark', async () => {
    const email = generateEmail();

    await runImport(`\ufeff${buildFile([`Équipe 作業員,${email},worker`])}`);

    const rows = await server.query('select name from users where email = $1', [email]);
    expect(rows).toEqual([{ name: 'Équipe 作業員' }]);
  });

  it('prints a password that signs in', async () => {
    const email = generateEmail();

    const { rows } = await runImport(buildFile([`Crew,${email},worker`]));

    expect((await signIn(server, email, rows[0]!.password!)).status).toBe(200);
  });

  it('prints a name that looks like a formula as text', async () => {
    const { rows } = await runImport(buildFile([`=1+1,${generateEmail()},worker`]));

    expect(rows[0]!.name).toBe(`'=1+1`);
  });

  it('prints progress and totals on standard error', async () => {
    const rows = Array.from({ length: 51 }, () => `Crew,${generateEmail()},worker`);

    const { stderr } = await runImport(buildFile(rows));

    expect(stderr.trimEnd().split('\n')).toEqual([
      'Prepared 50 of 51 new users',
      'Prepared 51 of 51 new users',
      '51 created, 0 updated, 0 unchanged',
    ]);
  });

  it.each(['latin1', 'utf16le'] as const)('refuses a file in %s', async (encoding) => {
    const content = Buffer.from(buildFile([`Équipe,${generateEmail()},worker`]), encoding);

    expect(await runImport(content)).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('it is not UTF-8 text. Save it again as "CSV UTF-8".'),
    });
  });
});
