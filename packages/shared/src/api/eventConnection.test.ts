import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { sendPortalPage, startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createHttpBackendClient, type ConnectionEvent } from '.';

function connectClient(baseUrl: string) {
  const events: ConnectionEvent[] = [];
  const client = createHttpBackendClient({ baseUrl, WebSocket });
  const connection = client.connectEvents('access-token', (event) => events.push(event));
  onTestFinished(connection.close);
  return { events, connection };
}

async function openConnection() {
  const { url, server, close } = await startLoopbackServer();
  onTestFinished(close);
  const socketServer = new WebSocketServer({ server, path: '/events' });
  const client = connectClient(url);
  const [socket]: WebSocket[] = await once(socketServer, 'connection');
  const [firstMessage] = await once(socket!, 'message');
  return { ...client, socket: socket!, firstMessage: JSON.parse(firstMessage) };
}

it('sends the access token as the first message', async () => {
  const { firstMessage } = await openConnection();

  expect(firstMessage).toEqual({ access_token: 'access-token' });
});

it.each(['<html>', '{"type":"added_later"}'])('ignores the message %s', async (message) => {
  const { socket, events } = await openConnection();

  socket.send(message);
  socket.send('{"type":"ready"}');

  await expect.poll(() => events).toEqual([{ type: 'ready' }]);
});

it('reports closed when the server cuts the connection', async () => {
  const { socket, events } = await openConnection();

  socket.terminate();

  await expect.poll(() => events).toEqual([{ type: 'closed' }]);
});

it('reports closed once when a portal answers the handshake', async () => {
  const portal = await startLoopbackServer((_request, response) => sendPortalPage(response, 200));
  onTestFinished(portal.close);

  const { events } = connectClient(portal.url);

  await expect.poll(() => events).toEqual([{ type: 'closed' }]);
});

it('reports nothing after the client closes the connection', async () => {
  const { socket, events, connection } = await openConnection();

  socket.send('{"type":"ready"}');
  connection.close();
  await once(socket, 'close');

  expect(events).toEqual([]);
});
