import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import pg from 'pg';

/** Forwards loopback connections to the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets: net.Socket[] = [];
  const server = net.createServer((clientSocket) => {
    const databaseSocket = net.connect(port, host);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    sockets.push(clientSocket, databaseSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** The current connections stay open but carry no more bytes. Later connections work. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe().pause()),
    close: () => {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
