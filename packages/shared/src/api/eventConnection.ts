import { serverEventSchema, type ServerEvent } from '../schemas/events';
import type { ConnectionEvent, EventConnection } from './BackendClient';

/** The part of the WebSocket API that React Native, browsers and the `ws` package share. */
export interface EventSocket {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'open' | 'error' | 'close', listener: () => void): void;
  send(data: string): void;
  close(): void;
}

/** Ignores an unknown message, so that a newer server can add event types. */
function parseServerEvent(data: unknown): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

export function openEventConnection(
  socket: EventSocket,
  accessToken: string,
  listener: (event: ConnectionEvent) => void,
): EventConnection {
  let isClosed = false;

  function handleDisconnect(): void {
    if (isClosed) return;
    isClosed = true;
    listener({ type: 'closed' });
  }

  socket.addEventListener('open', () => {
    // React Native on Android ignores `close()` while the socket is connecting.
    if (isClosed) socket.close();
    else socket.send(JSON.stringify({ access_token: accessToken }));
  });
  socket.addEventListener('message', ({ data }) => {
    const event = parseServerEvent(data);
    if (event && !isClosed) listener(event);
  });
  socket.addEventListener('error', handleDisconnect);
  socket.addEventListener('close', handleDisconnect);

  return {
    sendPing: () => {
      if (!isClosed) socket.send(JSON.stringify({ type: 'ping' }));
    },
    close: () => {
      isClosed = true;
      socket.close();
    },
  };
}
