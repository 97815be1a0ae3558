import type { WebsocketPluginOptions } from '@fastify/websocket';
import { createValidationError, serverEventSchema } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { NO_AUTHENTICATION } from '../auth/security';
import type { Dependencies } from '../dependencies';
import { describeJsonResponse } from '../openapi/responses';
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

const eventRouteSchema = {
  operationId: 'connectEvents',
  summary: 'Open a WebSocket that announces changed records',
  description: 'The client authenticates with its first message, `{ "access_token": "…" }`.',
  security: NO_AUTHENTICATION,
  response: { 101: describeJsonResponse('Each message from the server', serverEventSchema) },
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
    schema: eventRouteSchema,
    wsHandler: (socket, request) => {
      startHeartbeat(socket);
      handleEventSocket(socket, { hub, jwt: dependencies.jwt, logger: request.log });
    },
    handler: () => {
      throw createValidationError({ upgrade: 'header must be websocket' });
    },
  });
};
