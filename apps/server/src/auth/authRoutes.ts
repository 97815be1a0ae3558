import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { refreshRouteSchema, signInRouteSchema, signOutRouteSchema } from './authRouteSchemas';
import { refreshSession, signIn, signOut } from './authService';

export const authRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.post('/auth/login', { schema: signInRouteSchema }, ({ body, ip }) =>
    signIn(dependencies, body, ip),
  );

  app.post('/auth/refresh', { schema: refreshRouteSchema }, ({ body }) =>
    refreshSession(dependencies, body.refresh_token),
  );

  app.post('/auth/logout', { schema: signOutRouteSchema }, async ({ body }, reply) => {
    await signOut(dependencies, body.refresh_token);
    return reply.code(204).send();
  });
};
