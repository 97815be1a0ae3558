import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sendWithEtag } from '../http/etag';

export const configRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/config', ({ session }, reply) => sendWithEtag(reply, session.config));
};
