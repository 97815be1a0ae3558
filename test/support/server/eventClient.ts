import { once } from 'node:events';
import type { ServerEvent } from '@toeboard/shared';
import { WebSocket, type ClientOptions } from 'ws';

/** Opens `/events` without authenticating, and records what arrives. */
export async function openEventSocket(url: string, options?: ClientOptions) {
  const socket = new WebSocket(`${url}/events`, options);
  const events: ServerEvent[] = [];
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    events,
    closeCode,
    sendMessage: (message: unknown) => socket.send(JSON.stringify(message)),
    getChangedIds: () => events.flatMap((event) => ('record_id' in event ? [event.record_id] : [])),
  };
}

/** Resolves after `ready`, and rejects if the socket closes first. */
export async function subscribeToEvents(
  { url, accessToken }: { url: string; accessToken: string },
  options?: ClientOptions,
) {
  const client = await openEventSocket(url, options);
  client.sendMessage({ access_token: accessToken });
  const result = await Promise.race([once(client.socket, 'message'), client.closeCode]);
  if (typeof result === 'number') throw new Error(`Socket closed with code ${result}`);
  return client;
}
