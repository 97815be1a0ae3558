import { parseRecordUpsert } from '@toeboard/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { sendWithEtag } from '../http/etag';
import { getManifest, getRecord, getRecordsByIds, getWorkingSetPage } from './recordReadService';
import {
  manifestRouteSchema,
  recordRouteSchema,
  transitionRouteSchema,
  upsertRouteSchema,
  workingSetRouteSchema,
} from './recordRouteSchemas';
import { postTransition, putRecord } from './recordWriteService';

export const recordRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.put(
    '/records/:table/:id',
    { schema: upsertRouteSchema },
    async ({ session, params, headers, body }) => ({
      record: await putRecord(dependencies, session, {
        ...parseRecordUpsert(params.table, params.id, body),
        idempotencyKey: headers['idempotency-key'],
      }),
    }),
  );

  app.post(
    '/records/:id/transition',
    { schema: transitionRouteSchema },
    async ({ session, params, headers, body }) => ({
      record: await postTransition(dependencies, session, {
        id: params.id,
        body,
        idempotencyKey: headers['idempotency-key'],
      }),
    }),
  );

  app.get('/records/:table/:id', { schema: recordRouteSchema }, async ({ session, params }) => ({
    record: await getRecord(dependencies, session, params.table, params.id),
  }));

  app.get('/mine', { schema: workingSetRouteSchema }, ({ session, query }) =>
    query.ids
      ? getRecordsByIds(dependencies, session, query.ids)
      : getWorkingSetPage(dependencies, session, query.cursor),
  );

  app.get('/mine/manifest', { schema: manifestRouteSchema }, async ({ session }, reply) =>
    sendWithEtag(reply, await getManifest(dependencies, session)),
  );
};
