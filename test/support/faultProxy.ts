import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createStatusError, type StatusFault } from '../../dev/fake-backend/faults';
import { sendJson, sendPortalPage, startLoopbackServer } from './loopbackServer';

export type ProxyFault =
  | { type: 'drop_request' }
  /** The connection is cut after the server has sent its whole response to the proxy. */
  | { type: 'drop_response' }
  /** The server receives the request twice in a row, and the client gets the second response. */
  | { type: 'duplicate' }
  /** Both connections are cut after the server was sent `afterBytes` of the request's body. */
  | { type: 'cut'; afterBytes: number }
  | { type: 'captive_portal'; status?: number }
  | StatusFault;

/** `requestLine` is the method and the path, such as `PUT /records/reports/…`. */
export type FaultSelector = (requestLine: string) => ProxyFault | undefined;

export interface FaultProxy {
  url: string;
  /** Applies `fault` to the next request whose line starts with `requestLinePrefix`. */
  injectFault: (requestLinePrefix: string, fault: ProxyFault) => void;
  /** The total size of the request bodies that the server was sent. */
  getForwardedBodyBytes: () => number;
  close: () => Promise<void>;
}

function openUpstreamRequest(targetUrl: string, { url, method, headers }: IncomingMessage) {
  return http.request(targetUrl, { path: url, method, headers });
}

/** Connects a WebSocket to the server, without faults. */
function forwardUpgrade(targetUrl: string, request: IncomingMessage, socket: Duplex): void {
  const closeSocket = () => socket.destroy();
  socket.on('error', closeSocket);
  openUpstreamRequest(targetUrl, request)
    .on('upgrade', ({ headers }, upstreamSocket, head) => {
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      socket.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join('')}\r\n`);
      socket.write(head);
      pipeline(socket, upstreamSocket, socket, closeSocket);
    })
    .on('response', closeSocket)
    .on('error', closeSocket)
    .end();
}

/**
 * Starts a loopback proxy for the server at `targetUrl`. It buffers each body, and asks
 * `selectFault` about each request that has no injected fault.
 */
export async function startFaultProxy(
  targetUrl: string,
  selectFault?: FaultSelector,
): Promise<FaultProxy> {
  const injectedFaults: { requestLinePrefix: string; fault: ProxyFault }[] = [];
  const upgradedSockets: Duplex[] = [];
  let forwardedBodyBytes = 0;

  function takeFault(requestLine: string): ProxyFault | undefined {
    const index = injectedFaults.findIndex(({ requestLinePrefix }) =>
      requestLine.startsWith(requestLinePrefix),
    );
    return index === -1 ? selectFault?.(requestLine) : injectedFaults.splice(index, 1)[0]!.fault;
  }

  async function forwardRequest(request: IncomingMessage, body: Buffer) {
    forwardedBodyBytes += body.length;
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      openUpstreamRequest(targetUrl, request).on('response', resolve).on('error', reject).end(body);
    });
    return {
      status: response.statusCode!,
      headers: response.headers,
      body: await buffer(response),
    };
  }

  async function forwardPartialBody(request: IncomingMessage, partialBody: Buffer) {
    forwardedBodyBytes += partialBody.length;
    const upstreamRequest = openUpstreamRequest(targetUrl, request);
    upstreamRequest.on('error', () => upstreamRequest.destroy());
    upstreamRequest.write(partialBody, () => upstreamRequest.socket?.end());
    await once(upstreamRequest, 'close');
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const fault = takeFault(`${request.method} ${request.url}`);
    const body = await buffer(request);
    switch (fault?.type) {
      case 'drop_request':
        return response.destroy();
      case 'drop_response':
        await forwardRequest(request, body);
        return response.destroy();
      case 'cut':
        await forwardPartialBody(request, body.subarray(0, fault.afterBytes));
        return response.destroy();
      case 'captive_portal':
        return sendPortalPage(response, fault.status ?? 200);
      case 'status':
        return sendJson(response, fault.status, createStatusError(fault).toResponse());
      case 'duplicate':
        await forwardRequest(request, body);
    }
    const upstreamResponse = await forwardRequest(request, body);
    response
      .writeHead(upstreamResponse.status, upstreamResponse.headers)
      .end(upstreamResponse.body);
  }

  const { url, server, close } = await startLoopbackServer((request, response) => {
    // When either connection fails, the client sees a cut connection.
    handleRequest(request, response).catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket) => {
    upgradedSockets.push(socket);
    forwardUpgrade(targetUrl, request, socket);
  });

  return {
    url,
    injectFault: (requestLinePrefix, fault) => injectedFaults.push({ requestLinePrefix, fault }),
    getForwardedBodyBytes: () => forwardedBodyBytes,
    close: () => {
      for (const socket of upgradedSockets) socket.destroy();
      return close();
    },
  };
}
