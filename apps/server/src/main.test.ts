import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { buildMediaUpload } from '../../../test/support/builders';
import {
  createTestEnvironment,
  spawnServerProcess,
  type TestEnvironment,
} from '../../../test/support/server';
import { startDatabaseProxy } from '../../../test/support/server/databaseProxy';
import { subscribeToEvents } from '../../../test/support/server/eventClient';
import { startPartialUpload } from '../../../test/support/server/partialRequest';
import {
  generatePhotoBytes,
  waitForTemporaryFileCount,
} from '../../../test/support/server/testMedia';
import { createTestTenant } from '../../../test/support/server/testTenant';
import { waitUntil } from '../../../test/support/server/waitUntil';

let environment: TestEnvironment;
beforeAll(async () => {
  environment = await createTestEnvironment();
  return environment.destroy;
});

/** Holds a loopback port for the current test, and closes every connection to it. */
async function occupyPort() {
  const listener = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return (listener.address() as AddressInfo).port;
}

function startWithVariables(variables: NodeJS.ProcessEnv) {
  return spawnServerProcess({ ...environment, variables });
}

describe('a failed start', () => {
  it('names a missing setting', async () => {
    await expect(startWithVariables({ JWT_SECRET: undefined })).rejects.toThrow(
      /^Exit code 1: Invalid settings:\n {2}JWT_SECRET: is required\n$/,
    );
  });

  it('names a media directory that is a file', async () => {
    const start = startWithVariables({ MEDIA_DIRECTORY: fileURLToPath(import.meta.url) });

    await expect(start).rejects.toThrow('Exit code 1: MEDIA_DIRECTORY is not a writable directory');
  });

  it('names a port that is in use', async () => {
    const start = startWithVariables({ PORT: String(await occupyPort()) });

    await expect(start).rejects.toThrow(/^Exit code 1: Cannot listen on .*PORT.*EADDRINUSE/);
  });

  it('prints one line without the password when the database is unreachable', async () => {
    const password = randomUUID();
    const address = `127.0.0.1:${await occupyPort()}/toeboard`;

    const { message } = await startWithVariables({
      DATABASE_URL: `postgres://owner:${password}@${address}`,
    }).catch((error) => error);

    expect(message).toMatch(
      new RegExp(`^Exit code 1: Cannot connect to PostgreSQL at owner@${address}: .*\n$`),
    );
    expect(message).not.toContain(password);
  });
});

describe('SIGTERM', () => {
  it('lets an upload in progress finish before the process exits', async () => {
    let log = '';
    const server = await spawnServerProcess({ ...environment, onLogLine: (line) => (log += line) });
    const { worker } = await createTestTenant({ ...environment, url: server.url });
    const request = startPartialUpload(worker, buildMediaUpload(), generatePhotoBytes(100_000));
    await waitForTemporaryFileCount(environment, 1);

    const exitCode = server.stop();
    await waitUntil(() => log.includes('server stopping'));
    request.sendRemainder();

    expect([(await request.response)?.status, await exitCode]).toEqual([200, 0]);
  });

  it('closes event sockets with a close frame', async () => {
    const server = await spawnServerProcess(environment);
    const { worker } = await createTestTenant({ ...environment, url: server.url });
    const { closeCode } = await subscribeToEvents(worker);

    await server.stop();

    expect(await closeCode).toBe(1005);
  });

  it('reaches the server when it is sent to npm start', async () => {
    const server = await spawnServerProcess({ ...environment, command: ['npm', 'start'] });

    expect(await server.stop()).toBe(0);
  });

  it('ends the process when the database has stopped answering', async () => {
    const proxy = await startDatabaseProxy(environment.databaseUrl);
    onTestFinished(proxy.close);
    const server = await spawnServerProcess({ ...environment, databaseUrl: proxy.databaseUrl });
    proxy.stallConnections();

    expect(await server.stop()).toBe(1);
  });
});
