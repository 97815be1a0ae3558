import type { WebSocket } from '@fastify/websocket';

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Terminates `socket` when its peer has not answered a ping frame by the time of the next one. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}
