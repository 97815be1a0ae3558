import { createApiError } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { checkConnection } from '../db/database';
import type { Dependencies } from '../dependencies';
import { isStorageWritable } from '../media/mediaStorage';

export const healthRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  // Every phone polls this route, so its requests are not logged.
  app.get('/health', { logLevel: 'silent' }, (_request, reply) => reply.code(204).send());

  app.get('/ready', async (_request, reply) => {
    await checkConnection(dependencies.database);
    if (!(await isStorageWritable(dependencies.mediaDirectories))) {
      throw createApiError('service_unavailable', 'media directory is not writable');
    }
    return reply.code(204).send();
  });
};
