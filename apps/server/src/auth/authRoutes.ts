import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';
import { POOL_SIZE } from '../db/database';
import type { Dependencies } from '../dependencies';
import { refreshRouteSchema, signInRouteSchema, signOutRouteSchema } from './authRouteSchemas';
import { refreshSession, signIn, signOut } from './authService';

export const authRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  // A burst of sign-ins waits here. In the pool's queue, it would be ahead of every other request.
  const limitSignIn = pLimit(POOL_SIZE / 2);

  app.post('/auth/login', { schema: signInRouteSchema }, ({ body, ip }) =>
    limitSignIn(() => signIn(dependencies, body, ip)),
  );

  app.post('/auth/refresh', { schema: refreshRouteSchema }, ({ body }) =>
    refreshSession(dependencies, body.refresh_token),
  );

  app.post('/auth/logout', { schema: signOutRouteSchema }, async ({ body }, reply) => {
    await signOut(dependencies, body.refresh_token);
    return reply.code(204).send();
  });
};
