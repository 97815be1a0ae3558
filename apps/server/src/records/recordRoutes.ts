import {
  idSchema,
  LIMITS,
  parseRecordUpsert,
  recordTableSchema,
  recordTransitionSchema,
} from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { sendWithEtag } from '../http/etag';
import { cursorSchema } from './cursor';
import { getManifest, getRecord, getRecordsByIds, getWorkingSetPage } from './recordReadService';
import { postTransition, putRecord } from './recordWriteService';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

const recordParamsSchema = z.object({ table: recordTableSchema, id: idSchema });

const writeHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

const idListSchema = z
  .string()
  .transform((text) => (text === '' ? [] : text.split(',')))
  .pipe(z.array(idSchema).max(LIMITS.idsPerRequest));

const workingSetQuerySchema = z
  .object({ cursor: cursorSchema.optional(), ids: idListSchema.optional() })
  .refine(({ cursor, ids }) => !(cursor && ids), {
    path: ['cursor'],
    error: 'cannot be combined with ids',
  });

export const recordRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.put(
    '/records/:table/:id',
    { schema: { params: recordParamsSchema, headers: writeHeadersSchema } },
    async ({ session, params, headers, body }) => ({
      record: await putRecord(dependencies, session, {
        ...parseRecordUpsert(params.table, params.id, body),
        idempotencyKey: headers['idempotency-key'],
      }),
    }),
  );

  app.post(
    '/records/:id/transition',
    {
      schema: {
        params: recordParamsSchema.pick({ id: true }),
        headers: writeHeadersSchema,
        body: recordTransitionSchema,
      },
    },
    async ({ session, params, headers, body }) => ({
      record: await postTransition(dependencies, session, {
        id: params.id,
        body,
        idempotencyKey: headers['idempotency-key'],
      }),
    }),
  );

  app.get(
    '/records/:table/:id',
    { schema: { params: recordParamsSchema } },
    async ({ session, params }) => ({
      record: await getRecord(dependencies, session, params.table, params.id),
    }),
  );

  app.get('/mine', { schema: { querystring: workingSetQuerySchema } }, ({ session, query }) =>
    query.ids
      ? getRecordsByIds(dependencies, session, query.ids)
      : getWorkingSetPage(dependencies, session, query.cursor),
  );

  app.get('/mine/manifest', async ({ session }, reply) =>
    sendWithEtag(reply, await getManifest(dependencies, session)),
  );
};
