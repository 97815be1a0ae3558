import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { changePasswordRouteSchema } from './authRouteSchemas';
import { changePassword } from './authService';

/** Unlike `authRoutes`, these need a session. */
export const passwordRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.post('/auth/password', { schema: changePasswordRouteSchema }, async (request, reply) => {
    await changePassword(dependencies, request.session, request.body, request.ip);
    return reply.code(204).send();
  });
};
