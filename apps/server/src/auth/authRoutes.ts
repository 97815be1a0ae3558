import { credentialsSchema, refreshTokenRequestSchema } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { refreshSession, signIn, signOut } from './authService';

export const authRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.post('/auth/login', { schema: { body: credentialsSchema } }, ({ body }) =>
    signIn(dependencies, body),
  );

  app.post('/auth/refresh', { schema: { body: refreshTokenRequestSchema } }, ({ body }) =>
    refreshSession(dependencies, body.refresh_token),
  );

  app.post(
    '/auth/logout',
    { schema: { body: refreshTokenRequestSchema } },
    async ({ body }, reply) => {
      await signOut(dependencies, body.refresh_token);
      return reply.code(204).send();
    },
  );
};
