import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  url: string;
  port: number;
  server: Server;
  close: () => Promise<void>;
}

/** Starts an HTTP server on a free loopback port. */
export async function startLoopbackServer(
  handleRequest?: RequestListener,
): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    server,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const { port, close } = await startLoopbackServer();
  await close();
  return port;
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendApiError(response: ServerResponse, status: number, code: string): void {
  sendJson(response, status, { error: { code, message: `request failed with status ${status}` } });
}

export function sendPortalPage(response: ServerResponse, status: number): void {
  response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>');
}
