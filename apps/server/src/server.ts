import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { CommandError } from './commandErrors';
import { getErrorMessage } from './getErrorMessage';
import type { Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Lets requests in progress finish for up to `timeoutMs`, then closes their connections. */
  stop: (timeoutMs?: number) => Promise<void>;
}

async function stopApp(app: FastifyInstance, timeoutMs = SHUTDOWN_TIMEOUT_MS): Promise<void> {
  app.log.info('server stopping');
  // Node closes only the keep-alive connections that are idle at the moment of close().
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, timeoutMs);
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}

/** Serves the API on a migrated database. */
export async function startServer({ host, port, ...options }: Settings): Promise<RunningServer> {
  const app = await buildApp(options);
  try {
    const url = await app.listen({ host, port });
    return { url, stop: (timeoutMs) => stopApp(app, timeoutMs) };
  } catch (error) {
    await app.close();
    throw new CommandError(
      `Cannot listen on HOST ${host} and PORT ${port}: ${getErrorMessage(error)}`,
      {
        cause: error,
      },
    );
  }
}
