import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { CommandError } from '../../apps/server/src/commandErrors';
import { assertPortsFree, waitForPort, type PortSetting } from './ports';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 10_000;
const PARENT_CHECK_INTERVAL_MS = 250;
const INITIAL_PARENT_PID = process.ppid;

/** A Node process that listens on a port. */
export interface Service extends PortSetting {
  name: string;
  nodeArguments: string[];
  workingDirectory: string;
  environment: NodeJS.ProcessEnv;
}

/** Resolves to the exit code or signal. Without a shell in between, a signal reaches the service. */
async function runService(service: Service, signal: AbortSignal): Promise<number | string> {
  const child = spawn(process.execPath, service.nodeArguments, {
    cwd: service.workingDirectory,
    env: service.environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => console.log(`[${service.name}] ${line}`));
  }
  signal.addEventListener('abort', () => {
    child.kill('SIGTERM');
    setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS).unref();
  });
  const [exitCode, exitSignal] = await once(child, 'exit');
  return exitCode ?? exitSignal;
}

function addStopListener(listener: () => void): void {
  for (const signal of STOP_SIGNALS) process.on(signal, listener);
  // npm passes SIGTERM to its shell, and Debian's shell exits without passing it to this process.
  setInterval(() => {
    if (process.ppid !== INITIAL_PARENT_PID) listener();
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

/**
 * Starts `services`, and prints `summary` once they all listen. A stop signal ends them all, and so
 * does the exit of any one of them, which is an error.
 */
export async function runServices(services: Service[], summary: string): Promise<void> {
  await assertPortsFree(services);
  const controller = new AbortController();
  const { signal } = controller;
  addStopListener(() => controller.abort());

  const exits = services.map(async (service) => {
    const exitStatus = await runService(service, signal).catch(String);
    controller.abort(new CommandError(`The ${service.name} process exited with ${exitStatus}.`));
  });
  await Promise.all(services.map(({ port }) => waitForPort(port, signal)));
  if (!signal.aborted) console.log(summary);

  await Promise.all(exits);
  if (signal.reason instanceof CommandError) throw signal.reason;
}
