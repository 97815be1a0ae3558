import { parseInput } from '@toeboard/shared';
import { TUS_RESUMABLE } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { tusHeadRouteSchema, tusPatchRouteSchema, tusPostRouteSchema } from './mediaRouteSchemas';
import {
  headHeadersSchema,
  patchHeadersSchema,
  postHeadersSchema,
  uploadMetadataSchema,
} from './tusHeaders';
import { createTusHandler, TUS_PATH } from './tusService';

/** Builds a Fetch API request that has only the headers of `headersSchema`. */
function toWebRequest(
  request: FastifyRequest,
  headersSchema: z.ZodType<Record<string, string>>,
): Request {
  const { method, raw } = request;
  const headers = parseInput(headersSchema, request.headers);
  // Node accepts an async iterable as a body, which the DOM's RequestInit type does not describe.
  const body = method === 'PATCH' ? raw.iterator({ destroyOnReturn: false }) : undefined;
  const init = { method, headers, body, duplex: 'half' } as RequestInit;
  return new Request(new URL(TUS_PATH, 'http://localhost'), init);
}

async function sendWebResponse(reply: FastifyReply, response: Response): Promise<FastifyReply> {
  response.headers.forEach((value, name) => {
    // @tus/server allows every origin. The app's own CORS policy applies instead.
    if (!name.startsWith('access-control-')) reply.header(name, value);
  });
  const body = await response.text();
  return reply.code(response.status).send(body || undefined);
}

export const tusRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  const handleTusRequest = createTusHandler(dependencies);

  // Bodies stay unread, for @tus/server to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('tus-resumable', TUS_RESUMABLE);
  });

  app.post(TUS_PATH, { schema: tusPostRouteSchema }, async (request, reply) => {
    const webRequest = toWebRequest(request, postHeadersSchema);
    const { id } = parseInput(uploadMetadataSchema, request.headers['upload-metadata']);
    return sendWebResponse(reply, await handleTusRequest(request.session, id, webRequest));
  });

  // The OpenAPI document omits a HEAD route unless it is exposed.
  const headOptions = {
    schema: tusHeadRouteSchema,
    config: { swagger: { exposeHeadRoute: true } },
  };
  app.head(`${TUS_PATH}/:id`, headOptions, async (request, reply) => {
    const { session, params } = request;
    const webRequest = toWebRequest(request, headHeadersSchema);
    return sendWebResponse(reply, await handleTusRequest(session, params.id, webRequest));
  });

  app.patch(`${TUS_PATH}/:id`, { schema: tusPatchRouteSchema }, async (request, reply) => {
    const { session, params } = request;
    const webRequest = toWebRequest(request, patchHeadersSchema);
    return sendWebResponse(reply, await handleTusRequest(session, params.id, webRequest));
  });
};
