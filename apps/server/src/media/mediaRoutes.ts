import { access } from 'node:fs/promises';
import path from 'node:path';
import fastifyMultipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { getOriginal, getThumbnail, type Download } from './downloadService';
import { originalRouteSchema, thumbnailRouteSchema, uploadRouteSchema } from './mediaRouteSchemas';
import { MULTIPART_OPTIONS, readMultipartUpload } from './multipartUpload';
import { receiveFile } from './uploadService';

async function sendDownload(reply: FastifyReply, download: Download): Promise<FastifyReply> {
  // A stored file that is missing is a server fault to log. sendFile would answer a silent 404.
  await access(path.join(download.directory, download.relativePath));
  return reply.type(download.contentType).sendFile(download.relativePath, download.directory);
}

export const mediaRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  await app.register(fastifyMultipart, MULTIPART_OPTIONS);
  await app.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });

  app.post('/media', { schema: uploadRouteSchema }, async (request) =>
    receiveFile(dependencies, request.session, await readMultipartUpload(request)),
  );

  app.get('/media/:id', { schema: originalRouteSchema }, async ({ session, params }, reply) =>
    sendDownload(reply, await getOriginal(dependencies, session, params.id)),
  );

  app.get(
    '/media/:id/thumbnail',
    { schema: thumbnailRouteSchema },
    async ({ session, params }, reply) =>
      sendDownload(reply, await getThumbnail(dependencies, session, params.id)),
  );
};
