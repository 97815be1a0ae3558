import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from '../../apps/server/src/commandErrors';

const POLL_INTERVAL_MS = 200;

export interface PortSetting {
  port: number;
  /** The environment variable that overrides `port`. */
  portVariable: string;
}

async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(settings: PortSetting[]): Promise<void> {
  const reservedPorts = new Set<number>();
  for (const { port, portVariable } of settings) {
    if (reservedPorts.has(port) || (await isPortListening(port))) {
      throw new CommandError(
        `Port ${port} is in use. Stop the process that uses it, or set ${portVariable} to another port.`,
      );
    }
    reservedPorts.add(port);
  }
}

/** Resolves when `port` accepts a connection, or when `signal` aborts. */
export async function waitForPort(port: number, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && !(await isPortListening(port))) await sleep(POLL_INTERVAL_MS);
}
