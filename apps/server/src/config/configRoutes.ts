import { tenantConfigSchema } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ACCESS_TOKEN_OR_API_KEY } from '../auth/security';
import { conditionalHeadersSchema, sendWithEtag } from '../http/etag';
import { describeJsonResponse, EMPTY_RESPONSE } from '../openapi/responses';

const configRouteSchema = {
  operationId: 'getConfig',
  summary: "Get the tenant's configuration and user list",
  security: ACCESS_TOKEN_OR_API_KEY,
  parsedByHandler: { headers: conditionalHeadersSchema },
  response: {
    200: describeJsonResponse('The configuration', tenantConfigSchema),
    304: EMPTY_RESPONSE,
  },
};

export const configRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/config', { schema: configRouteSchema }, async ({ session }, reply) =>
    sendWithEtag(reply, session.config),
  );
};
