import { createApiError } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { NO_AUTHENTICATION } from '../auth/security';
import { checkConnection } from '../db/database';
import type { Dependencies } from '../dependencies';
import { isStorageWritable } from '../media/mediaStorage';
import { EMPTY_RESPONSE } from '../openapi/responses';

const healthRouteSchema = {
  operationId: 'checkHealth',
  summary: 'Check that the server is running',
  security: NO_AUTHENTICATION,
  response: { 204: EMPTY_RESPONSE },
};

const readyRouteSchema = {
  ...healthRouteSchema,
  operationId: 'checkReadiness',
  summary: 'Check the database and the media directory',
};

export const healthRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  // Every phone polls this route, so it is not logged, and its empty response omits the security
  // headers.
  app.get(
    '/health',
    { schema: healthRouteSchema, logLevel: 'silent', helmet: false },
    (_request, reply) => reply.code(204).send(),
  );

  app.get('/ready', { schema: readyRouteSchema }, async (_request, reply) => {
    await checkConnection(dependencies.database);
    if (!(await isStorageWritable(dependencies.mediaDirectories))) {
      throw createApiError('service_unavailable', 'media directory is not writable');
    }
    return reply.code(204).send();
  });
};
