import { access } from 'node:fs/promises';
import path from 'node:path';
import fastifyMultipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { idSchema } from '@toeboard/shared';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getOriginal, getThumbnail, type Download } from './downloadService';
import { MULTIPART_OPTIONS, readMultipartUpload } from './multipartUpload';
import { receiveFile } from './uploadService';

const downloadSchema = { params: z.object({ id: idSchema }) };

async function sendDownload(reply: FastifyReply, download: Download): Promise<FastifyReply> {
  // A stored file that is missing is a server fault to log. sendFile would answer a silent 404.
  await access(path.join(download.directory, download.relativePath));
  return reply.type(download.contentType).sendFile(download.relativePath, download.directory);
}

export const mediaRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  await app.register(fastifyMultipart, MULTIPART_OPTIONS);
  await app.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });

  app.post('/media', async (request) =>
    receiveFile(dependencies, request.session, await readMultipartUpload(request)),
  );

  app.get('/media/:id', { schema: downloadSchema }, async ({ session, params }, reply) =>
    sendDownload(reply, await getOriginal(dependencies, session, params.id)),
  );

  app.get('/media/:id/thumbnail', { schema: downloadSchema }, async ({ session, params }, reply) =>
    sendDownload(reply, await getThumbnail(dependencies, session, params.id)),
  );
};
