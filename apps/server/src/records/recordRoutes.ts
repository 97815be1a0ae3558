import { idSchema, LIMITS, recordTableSchema, reportPatchSchema } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { sendWithEtag } from '../http/etag';
import { cursorSchema } from './cursor';
import { getManifest, getRecord, getRecordsByIds, getWorkingSetPage } from './recordReadService';
import { putReport } from './recordWriteService';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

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
    '/records/reports/:id',
    {
      schema: {
        params: z.object({ id: idSchema }),
        headers: writeHeadersSchema,
        body: reportPatchSchema,
      },
    },
    async ({ session, params, headers, body }) => ({
      record: await putReport(dependencies, session, {
        table: 'reports',
        id: params.id,
        fields: body,
        idempotencyKey: headers['idempotency-key'],
      }),
    }),
  );

  app.get(
    '/records/:table/:id',
    { schema: { params: z.object({ table: recordTableSchema, id: idSchema }) } },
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
