import type { WebsocketPluginOptions } from '@fastify/websocket';
import { createValidationError } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { EventHub } from './eventHub';
import { handleEventSocket } from './eventSocket';
import { startHeartbeat } from './heartbeat';
import { NotificationListener } from './notificationListener';

const MAX_MESSAGE_BYTES = 4096;

export const WEBSOCKET_OPTIONS: WebsocketPluginOptions = {
  options: { maxPayload: MAX_MESSAGE_BYTES },
  errorHandler: (error, socket, request) => {
    request.log.info({ err: error }, 'WebSocket protocol error');
    socket.terminate();
  },
};

export const eventRoutes: FastifyPluginAsyncZod<Dependencies & { databaseUrl: string }> = async (
  app,
  { databaseUrl, ...dependencies },
) => {
  const hub = new EventHub(dependencies);
  const listener = new NotificationListener(databaseUrl, hub, app.log);
  app.addHook('onReady', () => listener.connect());
  app.addHook('onClose', () => listener.close());

  app.route({
    method: 'GET',
    url: '/events',
    wsHandler: (socket, request) => {
      startHeartbeat(socket);
      handleEventSocket(socket, { hub, jwt: dependencies.jwt, logger: request.log });
    },
    handler: () => {
      throw createValidationError({ upgrade: 'header must be websocket' });
    },
  });
};
