import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { findFreePort, startLoopbackServer } from '../../test/support/loopbackServer';
import { assertPortsFree } from './ports';
import { runServices, type Service } from './runServices';

const LAUNCHER_SCRIPT = `
  import { runServices } from './dev/launcher/runServices';
  await runServices(JSON.parse(process.argv[1]), 'ready').catch((error) => console.error(error.message));`;

function buildService(
  port: number,
  script = `net.createServer().listen(${port}, '127.0.0.1')`,
): Service {
  return {
    name: 'api',
    port,
    portVariable: 'PORT',
    nodeArguments: ['--eval', script],
    workingDirectory: '.',
    environment: {},
  };
}

/** Runs the services from another process, so that a test can send it signals. */
function spawnLauncher(services: Service[], commandPrefix: string[] = []) {
  const nodeCommand = [
    process.execPath,
    '--import=tsx',
    '--input-type=module',
    '--eval',
    LAUNCHER_SCRIPT,
  ];
  const [command, ...commandArguments] = [
    ...commandPrefix,
    ...nodeCommand,
    JSON.stringify(services),
  ];
  const launcher = spawn(command!, commandArguments);
  onTestFinished(() => void launcher.kill());
  return launcher;
}

it.each(['SIGINT', 'SIGTERM'] as const)('stops its services on %s', async (signal) => {
  const services = [buildService(await findFreePort())];
  const launcher = spawnLauncher(services);
  await once(launcher.stdout, 'data');

  launcher.kill(signal);

  expect(await once(launcher, 'close')).toEqual([0, null]);
  await expect(assertPortsFree(services)).resolves.toBeUndefined();
});

it('stops its services when its parent shell exits', async () => {
  const services = [buildService(await findFreePort())];
  const shell = spawnLauncher(services, ['sh', '-c', '"$@"; exit', 'sh']);
  await once(shell.stdout, 'data');

  shell.kill('SIGTERM');

  await once(shell, 'close');
  await expect(assertPortsFree(services)).resolves.toBeUndefined();
});

it('stops the other services and names the one that exited', async () => {
  const failingService = {
    ...buildService(await findFreePort(), 'process.exit(3)'),
    name: 'metro',
  };
  const services = [buildService(await findFreePort()), failingService];

  const errorOutput = await text(spawnLauncher(services).stderr);

  expect(errorOutput).toContain('The metro process exited with 3.');
  await expect(assertPortsFree(services)).resolves.toBeUndefined();
});

it('names a busy port and the variable that overrides it', async () => {
  const { port, close } = await startLoopbackServer();
  onTestFinished(close);

  await expect(runServices([buildService(port)], 'ready')).rejects.toThrow(
    `Port ${port} is in use. Stop the process that uses it, or set PORT to another port.`,
  );
});
