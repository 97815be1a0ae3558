import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createHttpBackendClient, findLatestTemplate, type Credentials } from '@toeboard/shared';
import { parse } from 'csv-parse/sync';
import { expect, it, onTestFinished } from 'vitest';
import { signInUser } from '../contract/signInUser';
import { createTestEnvironment, spawnServerProcess } from '../support/server';
import { REPOSITORY_DIRECTORY } from '../support/server/serverProcess';
import { createEmptyDatabase } from '../support/server/testDatabase';

async function readShellBlocks(heading: string) {
  const page = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/administration.md'), 'utf8');
  const section = page.split(/^## /m).find((text) => text.startsWith(heading))!;
  return [...section.matchAll(/^```sh\n(.*?)\n```/gms)].map((match) => match[1]!);
}

/** Runs `blocks` on an empty database, with a temporary home directory. The last starts the server. */
async function runShellBlocks(blocks: string[]) {
  const environment = await createTestEnvironment(await createEmptyDatabase());
  onTestFinished(environment.destroy);
  const homeDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-home-'));
  onTestFinished(() => rm(homeDirectory, { recursive: true, force: true }));
  const variables = {
    DATABASE_URL: environment.databaseUrl,
    HOME: homeDirectory,
    npm_config_update_notifier: 'false',
  };

  await promisify(execFile)('sh', ['-ec', blocks.slice(0, -1).join('\n')], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...variables },
  });
  const server = await spawnServerProcess({
    ...environment,
    variables,
    command: ['sh', '-c', `exec ${blocks.at(-1)}`],
  });
  onTestFinished(async () => void (await server.stop()));
  return { homeDirectory, client: createHttpBackendClient({ baseUrl: server.url }) };
}

async function readWorkerCredentials(homeDirectory: string) {
  const content = await readFile(path.join(homeDirectory, 'toeboard-setup/passwords.csv'));
  const rows = parse<Credentials & { role: string }>(content, { bom: true, columns: true });
  return rows.find(({ role }) => role === 'worker')!;
}

it('leads from an empty database to a signed-in worker who has the incident form', async () => {
  const blocks = await readShellBlocks('Bringing an organisation live');

  const { homeDirectory, client } = await runShellBlocks(blocks);
  const worker = await signInUser(client, await readWorkerCredentials(homeDirectory));

  expect(findLatestTemplate(worker.config, 'incident')!.fields.map(({ key }) => key)).toEqual(
    expect.arrayContaining([
      'people_involved',
      'injured',
      'treatment',
      'days_lost',
      'immediate_action',
    ]),
  );
});
